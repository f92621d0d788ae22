import { type api, type BodyOf, formatWon, type Payout, unpaidKrw } from '@bogosa/contract';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { readBalance, recordPayouts, takeTurnWithPayouts } from '../ledger';
import { logAction } from '../operators';
import { endPayouts } from './ending';
import { presentPayout } from './reading';
import { payouts } from './tables';

type OutsidePayout = BodyOf<typeof api.recordOutsidePayout> &
  Record<'memberId' | 'operatorId' | 'idempotencyKey', string>;

const NO_ACCOUNT = { bankName: '', holderName: '', accountMasked: '' };

function moreThanOwed(owedKrw: number): Refusal {
  const owed = formatWon(Math.max(owedKrw, 0));
  return new Refusal(409, 'more_than_owed', {
    en: `This member is owed only ${owed} for sales`,
    ko: `이 회원에게 지급할 판매 대금은 ${owed}이에요`,
  });
}

function keyReused(): Refusal {
  return new Refusal(409, 'key_reused', {
    en: 'This payment is already recorded, with another amount or reference',
    ko: '금액이나 거래번호가 다른 지급으로 이미 기록돼 있어요',
  });
}

function alreadyRecorded(): Refusal {
  return new Refusal(409, 'already_recorded', {
    en: 'A payment of this amount to this member is already recorded with this reference',
    ko: '이 회원에게 같은 금액과 거래번호로 지급한 기록이 이미 있어요',
  });
}

/** For money that has already left the bank. It may cover sales that are not payable yet. */
export function recordOutsidePayout(ctx: Context, given: OutsidePayout): Promise<Payout> {
  const { memberId, operatorId, idempotencyKey, amountKrw, reference } = given;
  return ctx.transaction(async (tx) => {
    await takeTurnWithPayouts(tx);
    const [earlier] = await tx
      .select()
      .from(payouts)
      .where(and(eq(payouts.memberId, memberId), eq(payouts.idempotencyKey, idempotencyKey)));
    if (earlier) {
      if (earlier.amountKrw !== amountKrw || earlier.reference !== reference) throw keyReused();
      return presentPayout(earlier);
    }
    const isSameTransfer = and(
      eq(payouts.memberId, memberId),
      eq(payouts.reference, reference),
      eq(payouts.amountKrw, amountKrw),
    );
    if ((await tx.$count(payouts, isSameTransfer)) > 0) throw alreadyRecorded();
    const balance = await readBalance(tx, memberId, 'seller');
    const owedKrw = unpaidKrw(balance) - balance.setAsideKrw;
    if (amountKrw > owedKrw) throw moreThanOwed(owedKrw);

    const parts = { id: newId(), memberId, creatorKrw: 0, sellerKrw: amountKrw };
    const opening = { status: 'open', earningCount: 0, createdAt: ctx.clock.now() } as const;
    await tx.insert(payouts).values({ ...given, ...parts, ...NO_ACCOUNT, ...opening });
    await recordPayouts(ctx, tx, 'set_aside', [parts]);
    await logAction(ctx, tx, operatorId, 'record_payout', memberId);
    const ending = { operatorId, status: 'paid', reference } as const;
    return presentPayout(onlyRow(await endPayouts(ctx, tx, eq(payouts.id, parts.id), ending)));
  });
}
