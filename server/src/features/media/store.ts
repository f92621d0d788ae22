import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/settings';
import { mediaKey } from '../../platform/store';

/** The expiry that a row is given before its files are deleted, so that no late claim can win. */
export const GIVEN_UP = new Date(0);

export async function removeStored(ctx: Context, id: string, extensions = ['']): Promise<void> {
  for (const extension of extensions) await ctx.store.remove(mediaKey(id, extension));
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
