// A backup is a tar file of the secret key, the media, and one JSON Lines file per table.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Database, openDatabase } from '../platform/db/database';
import { createLog } from '../platform/log';
import type { Settings } from '../platform/settings';

export const DUMP_PREFIX = 'dump-';
export const ROWS_PER_BATCH = 1000;

export interface Manifest {
  schemaVersion: string | undefined;
  /** By table. */
  rowCounts: Record<string, number>;
  sequences: Record<string, number>;
}

export function manifestFile(dumpFolder: string): string {
  return path.join(dumpFolder, 'manifest.json');
}

export async function readManifest(dumpFolder: string): Promise<Manifest> {
  return JSON.parse(await readFile(manifestFile(dumpFolder), 'utf8')) as Manifest;
}

export function tableFile(dumpFolder: string, table: string): string {
  return path.join(dumpFolder, `${table}.jsonl`);
}

export function totalRows({ rowCounts }: Manifest): number {
  return Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
}

/** Opens the database alone: nothing is migrated or seeded, and no secret key is made. */
export async function withDatabase<T>(
  settings: Settings,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(settings, createLog(settings));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
