import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';

import { type Link, openLink } from '../server/testing/link';
import type { ObjectStore } from '../server/testing/object-store';
import type { PostgresCluster } from '../server/testing/postgres';
import type { ServerEnvironment } from '../server/testing/process';
import { createStorage } from '../server/testing/storage';

/** Without them, a shop has the embedded database and keeps its media in its folder. */
export interface Services {
  cluster?: PostgresCluster;
  objectStore?: ObjectStore;
}

/** Where one shop keeps its data. */
export interface Premises {
  folder: string;
  storeLink?: Link;
  /** With a bucket, each process gets an empty folder of its own, as a new machine would. */
  nextEnv(): ServerEnvironment;
  remove(): Promise<void>;
}

export async function openPremises({ cluster, objectStore }: Services): Promise<Premises> {
  const storage = await createStorage(cluster?.url);
  const folder = storage.env.DATA_DIR;
  if (!objectStore) return { folder, nextEnv: () => storage.env, remove: storage.remove };

  const place = objectStore.newPlace();
  const storeLink = await openLink(place.S3_URL);
  const shared = { ...place, S3_URL: storeLink.url, SECRET_KEY: randomBytes(32).toString('hex') };
  return {
    folder,
    storeLink,
    nextEnv: () => ({ ...storage.env, ...shared, DATA_DIR: path.join(folder, randomUUID()) }),
    remove() {
      storeLink.close();
      return storage.remove();
    },
  };
}
