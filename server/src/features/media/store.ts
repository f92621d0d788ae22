import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@bogosa/contract';

import type { Settings } from '../../platform/settings';

/** The expiry that a row is given before its files are deleted, so that no late claim can win. */
export const GIVEN_UP = new Date(0);

/** Ids end in random digits, which spread the files evenly over 256 folders. */
export function storedPath(settings: Settings, id: string, extension = ''): string {
  return path.join(settings.dataDir, 'media', id.slice(-2), id + extension);
}

async function syncToDisk(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

/** Moves a scratch file into the store. It is on disk by the time this returns. */
export async function keepFile(scratchFile: string, destination: string): Promise<void> {
  await syncToDisk(scratchFile);
  await mkdir(path.dirname(destination), { recursive: true });
  await rename(scratchFile, destination);
  await syncToDisk(path.dirname(destination));
}

export async function removeStored(
  settings: Settings,
  id: string,
  extensions: string[] = [''],
): Promise<void> {
  for (const extension of extensions)
    await rm(storedPath(settings, id, extension), { force: true });
}

async function openScratchRoot(settings: Settings): Promise<string> {
  const root = path.join(settings.dataDir, 'scratch');
  await mkdir(root, { recursive: true });
  return root;
}

export async function withScratchFolder<Result>(
  settings: Settings,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(await openScratchRoot(settings), 'work-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Clears what a killed process left behind. Ages are by the disk's clock, which dated the folders. */
export async function clearAbandonedScratch(settings: Settings): Promise<void> {
  const { mtimeMs: diskNowMs } = await withScratchFolder(settings, (folder) => stat(folder));
  const root = await openScratchRoot(settings);
  for (const name of await readdir(root)) {
    const folder = path.join(root, name);
    const found = await stat(folder).catch(() => undefined);
    if (found && found.mtimeMs < diskNowMs - DAY_MS) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
