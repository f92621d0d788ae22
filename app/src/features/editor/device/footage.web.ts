import type { ImagePickerAsset } from 'expo-image-picker';

const FRAME_SIDE = 480;

/** Reads from a hidden video element that has been taken to a moment, then lets go of it. */
async function seekAndRead<Result>(
  uri: string,
  seconds: number,
  read: (video: HTMLVideoElement) => Result,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = seconds);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(video.error?.message));
    });
    return read(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export function frameAt(uri: string, ms: number): Promise<string> {
  return seekAndRead(uri, ms / 1000, (video) => {
    const scale = FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight);
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.7);
  });
}

/** A browser's own recording states no duration until it has been taken to its end. */
export async function durationOf({ uri, duration }: ImagePickerAsset): Promise<number> {
  const seconds =
    duration === Infinity
      ? await seekAndRead(uri, Number.MAX_SAFE_INTEGER, (video) => video.duration)
      : (duration ?? 0);
  return Math.round(seconds * 1000);
}
