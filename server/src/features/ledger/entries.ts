import { type Balance, BALANCE_FIGURES, EMPTY_BALANCE, type Role, ROLES } from '@bogosa/contract';

import { type Sale, sharesOf } from './sale';
import type { EntryKind, ledgerEntries } from './tables';

/** Before it is given an id and a time. */
export type Entry = Omit<typeof ledgerEntries.$inferInsert, 'id' | 'at'>;

/** A new sale has no `before`. */
export interface SaleChange {
  before?: Sale;
  after: Sale;
}

/** A part is negative where the member owes in that role, which the other part makes up for. */
export interface PayoutParts {
  id: string;
  memberId: string;
  creatorKrw: number;
  sellerKrw: number;
}

export type PayoutStep = Extract<EntryKind, 'set_aside' | 'payout' | 'payout_failure'>;

export function addUp(one: Balance, other: Balance, sign: 1 | -1 = 1): Balance {
  const sum = { ...EMPTY_BALANCE };
  for (const figure of BALANCE_FIGURES) sum[figure] = one[figure] + sign * other[figure];
  return sum;
}

export type Stake = Pick<Sale, 'unitPriceKrw' | 'keptQty' | 'ratePercent' | 'stage' | 'isPrepaid'>;

/** What a sale adds to the figures of its creator or its seller. */
export function positionOf(sale: Stake, role: Role): Balance {
  const shareKrw = sharesOf(sale)[`${role}Krw`];
  if (sale.stage === 'pending') return { ...EMPTY_BALANCE, pendingKrw: shareKrw };
  const isPayable = sale.stage === 'payable' || (role === 'creator' && sale.isPrepaid);
  return { ...EMPTY_BALANCE, settledKrw: shareKrw, payableKrw: isPayable ? shareKrw : 0 };
}

/** An entry is the difference between two positions, so a sale's entries add up to its latest. */
export function entriesForSale(kind: EntryKind, { before, after }: SaleChange): Entry[] {
  const { orderId, lineId, keptQty, refundReason } = after;
  const units = Math.abs(keptQty - (before?.keptQty ?? 0)) || null;
  const reason = kind === 'refund' ? refundReason : null;
  return ROLES.flatMap((role) => {
    const memberId = after[`${role}Id`];
    const had = before ? positionOf(before, role) : EMPTY_BALANCE;
    const change = addUp(positionOf(after, role), had, -1);
    const isChange = BALANCE_FIGURES.some((figure) => change[figure] !== 0);
    return memberId && isChange
      ? { memberId, role, kind, orderId, lineId, units, reason, ...change }
      : [];
  });
}

const PAYOUT_MOVES: Record<PayoutStep, [from: keyof Balance, to: keyof Balance]> = {
  set_aside: ['payableKrw', 'setAsideKrw'],
  payout: ['setAsideKrw', 'paidOutKrw'],
  payout_failure: ['setAsideKrw', 'payableKrw'],
};

export function entriesForPayout(kind: PayoutStep, payout: PayoutParts): Entry[] {
  const [from, to] = PAYOUT_MOVES[kind];
  return ROLES.flatMap((role) => {
    const partKrw = payout[`${role}Krw`];
    const change = { ...EMPTY_BALANCE, [from]: -partKrw, [to]: partKrw };
    return partKrw ? { memberId: payout.memberId, role, kind, ...change, payoutId: payout.id } : [];
  });
}
