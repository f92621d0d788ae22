import { createReadStream } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import type { Tx } from '../platform/db';
import { StartupError } from '../platform/startup-error';
import { type Manifest, manifestFile, ROWS_PER_BATCH, tableFile } from './archive';
import {
  listForeignKeys,
  listTables,
  rowsOf,
  schemaVersion,
  sequenceValues,
  type Table,
} from './schema';

async function writeTable(tx: Tx, table: Table, file: string): Promise<number> {
  await tx.executeSql(
    `declare dumped cursor for select to_jsonb(copied.*)::text as line
       from (select ${table.columns} from ${table.identifier}) copied`,
  );
  let count = 0;
  let batch: { line: string }[];
  do {
    batch = await rowsOf(tx, `fetch ${ROWS_PER_BATCH} from dumped`);
    await appendFile(file, batch.map(({ line }) => `${line}\n`).join(''));
    count += batch.length;
  } while (batch.length > 0);
  await tx.executeSql('close dumped');
  return count;
}

/** Writes every table as it stood at one moment, whatever the servers do meanwhile. */
export async function writeDump(tx: Tx, folder: string): Promise<Manifest> {
  await tx.executeSql('set transaction isolation level repeatable read, read only');
  const rowCounts: Manifest['rowCounts'] = {};
  for (const table of await listTables(tx)) {
    rowCounts[table.name] = await writeTable(tx, table, tableFile(folder, table.name));
  }
  const manifest = {
    schemaVersion: await schemaVersion(tx),
    rowCounts,
    sequences: await sequenceValues(tx),
  };
  await writeFile(manifestFile(folder), JSON.stringify(manifest));
  return manifest;
}

async function loadTable(tx: Tx, { identifier, columns }: Table, file: string): Promise<number> {
  let count = 0;
  const batch: string[] = [];
  const insertBatch = async (): Promise<void> => {
    count += batch.length;
    await tx.executeSql(
      `insert into ${identifier} (${columns}) overriding system value
       select ${columns} from jsonb_populate_recordset(null::${identifier}, $1::text::jsonb)`,
      [`[${batch.splice(0).join(',')}]`],
    );
  };
  for await (const line of createInterface({ input: createReadStream(file) })) {
    if (batch.push(line) === ROWS_PER_BATCH) await insertBatch();
  }
  await insertBatch();
  return count;
}

/** As pg_restore does, it loads with triggers off and checks the foreign keys afterwards. */
export async function loadDump(tx: Tx, folder: string, manifest: Manifest): Promise<void> {
  if (manifest.schemaVersion !== (await schemaVersion(tx))) {
    throw new StartupError(
      'The database has the tables of a later version. Set DATABASE_URL to a new one.',
    );
  }
  const foreignKeys = await listForeignKeys(tx);
  for (const { drop } of foreignKeys) await tx.executeSql(drop);
  for (const table of await listTables(tx)) {
    await tx.executeSql(`alter table ${table.identifier} disable trigger user`);
    const count = await loadTable(tx, table, tableFile(folder, table.name));
    if (count !== manifest.rowCounts[table.name]) {
      throw new StartupError(`The backup is damaged: rows of ${table.name} are missing.`);
    }
    await tx.executeSql(`alter table ${table.identifier} enable trigger user`);
  }
  for (const { add } of foreignKeys) await tx.executeSql(add);
  for (const [name, value] of Object.entries(manifest.sequences)) {
    await tx.executeSql('select setval($1::text::regclass, $2)', [name, value]);
  }
}
