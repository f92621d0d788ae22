import fc from 'fast-check';
import { expect, test } from 'vitest';

import { commissionKrw, formatWon, limits, parseWon } from '..';

const price = fc.integer({ min: limits.product.minPriceKrw, max: limits.product.maxPriceKrw });

test.each([
  [19_990, 3, 2998],
  [19, 1, 0],
  [20, 1, 1],
  [100_000_000, 99, 495_000_000],
])('₩%i × %i earns ₩%i', (unitPriceKrw, qty, earned) => {
  expect(commissionKrw({ unitPriceKrw, qty })).toBe(earned);
});

test('the commission is what whole-number arithmetic gives', () => {
  fc.assert(
    fc.property(price, fc.integer({ min: 1, max: limits.checkout.qty }), (unitPriceKrw, qty) => {
      expect(BigInt(commissionKrw({ unitPriceKrw, qty }))).toBe(
        (BigInt(unitPriceKrw * qty) * 5n) / 100n,
      );
    }),
    { seed: 5 },
  );
});

test.each([
  '12900',
  '12,900',
  '₩12900',
  '12900원',
  ' ₩ 12,900 ',
  '12,900 원',
  '￦１２，９００',
  '\\12900',
  '12 900',
])('%j is ₩12,900', (typed) => expect(parseWon(typed)).toBe(12_900));

test.each(['', '원', '12.900', '1,29,00', '12,90', '-5', '1e3', '1만원', '$12'])(
  '%j is no price',
  (typed) => {
    expect(parseWon(typed)).toBeNull();
  },
);

test('a price reads back as it is shown', () => {
  fc.assert(
    fc.property(price, (krw) => {
      expect(parseWon(formatWon(krw))).toBe(krw);
    }),
    { seed: 5 },
  );
});
