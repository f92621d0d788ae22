import type { ImagePickerAsset } from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';

/** A picture of the clip at a moment. */
export async function frameAt(uri: string, ms: number): Promise<string> {
  return (await getThumbnailAsync(uri, { time: ms, quality: 0.6 })).uri;
}

/** Zero for a file that this device cannot read as a video. */
export async function durationOf(picked: ImagePickerAsset): Promise<number> {
  return Math.round(picked.duration ?? 0);
}
