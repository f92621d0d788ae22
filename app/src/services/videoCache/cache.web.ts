import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { serverUrl } from '@/config/server';
import { overBudget, VIDEO_CACHE_BYTES, type CacheEntry } from './budget';
import type { OpenClip, VideoCache } from './types';

const files = createStore('video-files', 'files');
/** Apart from the files, so that noting a use or adding up sizes never touches one. */
const ledger = createStore('video-ledger', 'entries');

/** Aborted by `clear`, so that a late download does not outlive a sign-out. */
let downloads = new AbortController();

/** A browser may refuse storage or run out of it. The video then plays from the network. */
const withoutCache = (): undefined => undefined;

const noteUse = (videoId: string, { size }: Blob): Promise<void> =>
  set(videoId, { bytes: size, usedAt: Date.now() } satisfies CacheEntry, ledger);

async function remove(videoIds: string[]): Promise<void> {
  await delMany(videoIds, files);
  await delMany(videoIds, ledger);
}

async function save(videoId: string, uri: string): Promise<void> {
  const { signal } = downloads;
  // The player has just loaded these bytes, so the browser's HTTP cache usually has them.
  const response = await fetch(uri, { cache: 'force-cache', priority: 'low', signal });
  if (!response.ok) return;
  const file = await response.blob();
  await noteUse(videoId, file);
  await remove(overBudget(await entries<string, CacheEntry>(ledger), VIDEO_CACHE_BYTES));
  if (!signal.aborted) await set(videoId, file, files);
}

function fromNetwork(videoId: string, uri: string): OpenClip {
  let saving: Promise<void> | undefined;
  return {
    source: { uri },
    keep: () => void (saving ??= save(videoId, uri).catch(withoutCache)),
    close: () => undefined,
  };
}

function fromFile(videoId: string, file: Blob): OpenClip {
  const uri = URL.createObjectURL(file);
  noteUse(videoId, file).catch(withoutCache);
  return {
    source: { uri },
    isStored: true,
    keep: () => undefined,
    close: () => URL.revokeObjectURL(uri),
  };
}

/** expo-video has no cache in a browser, so whole files are kept in IndexedDB. */
export const videoCache: VideoCache = {
  open: async (videoId, url) => {
    const file = await get<Blob>(videoId, files).catch(withoutCache);
    return file ? fromFile(videoId, file) : fromNetwork(videoId, serverUrl(url));
  },
  forget: (videoId) => remove([videoId]).catch(withoutCache),
  clear: async () => {
    downloads.abort();
    downloads = new AbortController();
    await Promise.all([clear(files), clear(ledger)]);
  },
};
