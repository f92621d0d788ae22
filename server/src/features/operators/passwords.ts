import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { tidyText } from '@bogosa/contract';

// One of OWASP's recommended costs for scrypt: 32 MiB, three times over.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };
const KEY_BYTES = 32;
const SALT_BYTES = 16;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function keyOf(password: string, salt: string): Promise<Buffer> {
  return deriveKey(tidyText(password), salt, KEY_BYTES, COST);
}

export function randomPassword(): string {
  return randomBytes(15).toString('base64url');
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  return `${salt}:${(await keyOf(password, salt)).toString('hex')}`;
}

/** Takes as long without a hash as with one, so that its time does not tell which names exist. */
export async function matchesHash(password: string, hash: string | null): Promise<boolean> {
  const [salt = '', expected] = hash?.split(':') ?? [];
  const key = await keyOf(password, salt);
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'hex'));
}
