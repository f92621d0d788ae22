import { setImmediate as yieldToOthers } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { Db } from '../../platform/db';
import { type Bookmark, readChanges, readIndexRows } from './index-rows';
import { VideoIndex } from './video-index';

const BATCH = 2000;

/** Gives this process's index, holding everything that any process had committed before the call. */
export type LiveIndex = () => Promise<VideoIndex>;

export function createLiveIndex(db: Db): LiveIndex {
  const index = new VideoIndex();
  let bookmark: Bookmark | undefined;

  async function catchUp(): Promise<VideoIndex> {
    const { ordinals, ...reached } = await readChanges(db, bookmark);
    for (let start = 0; start < ordinals.length; start += BATCH) {
      if (start > 0) await yieldToOthers();
      const rows = await readIndexRows(db, { ordinals: ordinals.slice(start, start + BATCH) });
      for (const row of rows) index.put(row);
    }
    bookmark = reached;
    return index;
  }

  // One catch-up runs at a time, and all who ask while it runs share the next.
  const oneAtATime = pLimit(1);
  let next: Promise<VideoIndex> | undefined;
  return () =>
    (next ??= oneAtATime(() => {
      next = undefined;
      return catchUp();
    }));
}
