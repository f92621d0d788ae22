import { chooseFiles } from '@/services/files/chooseFiles.web';
import type { LocalFile } from '@/services/upload';

/** Browsers on Windows and Linux do not count HEIC as an image, so expo-image-picker refuses it. */
const PHOTO_TYPES = 'image/*,.heic,.heif';

/** Photos go up as they are, and the server converts them. Cancelling gives no photos. */
export async function pickPhotos(limit: number): Promise<LocalFile[]> {
  return (await chooseFiles(PHOTO_TYPES, limit)).map((file) => ({
    uri: URL.createObjectURL(file),
  }));
}
