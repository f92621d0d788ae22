import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import * as tar from 'tar';

import type { TextRunner } from '../platform/db/types';
import { createLog } from '../platform/log';
import { SECRET_FILE } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { openStore } from '../platform/store';
import { moveFolderToBucket, noteMediaPlace } from '../platform/store/moving';
import { DUMP_PREFIX, readManifest, totalRows, withDatabase } from './archive';
import { loadDump } from './dump';
import { migrateUpTo } from './migrations';
import { listTables, rowsOf } from './schema';

async function requireEmptyFolder(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDir)).length === 0) return;
  throw new StartupError(`${dataDir} is not empty. Set DATA_DIR to a new folder to restore into.`);
}

async function requireEmptyDatabase(db: TextRunner): Promise<void> {
  for (const { identifier } of await listTables(db)) {
    if ((await rowsOf(db, `select from ${identifier} limit 1`)).length === 0) continue;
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

/**
 * Restores into an empty target, which a failure leaves empty, and gives the number of rows. The
 * tables are those of the backup's version, so that the next start migrates its rows like any others.
 */
export async function restore(settings: Settings, file: string): Promise<number> {
  const { dataDir } = settings;
  await requireEmptyFolder(dataDir);
  try {
    const dumpFolder = await unpack(file, dataDir);
    if (settings.secretKey?.equals(await readFile(path.join(dataDir, SECRET_FILE))) === false) {
      throw new StartupError(
        `SECRET_KEY is not the key of this backup, which holds its own as ${SECRET_FILE}.`,
      );
    }
    const manifest = await readManifest(dumpFolder);
    await withDatabase(settings, async (database) => {
      await requireEmptyDatabase(database.db);
      if (settings.bucket)
        await moveFolderToBucket(dataDir, await openStore(settings, createLog(settings)));
      await migrateUpTo(database, manifest.schemaVersion);
      await database.transaction(async (tx) => {
        await loadDump(tx, dumpFolder, manifest);
        await noteMediaPlace(tx, settings);
        await tx.executeSql('analyze');
        await rm(dumpFolder, { recursive: true });
      });
    });
    return totalRows(manifest);
  } catch (error) {
    for (const name of await readdir(dataDir))
      await rm(path.join(dataDir, name), { recursive: true });
    throw error;
  }
}
