import type { LoggedAction, OperatorAction, Page } from '@bogosa/contract';
import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { users } from '../accounts';
import { operatorActions, operators } from './tables';

export interface Deed<Result> {
  operatorId: string;
  action: OperatorAction;
  /** What was acted on: its id, or how to read a new thing's id from the result. */
  target?: string | ((result: Result) => string);
}

/** Does an operator's work and logs it in one transaction, so that neither happens alone. */
export function asOperator<Result>(
  ctx: Context,
  { operatorId, action, target }: Deed<NoInfer<Result>>,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    const result = await work(tx);
    const targetId = typeof target === 'function' ? target(result) : target;
    await tx
      .insert(operatorActions)
      .values({ id: newId(), operatorId, action, targetId, at: ctx.clock.now() });
    return result;
  });
}

const ABOUT_A_PAYEE: OperatorAction[] = [
  'view_payout_account',
  'verify_payout_account',
  'record_payout',
];

export async function listActions(db: Db, cursor?: string): Promise<Page<LoggedAction>> {
  const { id, action, targetId, at } = operatorActions;
  const payeeId = sql`case when ${inArray(action, ABOUT_A_PAYEE)} then ${targetId}::uuid end`;
  const rows = await db
    .select({ id, action, targetId, at, operatorName: operators.name, payeeHandle: users.handle })
    .from(operatorActions)
    .innerJoin(operators, eq(operators.id, operatorActions.operatorId))
    .leftJoin(users, eq(users.id, payeeId))
    .where(olderThan(id, cursor))
    .orderBy(desc(id))
    .limit(PAGE_LIMIT);
  return pageOf(rows.map((row) => ({ ...row, at: row.at.toISOString() })));
}
