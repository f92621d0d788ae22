import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from '../platform/db/database';
import { paths } from '../platform/paths';
import { StartupError } from '../platform/startup-error';

/** Every `schemaVersion` that this version of Bogosa knows, oldest first. */
export function schemaVersions(): string[] {
  return readMigrationFiles({ migrationsFolder: paths.migrations }).map(({ hash }) => hash);
}

/** Makes the tables as that version had them. Drizzle applies a whole folder, so it gets a cut copy. */
export async function migrateUpTo(database: Database, version = ''): Promise<void> {
  const count = schemaVersions().indexOf(version) + 1;
  if (count === 0) {
    throw new StartupError('A later version of Bogosa made this backup. Upgrade, then restore it.');
  }
  const folder = await mkdtemp(path.join(os.tmpdir(), 'bogosa-migrations-'));
  try {
    await cp(paths.migrations, folder, { recursive: true });
    const journalFile = path.join(folder, 'meta', '_journal.json');
    const { entries } = JSON.parse(await readFile(journalFile, 'utf8')) as { entries: unknown[] };
    await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, count) }));
    await database.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
