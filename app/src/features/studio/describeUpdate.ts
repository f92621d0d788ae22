import {
  formatWon,
  REFUND_REASON_TEXTS,
  SECOND_MS,
  type EarningStatus,
  type EarningTotals,
  type EarningUpdate,
  type Language,
} from '@bogosa/contract';
import { formatsIn } from '@/context';
import { messages } from './messages';

export interface EarningNews {
  status: EarningStatus;
  title: string;
  /** Why, and the video that it came from, or what else moved. */
  detail?: string;
}

/** Puts an update into words, unless it moved no money. Its changes all share one status. */
export function describeUpdate({ changes }: EarningUpdate, language: Language): EarningNews | null {
  const [first, ...others] = changes;
  if (!first) return null;
  const text = messages[language];
  const amountKrw = changes.reduce((sum, change) => sum + change.amountKrw, 0);
  const caption = first.caption || text.untitled;
  const { reason, tapSecond } = first;
  const tap =
    tapSecond !== undefined &&
    first.status === 'pending' &&
    others.length === 0 &&
    text.tappedAt(formatsIn(language).clock(tapSecond * SECOND_MS));
  const videos = others.length > 0 ? text.andMore(caption, others.length) : caption;
  return {
    status: first.status,
    title: text.change[first.status](formatWon(amountKrw)),
    detail: [reason && REFUND_REASON_TEXTS[reason][language], tap, videos]
      .filter(Boolean)
      .join(' · '),
  };
}

/** Puts into words how far the totals moved, when no update said why. It may be many orders' net. */
export function describeMove(
  before: EarningTotals,
  after: EarningTotals,
  language: Language,
): EarningNews | null {
  const text = messages[language];
  const settledKrw = after.settledKrw - before.settledKrw;
  const gainKrw = after.pendingKrw - before.pendingKrw + settledKrw;
  const moves = [
    { status: 'pending', amountKrw: gainKrw },
    { status: 'voided', amountKrw: -gainKrw },
    { status: 'settled', amountKrw: settledKrw },
  ] as const;
  const [main, other] = moves
    .filter(({ amountKrw }) => amountKrw > 0)
    .map(({ status, amountKrw }) => ({ status, title: text.change[status](formatWon(amountKrw)) }));
  return main ? { ...main, detail: other?.title } : null;
}
