import { type Balance, DAY_MS, EMPTY_BALANCE, limits, ROLES } from '@bogosa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { earningChangesOf } from '../earning-changes';
import { addUp, entriesForPayout, entriesForSale, positionOf } from '../entries';
import { applyEvent, openSale, type Sale, type SaleEvent } from '../sale';

const day = (count: number) => new Date(count * DAY_MS);
const sum = (entries: Balance[]) => entries.reduce((all, each) => addUp(all, each), EMPTY_BALANCE);

function aSale(unitPriceKrw: number, qty: number, creatorId: string | null = 'creator'): Sale {
  const origin = { attributedVideoId: 'video', creatorId, tapSecond: null, viaLink: false };
  const line = { id: 'line', productId: 'product', title: '', unitPriceKrw, qty, ...origin };
  return openSale({ id: 'order', sellerId: 'seller', lines: [line] }, line, 'earning', day(0));
}

const refundOf = (qty: number): SaleEvent => ({
  kind: 'refund',
  reason: 'returned',
  units: [{ lineId: 'line', qty }],
});

const price = fc.oneof(
  fc.integer({ min: 1, max: 40 }),
  fc.integer({ min: 1, max: limits.product.maxPriceKrw }),
);
const sale = fc
  .tuple(price, fc.integer({ min: 1, max: limits.checkout.qty }), fc.option(fc.constant('creator')))
  .map((given) => aSale(...given));
const someDay = fc.nat(20).map(day);
const event = fc.oneof(
  someDay.map((settlesBy) => ({ kind: 'shipment', settlesBy })),
  someDay.map((payableAt) => ({ kind: 'settlement', payableAt })),
  fc.integer({ min: 1, max: 30 }).map(refundOf),
  fc.constant({ kind: 'refund', reason: 'operator_refund' }),
  fc.constant({ kind: 'hold' }),
  fc.boolean().map((liftsHold) => ({ kind: 'release', liftsHold })),
);

/** Plays any events on any sale, one a day, and shows `check` the sale and its entries after each. */
function afterEveryEvent(check: (sale: Sale, entries, now: Date) => void) {
  const play = (opened: Sale, events) => {
    let before = opened;
    const entries = entriesForSale('sale', { after: opened });
    check(opened, entries, day(0));
    for (const [count, each] of events.entries()) {
      if (each.units?.[0].qty > before.keptQty) {
        expect(() => applyEvent(before, each, day(count))).toThrow('units left');
        continue;
      }
      const after = applyEvent(before, each, day(count));
      entries.push(...entriesForSale(each.kind, { before, after }));
      check(after, entries, day(count));
      before = after;
    }
  };
  fc.assert(fc.property(sale, fc.array(event, { maxLength: 20, size: 'max' }), play), { seed: 43 });
}

test('the entries always add up to the price of the units kept, 5% of it for the creator', () =>
  afterEveryEvent(({ unitPriceKrw, keptQty, creatorId }, entries) => {
    const owed = (some) => sum(some).pendingKrw + sum(some).settledKrw;
    const keptKrw = BigInt(unitPriceKrw * keptQty);
    expect(BigInt(owed(entries))).toBe(keptKrw);
    expect(BigInt(owed(entries.filter(({ role }) => role === 'creator')))).toBe(
      creatorId ? (keptKrw * 5n) / 100n : 0n,
    );
  }));

test("each member's entries add up to their position, which is never negative", () =>
  afterEveryEvent((present, entries) => {
    for (const role of ROLES) {
      const position = positionOf(present, role);
      expect(sum(entries.filter((entry) => entry.role === role))).toEqual(position);
      expect(Math.min(...Object.values(position))).toBeGreaterThanOrEqual(0);
    }
  }));

test('only a sale or a refund changes what is owed, and a refund never adds to it', () =>
  afterEveryEvent((_sale, entries) => {
    for (const { kind, pendingKrw, settledKrw } of entries) {
      expect(Math.sign(pendingKrw + settledKrw)).toBe({ sale: 1, refund: -1 }[kind] ?? 0);
    }
  }));

test('nothing is payable before its claim window closes, or while a claim is undecided', () =>
  afterEveryEvent(({ payableAt, isHeld }, entries, now) => {
    if (isHeld || !payableAt || now < payableAt) expect(sum(entries).payableKrw).toBe(0);
  }));

test('an event other than a refund can be repeated to no effect', () => {
  const repeatable = event.filter(({ kind }) => kind !== 'refund');
  const repeat = (opened: Sale, events) => {
    const once = events.reduce((each, next) => applyEvent(each, next, day(10)), opened);
    expect(applyEvent(once, events.at(-1), day(10))).toEqual(once);
  };
  fc.assert(fc.property(sale, fc.array(repeatable, { minLength: 1 }), repeat), { seed: 43 });
});

test('1 of 3 at ₩19,990 returned leaves ₩1,999, and the other 2 void it though it has settled', () => {
  const before = applyEvent(aSale(19_990, 3), { kind: 'settlement', payableAt: day(7) }, day(0));
  const after = applyEvent(before, refundOf(1), day(1));
  expect(entriesForSale('refund', { before, after })).toMatchObject([
    { role: 'creator', settledKrw: 1999 - 2998, units: 1, reason: 'returned' },
    { role: 'seller', settledKrw: -18_991, units: 1, reason: 'returned' },
  ]);
  expect(after.earningStatus).toBe('settled');
  expect(applyEvent(after, refundOf(2), day(2)).earningStatus).toBe('voided');
});

test('a refund goes by the rate that the sale was made at', () => {
  const after = applyEvent({ ...aSale(10_000, 2), ratePercent: 8 }, refundOf(1), day(1));
  expect(positionOf(after, 'creator').pendingKrw).toBe(800);
});

test('a payout moves its parts from payable to paid out, and a failed one moves them back', () => {
  const part = fc.integer({ min: -1e9, max: 1e9 });
  const check = (creatorKrw: number, sellerKrw: number) => {
    const payout = { id: 'payout', memberId: 'member', creatorKrw, sellerKrw };
    const after = (ending) =>
      sum(['set_aside', ending].flatMap((s) => entriesForPayout(s, payout)));
    const paidOutKrw = creatorKrw + sellerKrw;
    expect(after('payout')).toEqual({ ...EMPTY_BALANCE, payableKrw: 0 - paidOutKrw, paidOutKrw });
    expect(after('payout_failure')).toEqual(EMPTY_BALANCE);
  };
  fc.assert(fc.property(part, part, check), { seed: 45 });
});

test.each([
  [[3, 3], 3],
  [[3, 5], undefined],
  [[3, 5, 5], undefined],
])('sales tapped at seconds %j are told as one change, at second %s', (seconds, tapSecond) => {
  const changes = seconds.map((second) => ({ after: { ...aSale(10_000, 1), tapSecond: second } }));
  expect(earningChangesOf('creator', changes, new Map())).toEqual([
    {
      status: 'pending',
      amountKrw: 500 * seconds.length,
      videoId: 'video',
      caption: '',
      tapSecond,
    },
  ]);
});
