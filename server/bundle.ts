import { readFileSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const root = path.dirname(import.meta.dirname);

/**
 * Bundles the command, the server and the contract into one file, which appears whole or not at
 * all. The root package's dependencies stay outside it, so `outfile` must be inside the package.
 */
export async function bundleServer(outfile: string): Promise<void> {
  const manifest = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
  const draft = `${outfile}.${process.pid}`;
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli/main.ts'],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
  await rename(draft, outfile);
}
