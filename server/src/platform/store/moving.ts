import { rm } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';

import type { Db } from '../db';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { installation } from '../tables';
import { folderStore } from './folder';
import type { Store } from './types';

const IN_BUCKET = { key: 'media store', value: 'bucket' };
const isMark = eq(installation.key, IN_BUCKET.key);

/** Each file leaves the folder only once the bucket has it, so a move that is cut short can go on. */
export async function moveFolderToBucket(dataDir: string, bucket: Store): Promise<number> {
  let count = 0;
  for await (const key of folderStore(dataDir).keys()) {
    const file = path.join(dataDir, key);
    await bucket.put(key, file);
    await rm(file);
    count++;
  }
  return count;
}

export async function noteMediaPlace(db: Db, { bucket }: Settings): Promise<void> {
  if (bucket) await db.insert(installation).values(IN_BUCKET).onConflictDoNothing();
  else await db.delete(installation).where(isMark);
}

/** From the first file that a bucket takes, the database knows that its media is there. */
export function notingPlace(store: Store, db: Db, settings: Settings): Store {
  if (!settings.bucket) return store;
  return {
    ...store,
    put: (key, file) => store.put(key, file).then(() => noteMediaPlace(db, settings)),
  };
}

/** Looking in the wrong place, a server would show no media, and a backup would hold none. */
export async function requireMediaInPlace(db: Db, settings: Settings): Promise<void> {
  if (!settings.bucket) {
    if ((await db.$count(installation, isMark)) === 0) return;
    throw new StartupError("This shop's media is in a bucket. Set S3_URL and its keys.");
  }
  for await (const key of folderStore(settings.dataDir).keys()) {
    throw new StartupError(
      `S3_URL is set, but DATA_DIR still holds media, such as ${key}. Run "bogosa move-media".`,
    );
  }
}
