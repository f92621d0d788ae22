import type { Log } from '../log';
import type { Settings } from '../settings';
import { folderStore } from './folder';
import type { Store } from './types';

export { isStoreDown } from './refusals';
export { mediaKey, type MediaKey, type Store, type StoredFile } from './types';

export async function openStore({ bucket, dataDir }: Settings, log: Log): Promise<Store> {
  if (!bucket) return folderStore(dataDir);
  // Loaded on demand: the client is large, and the folder needs none of it.
  const { bucketStore } = await import('./bucket');
  return bucketStore(bucket, log);
}
