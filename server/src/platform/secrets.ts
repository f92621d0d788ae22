import { createSecretKey, hkdfSync, type KeyObject, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';

import type { Db } from './db';
import type { Settings } from './settings';
import { StartupError } from './startup-error';
import { installation } from './tables';

export const SECRET_FILE = 'secret.key';
const KEY_BYTES = 32;
const FINGERPRINT = 'secret fingerprint';
const HOW_TO_MEND =
  'Bank accounts and sessions cannot be read without the right key. Put it back from a backup or from another server.';

export interface Secrets {
  /** A key for one purpose alone, derived from the shop's secret. */
  keyFor(purpose: string): KeyObject;
}

const secretFile = ({ dataDir }: Settings): string => path.join(dataDir, SECRET_FILE);

/** For a new database. Processes that start together agree on one secret, since only one link can win. */
export async function createSecretOnce(settings: Settings): Promise<void> {
  const file = secretFile(settings);
  if (settings.secretKey || existsSync(file)) return;
  const draft = `${file}.${randomUUID()}`;
  try {
    await writeFile(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
    await link(draft, file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
}

export async function readSecret(settings: Settings): Promise<Buffer> {
  if (settings.secretKey) return settings.secretKey;
  const file = secretFile(settings);
  if (!existsSync(file)) {
    throw new StartupError(`${file} is missing, but the database is not new. ${HOW_TO_MEND}`);
  }
  const secret = await readFile(file);
  if (secret.length >= KEY_BYTES) return secret;
  throw new StartupError(`${file} is empty or cut short. ${HOW_TO_MEND}`);
}

export function deriveSecrets(secret: Buffer): Secrets {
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

const fingerprintOf = (secrets: Secrets): string =>
  secrets.keyFor(FINGERPRINT).export().toString('hex');

/** A database remembers the first secret that it is opened with, and opens with no other. */
export async function rememberSecret(db: Db, secrets: Secrets): Promise<void> {
  await db
    .insert(installation)
    .values({ key: FINGERPRINT, value: fingerprintOf(secrets) })
    .onConflictDoNothing();
}

export async function requireSameSecret(
  db: Db,
  secrets: Secrets,
  settings: Settings,
): Promise<void> {
  const [known] = await db.select().from(installation).where(eq(installation.key, FINGERPRINT));
  if (!known || known.value === fingerprintOf(secrets)) return;
  const source = settings.secretKey ? 'SECRET_KEY' : secretFile(settings);
  throw new StartupError(`${source} is not the key of this database. ${HOW_TO_MEND}`);
}
