import { existsSync } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import * as tar from 'tar';

import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { DUMP_PREFIX, KEPT_FILES, totalRows, withDatabase } from './archive';
import { writeDump } from './dump';

/**
 * Writes a new backup file, and gives the number of rows in it. The media is read after the rows,
 * and a file is stored before the row that names it, so no row points at a file still to come.
 */
export async function backUp(settings: Settings, file: string): Promise<number> {
  const { dataDir } = settings;
  const output = await open(file, 'wx', 0o600).catch((error: Error) => {
    throw new StartupError(`The backup needs a new file: ${error.message}.`);
  });
  const dumpFolder = await mkdtemp(path.join(dataDir, DUMP_PREFIX));
  try {
    const manifest = await withDatabase(settings, ({ transaction }) =>
      transaction((tx) => writeDump(tx, dumpFolder)),
    );
    const entries = KEPT_FILES.filter((name) => existsSync(path.join(dataDir, name)));
    await pipeline(
      // The checksum of gzip shows damage, and its lowest level keeps video quick to pack.
      tar.create({ cwd: dataDir, portable: true, follow: true, gzip: { level: 1 } }, [
        path.basename(dumpFolder),
        ...entries,
      ]),
      output.createWriteStream({ flush: true }),
    );
    return totalRows(manifest);
  } catch (error) {
    await rm(file);
    throw error;
  } finally {
    await output.close();
    await rm(dumpFolder, { recursive: true });
  }
}
