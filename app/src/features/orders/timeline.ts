import {
  type Claim,
  describeUnits,
  formatWon,
  type Order,
  type OrderRefund,
} from '@bogosa/contract';
import type { messages } from './messages';

type Text = (typeof messages)['en'];

export interface PastStep {
  title: string;
  at: string;
  details?: (string | null)[];
  isSetback?: boolean;
}

const when = (at: string | null, step: Omit<PastStep, 'at'>): PastStep[] =>
  at ? [{ ...step, at }] : [];

function claimSteps(claim: Claim, { events }: Text): PastStep[] {
  const { status, sellerNote } = claim;
  const hasFailed = status === 'rejected' || status === 'withdrawn';
  return [
    { title: events.claimed(formatWon(claim.amountKrw)), at: claim.createdAt },
    ...when(claim.disputedAt, {
      title: sellerNote ? events.declined : events.unanswered,
      isSetback: true,
    }),
    ...(hasFailed ? when(claim.endedAt, { title: events[status], isSetback: true }) : []),
  ];
}

function refundSteps(refund: OrderRefund, order: Order, { events }: Text): PastStep[] {
  const { cause, items, note, createdAt } = refund;
  const amount = formatWon(refund.amountKrw);
  const isOwnStep = cause === 'claim' || cause === 'operator';
  // The order's own last step tells of a refund in full.
  const isWhole = refund.amountKrw === order.totalKrw;
  return [
    ...(isOwnStep
      ? [
          {
            title: events.granted[cause](amount),
            at: createdAt,
            details: [...items.map(describeUnits), note],
          },
        ]
      : []),
    ...(isWhole ? [] : when(refund.refundedAt, { title: events.moneyBack(amount) })),
  ];
}

/** All that has happened to the order, oldest first. */
export function pastSteps(order: Order, text: Text): PastStep[] {
  const { cancelReason, note = null } = order.refunds.find(({ cause }) => cause === 'cancel') ?? {};
  const why = [cancelReason === 'out_of_stock' ? text.cancelReasons.out_of_stock : null, note];
  const moves = order.history.map(({ move, status, at }): PastStep => ({
    title: text.move[move],
    at,
    ...(status === 'cancelled' && { isSetback: true, details: why }),
  }));
  const ending = order.status === 'refunded' ? moves.splice(-1) : [];
  const steps = [
    ...moves,
    ...when(order.addressChangedAt, { title: text.events.addressChanged }),
    ...when(order.shipmentCorrectedAt, { title: text.events.shipmentCorrected }),
    ...order.claims.flatMap((claim) => claimSteps(claim, text)),
    ...order.refunds.flatMap((refund) => refundSteps(refund, order, text)),
  ];
  return [...steps.sort((one, other) => Date.parse(one.at) - Date.parse(other.at)), ...ending];
}
