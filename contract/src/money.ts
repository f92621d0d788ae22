import { plainText } from './fields';

export const COMMISSION_PERCENT = 5;

export interface PricedLine {
  unitPriceKrw: number;
  qty: number;
}

export function lineTotalKrw({ unitPriceKrw, qty }: PricedLine): number {
  return unitPriceKrw * qty;
}

export function totalKrw(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + lineTotalKrw(line), 0);
}

/** The creator's share of one line, rounded down to whole won. A sale keeps the rate of its day. */
export function commissionAtRate(line: PricedLine, ratePercent: number): number {
  return Math.floor((lineTotalKrw(line) * ratePercent) / 100);
}

/** What a line would earn if it were sold now. */
export function commissionKrw(line: PricedLine): number {
  return commissionAtRate(line, COMMISSION_PERCENT);
}

export function formatWon(amountKrw: number): string {
  return `${amountKrw < 0 ? '−' : ''}₩${Math.abs(amountKrw).toLocaleString('en-US')}`;
}

// Korean keyboards on Windows type the won sign as a backslash.
const TYPED_WON = /^(?:[₩\\]|KRW)?\s*(\d+|\d{1,3}(?:[, ]\d{3})+)\s*(?:원|won|KRW)?$/i;

/** Reads `12,900`, `₩12900` or `12900원`. Anything ambiguous, such as `12.900`, gives null. */
export function parseWon(typed: string): number | null {
  const digits = TYPED_WON.exec(plainText(typed))?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}
