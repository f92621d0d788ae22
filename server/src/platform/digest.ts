import { createHash, timingSafeEqual } from 'node:crypto';

/** Stands for a value that must be recognised later but need not, or must not, be stored. */
export function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

/** Its time does not tell how much of a forged signature was right. */
export function isSameSignature(given: string, expected: string): boolean {
  const [one, other] = [Buffer.from(given), Buffer.from(expected)];
  return one.length === other.length && timingSafeEqual(one, other);
}
