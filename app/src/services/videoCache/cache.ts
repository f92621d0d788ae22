import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { serverUrl } from '@/config/server';
import { VIDEO_CACHE_BYTES } from './budget';
import type { VideoCache } from './types';

let sizing: Promise<unknown> | undefined;

const leftToThePlayer = (): void => undefined;

/** expo-video's own cache, which stores what it plays and drops the least recently used. */
export const videoCache: VideoCache = {
  open: async (_videoId, url) => {
    // Refused while any player exists. The size is remembered, so one success is enough for good.
    sizing ??= setVideoCacheSizeAsync(VIDEO_CACHE_BYTES).catch(() => (sizing = undefined));
    await sizing;
    const source = { uri: serverUrl(url), useCaching: true };
    return { source, keep: leftToThePlayer, close: leftToThePlayer };
  },
  // It cannot drop one entry. Without its card, the file is out of reach until it ages out.
  forget: async () => undefined,
  clear: clearVideoCacheAsync,
};
