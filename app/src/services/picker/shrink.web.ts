import type { ImagePickerAsset } from 'expo-image-picker';
import type { LocalFile } from '@/services/upload';

/** Most browsers cannot decode HEIC, so the photo goes up as it is and the server converts it. */
export async function shrink({ uri, mimeType }: ImagePickerAsset): Promise<LocalFile> {
  return { uri, mimeType };
}
