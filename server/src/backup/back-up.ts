import { mkdir, mkdtemp, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import * as tar from 'tar';

import { createLog } from '../platform/log';
import { deriveSecrets, readSecret, requireSameSecret, SECRET_FILE } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { openStore, type Store } from '../platform/store';
import { requireMediaInPlace } from '../platform/store/moving';
import { DUMP_PREFIX, totalRows, withDatabase } from './archive';
import { writeDump } from './dump';

async function addStream(
  pack: tar.Pack,
  name: string,
  size: number,
  stream: Readable,
): Promise<void> {
  const header = new tar.Header({ path: name, size, type: 'File', mode: 0o600, mtime: new Date() });
  const entry = new tar.ReadEntry(header);
  pack.add(entry);
  await pipeline(stream, entry as unknown as Writable);
}

async function addSecretAndMedia(pack: tar.Pack, secret: Buffer, store: Store): Promise<void> {
  await addStream(pack, SECRET_FILE, secret.length, Readable.from(secret));
  for await (const key of store.keys()) {
    // It may have been deleted since it was listed.
    const file = await store.read(key);
    if (file) await addStream(pack, key, file.bytes, file.stream);
  }
}

/**
 * Writes a new backup file, and gives the number of rows in it. The media is read after the rows,
 * and a file is stored before the row that names it, so no row points at a file still to come.
 */
export async function backUp(settings: Settings, file: string): Promise<number> {
  const { dataDir } = settings;
  const secret = await readSecret(settings);
  const store = await openStore(settings, createLog(settings));
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const output = await open(file, 'wx', 0o600).catch((error: Error) => {
    throw new StartupError(`The backup needs a new file: ${error.message}.`);
  });
  const dumpFolder = await mkdtemp(path.join(dataDir, DUMP_PREFIX));
  const written = output.createWriteStream({ flush: true });
  try {
    const manifest = await withDatabase(settings, async ({ db, transaction }) => {
      await requireSameSecret(db, deriveSecrets(secret), settings);
      await requireMediaInPlace(db, settings);
      return transaction((tx) => writeDump(tx, dumpFolder));
    });
    // The checksum of gzip shows damage, and its lowest level keeps video quick to pack.
    const pack = new tar.Pack({ cwd: dataDir, portable: true, gzip: { level: 1 } });
    await Promise.all([
      pipeline(pack, written),
      addSecretAndMedia(pack, secret, store).then(() => pack.end(path.basename(dumpFolder))),
    ]);
    return totalRows(manifest);
  } catch (error) {
    written.destroy();
    await rm(file);
    throw error;
  } finally {
    await rm(dumpFolder, { recursive: true });
  }
}
