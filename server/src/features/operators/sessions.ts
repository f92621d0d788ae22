import { limits, type OperatorSession, type OperatorSignIn } from '@bogosa/contract';
import { eq, lt } from 'drizzle-orm';

import { takeAllowance } from '../../platform/allowance';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import type { SessionCheck } from '../../platform/gate';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { asOperator } from './action-log';
import { matchesHash } from './passwords';
import { operators, operatorSessions } from './tables';

const { sessionMs, signInWindowMs, signInsPerAddress, signInsPerNameAndAddress } = limits.operator;

/** No limit is on the name alone, or anyone could lock an operator out. */
function takeSignInTry(ctx: Context, name: string, address: string): Promise<void> {
  const allowances = [
    { key: `operator sign-in ${address}`, limit: signInsPerAddress },
    { key: `operator sign-in ${address} ${name}`, limit: signInsPerNameAndAddress },
  ];
  return ctx.transaction(async (tx) => {
    for (const allowance of allowances) {
      await takeAllowance(tx, ctx.clock.now(), { ...allowance, windowMs: signInWindowMs });
    }
  });
}

export async function signIn(
  ctx: Context,
  given: OperatorSignIn,
  address: string,
): Promise<OperatorSession> {
  const name = given.name.toLowerCase();
  await takeSignInTry(ctx, name, address);
  const [operator] = await ctx.db.select().from(operators).where(eq(operators.name, name));
  if (!(await matchesHash(given.password, operator?.passwordHash ?? null)) || !operator) {
    throw new Refusal(400, 'wrong_password', {
      en: 'The name or the password is wrong',
      ko: '이름 또는 비밀번호가 맞지 않아요',
    });
  }

  const now = ctx.clock.now();
  const session = { id: newId(), operatorId: operator.id, expiresAt: later(now, sessionMs) };
  await asOperator(ctx, { operatorId: operator.id, action: 'sign_in' }, async (tx) => {
    await tx.delete(operatorSessions).where(lt(operatorSessions.expiresAt, now));
    await tx.insert(operatorSessions).values(session);
  });
  return { name, token: ctx.tokens.issue('operator', session.id, sessionMs) };
}

/** An operator's token names a session, so that signing out or removal ends it at once. */
export function createSessionCheck({ db }: Context): SessionCheck {
  return async (id) => {
    const [session] = await db.select().from(operatorSessions).where(eq(operatorSessions.id, id));
    return session?.operatorId;
  };
}

export async function endSessionsOf(db: Db, operatorId: string): Promise<void> {
  await db.delete(operatorSessions).where(eq(operatorSessions.operatorId, operatorId));
}
