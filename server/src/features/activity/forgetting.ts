import { DAY_MS, limits, STUDIO_PERIODS } from '@bogosa/contract';
import { eq, lt, sql } from 'drizzle-orm';

import { earlier } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches, type Tx } from '../../platform/db';
import { removeLikes } from '../videos';
import { lastTaps, videoEvents, viewings } from './tables';

/** For clocks that differ, or are put back. */
const SPARE_MS = DAY_MS;

/** Forgets what no event that may still arrive, no order and no funnel can have to do with. */
export async function forgetOldEvents({ db, clock }: Context): Promise<void> {
  const { staleAfterMs } = limits.events;
  const ago = (ms: number): Date => earlier(clock.now(), ms + SPARE_MS);
  await deleteInBatches(db, videoEvents, lt(videoEvents.at, ago(staleAfterMs)));
  await deleteInBatches(db, lastTaps, lt(lastTaps.at, ago(limits.checkout.attributionMs)));
  // Only a first like teaches, so a viewing that has had one is kept.
  const before = ago(Math.max(...STUDIO_PERIODS) * DAY_MS).toISOString();
  const latest = sql`greatest(seen_at, tapped_at)`;
  const isOld = sql`(${latest} is null or ${latest} < ${before})`;
  await deleteInBatches(db, viewings, sql`not has_ever_liked and ${isOld}`);
}

/** The daily figures stay: they name nobody. */
export async function eraseActivityOf(tx: Tx, memberId: string): Promise<void> {
  for (const table of [videoEvents, viewings, lastTaps]) {
    await tx.delete(table).where(eq(table.userId, memberId));
  }
  await removeLikes(tx, memberId);
}
