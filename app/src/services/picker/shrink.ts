import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { LocalFile } from '@/services/upload';

const LONGEST_SIDE = 1600;

/** A camera photo is many megabytes, often HEIC; a smaller JPEG uploads in a moment. */
export async function shrink({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const photo = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    photo.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const rendered = await photo.renderAsync();
  const saved = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: saved.uri, mimeType: 'image/jpeg' };
}
