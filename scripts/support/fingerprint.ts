import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

const NEVER_AN_INPUT = /^(\..+|node_modules|dist|android|ios|__tests__)$/;

function filesUnder(path: string): string[] {
  if (!existsSync(path) || NEVER_AN_INPUT.test(basename(path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((entry) => filesUnder(join(path, entry)));
}

/** A hash of the names and contents of every source file at or under the paths. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(`${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}
