import { existsSync } from 'node:fs';
import path from 'node:path';

// This file runs from `server/src/platform` in a checkout, and from `dist` once bundled.
function findPackageRoot(folder: string): string {
  const isRoot = existsSync(path.join(folder, 'server', 'migrations'));
  return isRoot || folder === path.dirname(folder) ? folder : findPackageRoot(path.dirname(folder));
}

const root = findPackageRoot(import.meta.dirname);

export const paths = {
  root,
  migrations: path.join(root, 'server', 'migrations'),
  demoMedia: path.join(root, 'demo', 'media'),
  web: path.join(root, 'dist', 'web'),
  console: path.join(root, 'dist', 'console'),
};
