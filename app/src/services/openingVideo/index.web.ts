import { OPENING_VIDEO_ID, type Video } from '@bogosa/contract';
import type { OpeningVideo } from './types';

const element = document.getElementById(OPENING_VIDEO_ID) as HTMLVideoElement | null;
const card = element?.dataset.card ? (JSON.parse(element.dataset.card) as Video) : undefined;

function dismiss(): void {
  if (!element?.isConnected) return;
  element.remove();
  element.removeAttribute('src');
  element.load();
}

const isPlaying = (videoId: string): boolean => card?.id === videoId && !!element?.isConnected;

export const openingVideo: OpeningVideo = {
  cardOf: (videoId) => (isPlaying(videoId) ? card : undefined),
  handOver(videoId, view) {
    const successor: HTMLVideoElement | undefined = view?.nativeRef.current;
    if (!element || !successor || !isPlaying(videoId)) return;
    // Held for as long as the seek takes, so that no frame is skipped or shown twice.
    element.pause();
    successor.addEventListener('seeked', dismiss, { once: true });
    successor.currentTime = element.currentTime;
  },
  dismiss,
};
