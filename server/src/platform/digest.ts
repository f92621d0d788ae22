import { createHash } from 'node:crypto';

/** Stands for a value that must be recognised later but need not, or must not, be stored. */
export function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}
