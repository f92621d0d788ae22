import { createSecretKey, hkdfSync, type KeyObject, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const SECRET_FILE = 'secret.key';
const KEY_BYTES = 32;

export interface Secrets {
  /** A key for one purpose alone, derived from the data folder's secret. */
  keyFor(purpose: string): KeyObject;
}

/** Processes that start together agree on one secret, since only one link can win. */
async function createSecretOnce(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}

export async function loadSecrets(dataDir: string): Promise<Secrets> {
  const file = path.join(dataDir, SECRET_FILE);
  await createSecretOnce(file);
  const secret = await readFile(file);
  const keys = new Map<string, KeyObject>();
  return {
    keyFor(purpose) {
      const key =
        keys.get(purpose) ??
        createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES)));
      keys.set(purpose, key);
      return key;
    },
  };
}
