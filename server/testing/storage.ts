import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { openContext } from '../src/platform/context';
import { paths } from '../src/platform/paths';
import { readSettings } from '../src/platform/settings';

/** An empty place for a server's data, as the settings that name it. */
export interface Storage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

const scratchFolder = (): Promise<string> => mkdtemp(path.join(os.tmpdir(), 'bogosa-'));
const removeFolder = (folder: string): Promise<void> =>
  rm(folder, { recursive: true, force: true });

/** Making an embedded database takes seconds, and copying a made one does not. */
async function embeddedTemplate(): Promise<string> {
  const hash = createHash('sha256');
  for (const file of readdirSync(paths.migrations).filter((name) => name.endsWith('.sql'))) {
    hash.update(readFileSync(path.join(paths.migrations, file)));
  }
  hash.update(readFileSync(path.join(paths.migrations, 'meta', '_journal.json')));
  const template = path.join(os.tmpdir(), `bogosa-template-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(template)) {
    const draft = await scratchFolder();
    await (await openContext(readSettings({ DATA_DIR: draft }))).close();
    // Another test file may have got there first, with the same result.
    await rename(draft, template).catch(() => removeFolder(draft));
  }
  return template;
}

async function runOnCluster(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With no tables yet, or as a copy of `original`, which no server may have open. */
export async function createBareStorage(clusterUrl?: string, original?: Storage): Promise<Storage> {
  const DATA_DIR = await scratchFolder();
  if (original) await cp(original.env.DATA_DIR, DATA_DIR, { recursive: true });
  if (!clusterUrl) return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };

  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  const template = original?.env.DATABASE_URL?.split('/').at(-1) ?? 'default';
  await runOnCluster(clusterUrl, `create database ${name} template ${template}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, clusterUrl).href },
    async remove() {
      await runOnCluster(clusterUrl, `drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}

/** A new database in the PostgreSQL cluster at that address, or with none, an embedded one. */
export async function createStorage(clusterUrl?: string): Promise<Storage> {
  const storage = await createBareStorage(clusterUrl);
  if (!clusterUrl) await cp(await embeddedTemplate(), storage.env.DATA_DIR, { recursive: true });
  return storage;
}
