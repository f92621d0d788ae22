import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Secrets } from '../../platform/secrets';

const CIPHER = 'aes-256-gcm';
const KEY_PURPOSE = 'payout account';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const DIGITS_SHOWN = 4;

export function maskNumber(accountNumber: string): string {
  return accountNumber.slice(-DIGITS_SHOWN).padStart(accountNumber.length, '*');
}

/** Bound to its owner, so that a number copied into another member's row does not open. */
export function sealNumber(secrets: Secrets, memberId: string, accountNumber: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, secrets.keyFor(KEY_PURPOSE), nonce);
  cipher.setAAD(Buffer.from(memberId));
  const encrypted = Buffer.concat([cipher.update(accountNumber), cipher.final()]);
  return Buffer.concat([nonce, encrypted, cipher.getAuthTag()]).toString('base64');
}

export function openNumber(secrets: Secrets, memberId: string, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, secrets.keyFor(KEY_PURPOSE), nonce);
  decipher.setAAD(Buffer.from(memberId)).setAuthTag(bytes.subarray(-TAG_BYTES));
  const encrypted = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString();
}
