import { and, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { currentPolicyVersion } from '../policies';
import { agreements } from './tables';

export async function versionToAccept(db: Db, memberId: string): Promise<number | null> {
  const version = await currentPolicyVersion(db);
  if (version === null) return null;
  const isAgreed = and(eq(agreements.userId, memberId), eq(agreements.version, version));
  return (await db.$count(agreements, isAgreed)) > 0 ? null : version;
}

/** Gives false, and records nothing, unless that is the version in force. */
export async function recordAgreement(
  ctx: Context,
  userId: string,
  version: number,
): Promise<boolean> {
  if (version !== (await currentPolicyVersion(ctx.db))) return false;
  await ctx.db
    .insert(agreements)
    .values({ userId, version, acceptedAt: ctx.clock.now() })
    .onConflictDoNothing();
  return true;
}
