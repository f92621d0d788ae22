import { randomBytes } from 'node:crypto';

import { type api, type BodyOf, limits, type SignIn, type Tokens } from '@bogosa/contract';
import { and, eq, gt, lt } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { digestOf } from '../../platform/digest';
import { notSignedIn } from '../../platform/refusal';
import { recordAgreement } from './agreements';
import { redeemCode } from './codes';
import { findOrCreateMember } from './members';
import { hasSavedPreferences } from './preferences';
import { refreshTokens } from './tables';

export function issueAccessToken(ctx: Context, memberId: string): string {
  return ctx.tokens.issue('member', memberId, limits.token.accessMs);
}

export async function startSession(ctx: Context, memberId: string): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await ctx.db.insert(refreshTokens).values({
    tokenHash: digestOf(refreshToken),
    userId: memberId,
    expiresAt: later(ctx.clock.now(), limits.token.refreshMs),
  });
  return { accessToken: issueAccessToken(ctx, memberId), refreshToken };
}

export async function signIn(
  ctx: Context,
  { contact, code, acceptedVersion }: BodyOf<typeof api.verifyCode>,
): Promise<SignIn> {
  await redeemCode(ctx, contact, code);
  const user = await findOrCreateMember(ctx, contact);
  if (acceptedVersion) await recordAgreement(ctx, user.id, acceptedVersion);
  const isNew = !(await hasSavedPreferences(ctx.db, user.id));
  return { ...(await startSession(ctx, user.id)), user, isNew };
}

/** The token is extended, not replaced, so a reply that gets lost signs nobody out. */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const now = ctx.clock.now();
  const [session] = await ctx.db
    .update(refreshTokens)
    .set({ expiresAt: later(now, limits.token.refreshMs) })
    .where(
      and(eq(refreshTokens.tokenHash, digestOf(refreshToken)), gt(refreshTokens.expiresAt, now)),
    )
    .returning();
  if (!session) throw notSignedIn();
  return { accessToken: issueAccessToken(ctx, session.userId), refreshToken };
}

export async function endSession(ctx: Context, refreshToken: string): Promise<void> {
  await ctx.db.delete(refreshTokens).where(eq(refreshTokens.tokenHash, digestOf(refreshToken)));
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.delete(refreshTokens).where(lt(refreshTokens.expiresAt, ctx.clock.now()));
}
