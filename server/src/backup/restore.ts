import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import * as tar from 'tar';

import type { Tx } from '../platform/db';
import { SECRET_FILE } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { DUMP_PREFIX, totalRows, withDatabase } from './archive';
import { loadDump } from './dump';
import { listTables, rowsOf } from './schema';

async function requireEmptyFolder(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDir)).length === 0) return;
  throw new StartupError(`${dataDir} is not empty. Set DATA_DIR to a new folder to restore into.`);
}

async function requireEmptyDatabase(tx: Tx): Promise<void> {
  for (const { identifier } of await listTables(tx)) {
    if ((await rowsOf(tx, `select from ${identifier} limit 1`)).length === 0) continue;
    throw new StartupError('The database is not empty. Set DATABASE_URL to a new one.');
  }
}

/** Unpacks the backup into the data folder, and gives the folder that holds its tables. */
async function unpack(file: string, dataDir: string): Promise<string> {
  try {
    // The asynchronous form goes on writing after it has rejected.
    tar.extract({ file, cwd: dataDir, strict: true, preserveOwner: false, sync: true });
  } catch (error) {
    throw new StartupError(`${file} could not be read as a backup: ${(error as Error).message}.`);
  }
  const unpacked = await readdir(dataDir);
  const dumpFolder = unpacked.find((name) => name.startsWith(DUMP_PREFIX));
  if (dumpFolder && unpacked.includes(SECRET_FILE)) return path.join(dataDir, dumpFolder);
  throw new StartupError(`${file} is not a Bogosa backup.`);
}

/** Restores into an empty target, which a failure leaves empty. Gives the number of rows. */
export async function restore(settings: Settings, file: string): Promise<number> {
  const { dataDir } = settings;
  await requireEmptyFolder(dataDir);
  try {
    const dumpFolder = await unpack(file, dataDir);
    const manifest = await withDatabase(settings, ({ transaction }) =>
      transaction(async (tx) => {
        await requireEmptyDatabase(tx);
        const loaded = await loadDump(tx, dumpFolder);
        await tx.executeSql('analyze');
        await rm(dumpFolder, { recursive: true });
        return loaded;
      }),
    );
    return totalRows(manifest);
  } catch (error) {
    for (const name of await readdir(dataDir))
      await rm(path.join(dataDir, name), { recursive: true });
    throw error;
  }
}
