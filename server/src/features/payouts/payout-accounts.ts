import type { PayoutAccount, PayoutAccountInput } from '@bogosa/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { notFound, Refusal } from '../../platform/refusal';
import { maskNumber, openNumber, sealNumber } from './account-number';
import { payoutAccounts } from './tables';

/** All that the member's app is ever told. */
export const payoutAccountColumns = {
  creatorId: payoutAccounts.creatorId,
  bankName: payoutAccounts.bankName,
  accountMasked: payoutAccounts.accountMasked,
  holderName: payoutAccounts.holderName,
  verified: payoutAccounts.verified,
};

export async function findPayoutAccount(db: Db, creatorId: string): Promise<PayoutAccount | null> {
  const [account] = await db
    .select(payoutAccountColumns)
    .from(payoutAccounts)
    .where(eq(payoutAccounts.creatorId, creatorId));
  return account ?? null;
}

export async function savePayoutAccount(
  ctx: Context,
  creatorId: string,
  { bankName, accountNumber, holderName }: PayoutAccountInput,
): Promise<PayoutAccount> {
  const accountMasked = maskNumber(accountNumber);
  const account = { creatorId, bankName, accountMasked, holderName, verified: false };
  const row = {
    ...account,
    accountSealed: sealNumber(ctx.secrets, creatorId, accountNumber),
    updatedAt: ctx.clock.now(),
  };
  await ctx.db
    .insert(payoutAccounts)
    .values(row)
    .onConflictDoUpdate({
      target: payoutAccounts.creatorId,
      set: { ...row, revision: sql`${payoutAccounts.revision} + 1` },
    });
  ctx.realtime.emit(memberRoom(creatorId), 'balance:update');
  return account;
}

export type FullPayoutAccount = PayoutAccount & { accountNumber: string; revision: number };

/** For operators only. */
export async function revealPayoutAccount(
  ctx: Context,
  tx: Tx,
  creatorId: string,
): Promise<FullPayoutAccount> {
  const [row] = await tx
    .select({
      ...payoutAccountColumns,
      revision: payoutAccounts.revision,
      sealed: payoutAccounts.accountSealed,
    })
    .from(payoutAccounts)
    .where(eq(payoutAccounts.creatorId, creatorId));
  if (!row) {
    throw notFound({ en: 'This member has no payout account', ko: '등록된 정산 계좌가 없어요' });
  }
  const { sealed, ...account } = row;
  return { ...account, accountNumber: openNumber(ctx.secrets, creatorId, sealed) };
}

/** `revision` is the one that the operator looked at. */
export async function verifyPayoutAccount(
  ctx: Context,
  tx: Tx,
  creatorId: string,
  revision: number,
): Promise<PayoutAccount> {
  const [account] = await tx
    .update(payoutAccounts)
    .set({ verified: true })
    .where(and(eq(payoutAccounts.creatorId, creatorId), eq(payoutAccounts.revision, revision)))
    .returning(payoutAccountColumns);
  if (account) {
    tx.afterCommit(() => ctx.realtime.emit(memberRoom(creatorId), 'balance:update'));
    return account;
  }
  throw new Refusal(409, 'account_changed', {
    en: 'The member has changed this account. Check it again',
    ko: '회원이 계좌를 변경했어요. 다시 확인해 주세요',
  });
}
