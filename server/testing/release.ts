import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import * as tar from 'tar';

import { paths } from '../src/platform/paths';
import { type Command, commandFrom } from './process';

/** The commit of version 0.1.0. */
const FIRST_RELEASE = 'a932dde';
const BUNDLE = 'dist/bogosa.js';

async function checkOut(commit: string, folder: string): Promise<void> {
  const file = path.join(folder, 'source.tar');
  await promisify(execFile)('git', ['archive', '--output', file, commit], {
    cwd: paths.root,
  }).catch((cause: unknown) => {
    throw new Error(`This needs commit ${commit}. Run \`git fetch --unshallow\`.`, { cause });
  });
  await tar.extract({ file, cwd: folder });
  await rm(file);
  await mkdir(path.join(folder, 'node_modules/@bogosa'), { recursive: true });
  await symlink('../../contract', path.join(folder, 'node_modules/@bogosa/contract'));
}

/** Its packages are today's, so one that only a release still uses stays as a devDependency. */
async function bundle(folder: string): Promise<void> {
  const manifest = JSON.parse(await readFile(path.join(folder, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: folder,
    entryPoints: ['server/src/cli/main.ts'],
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    logLevel: 'error',
  });
}

/** The folder that holds the first release's source, taken from git, and its bundled server. */
export async function firstReleaseFolder(): Promise<string> {
  const folder = path.join(paths.root, '.cache', 'releases', FIRST_RELEASE);
  if (existsSync(folder)) return folder;
  await mkdir(path.dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  await checkOut(FIRST_RELEASE, draft);
  await bundle(draft);
  // Another test file may have got there first, with the same result.
  await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  return folder;
}

/** The `bogosa` command as it was first released. */
export const firstRelease: Command = commandFrom(async () =>
  path.join(await firstReleaseFolder(), BUNDLE),
);
