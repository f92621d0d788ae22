import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalFile } from '@/services/upload';
import { shrink } from './shrink';

/** Opens the system's photo picker, which needs no permission. Cancelling gives no photos. */
export async function pickPhotos(limit: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // Older Android pickers ignore the limit.
  return Promise.all((assets ?? []).slice(0, limit).map(shrink));
}
