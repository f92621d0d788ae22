import type { OperatorAction } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { operatorActions } from './tables';

export interface Deed<Result> {
  operatorId: string;
  action: OperatorAction;
  /** What was acted on: its id, or how to read a new thing's id from the result. */
  target?: string | ((result: Result) => string | undefined);
  /** Whose it was, where the work leaves nothing to tell that by. */
  author?: (result: Result) => string | undefined;
}

/** For work that is logged only if it changes something, or that takes several transactions. */
export async function logAction(
  ctx: Context,
  tx: Tx,
  operatorId: string,
  action: OperatorAction,
  targetId?: string,
  authorId?: string,
): Promise<void> {
  await tx
    .insert(operatorActions)
    .values({ id: newId(), operatorId, action, targetId, authorId, at: ctx.clock.now() });
}

/** Does an operator's work and logs it in one transaction, so that neither happens alone. */
export function asOperator<Result>(
  ctx: Context,
  { operatorId, action, target, author }: Deed<NoInfer<Result>>,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    const result = await work(tx);
    const targetId = typeof target === 'function' ? target(result) : target;
    await logAction(ctx, tx, operatorId, action, targetId, author?.(result));
    return result;
  });
}
