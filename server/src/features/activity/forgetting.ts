import { DAY_MS, limits } from '@bogosa/contract';
import { eq, lt } from 'drizzle-orm';

import { earlier } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches, type Tx } from '../../platform/db';
import { removeLikes } from '../videos';
import { lastTaps, videoEvents, viewings } from './tables';

/** By then a repeat of an event would be dropped as stale, so its id need not be known. */
export function forgetOldEvents(ctx: Context): Promise<void> {
  const before = earlier(ctx.clock.now(), limits.events.staleAfterMs + DAY_MS);
  return deleteInBatches(ctx.db, videoEvents, lt(videoEvents.at, before));
}

/** The daily figures stay: they name nobody. */
export async function eraseActivityOf(tx: Tx, memberId: string): Promise<void> {
  for (const table of [videoEvents, viewings, lastTaps]) {
    await tx.delete(table).where(eq(table.userId, memberId));
  }
  await removeLikes(tx, memberId);
}
