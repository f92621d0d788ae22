import type { Outlook, Role } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { readWaiting } from '../ledger';
import { findObstacle, readPayday } from '../payouts';

export async function readOutlook(ctx: Context, memberId: string, role: Role): Promise<Outlook> {
  const [waiting, obstacle, { nextDay }] = await Promise.all([
    readWaiting(ctx.db, memberId, role),
    findObstacle(ctx.db, memberId, role),
    readPayday(ctx),
  ]);
  return { ...waiting, obstacle, nextPayday: nextDay };
}
