import type { Video } from '@bogosa/contract';
import { isOnline, useOnline } from '@/services/online';
import { openingVideo } from '@/services/openingVideo';
import { createMemberStore } from '@/services/session';
import { isSlow, SAMPLES_KEPT, smallUrlOf } from './logic/renditions';
import { usePlaybackSettings } from './playbackSettings';

interface Loading {
  /** The latest measurements, by `speedOf`. */
  speeds: number[];
  /** The videos last loaded small. A phone caches by address, so offline it must ask for the same. */
  smallIds: string[];
}

const IDS_KEPT = 200;

const loading = createMemberStore<Loading>(() => ({ speeds: [], smallIds: [] }), {
  saved: { name: 'small-videos', partialize: ({ smallIds }) => ({ smallIds }) },
});

export function noteSpeed(speed: number): void {
  loading.setState(({ speeds }) => ({ speeds: [...speeds, speed].slice(-SAMPLES_KEPT) }));
}

export function noteLoaded(videoId: string, isSmall: boolean): void {
  loading.setState(({ smallIds }) => ({
    smallIds: [...smallIds.filter((id) => id !== videoId), ...(isSmall ? [videoId] : [])].slice(
      -IDS_KEPT,
    ),
  }));
}

export function useIsSlowLink(): boolean {
  const online = useOnline();
  return loading(({ speeds }) => online && isSlow(speeds));
}

function wantsSmall(videoId: string): boolean {
  const { speeds, smallIds } = loading.getState();
  if (!isOnline()) return smallIds.includes(videoId);
  // The server's page is loading the full one already.
  if (openingVideo.cardOf(videoId)) return false;
  return usePlaybackSettings.getState().savesData || isSlow(speeds);
}

/** The address to play: the small rendition's under Data saver, and on a slow link. */
export function chooseRendition(video: Video & { url: string }): { url: string; isSmall: boolean } {
  const smallUrl = wantsSmall(video.id) ? smallUrlOf(video) : undefined;
  return { url: smallUrl ?? video.url, isSmall: smallUrl !== undefined };
}
