import { storedSizeOf } from '@bogosa/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { LocalFile } from '@/services/upload';

/** A camera photo is many megabytes, often HEIC; a JPEG of the size that is kept uploads in a moment. */
export async function shrink(picked: ImagePickerAsset): Promise<LocalFile> {
  const photo = ImageManipulator.manipulate(picked.uri);
  const { width } = storedSizeOf(picked);
  if (width < picked.width) photo.resize({ width });
  const rendered = await photo.renderAsync();
  const saved = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: saved.uri, mimeType: 'image/jpeg' };
}
