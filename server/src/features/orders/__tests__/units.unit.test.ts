import fc from 'fast-check';
import { expect, test } from 'vitest';

import { claimableQty, coverClaims, dueUnits, keptQty, pickUnits } from '../units';

const lineOf = (qty, id = 'line') => ({
  id,
  productId: 'cup',
  option: null,
  unitPriceKrw: 10,
  qty,
  refundedQty: 0,
});
const cups = (qty) => [{ productId: 'cup', qty }];
const total = (units) => units.reduce((sum, { qty }) => sum + qty, 0);

test('a product that was bought in two lines is taken from both', () => {
  const lines = [lineOf(2, 'first'), lineOf(2, 'second')];
  expect(pickUnits(lines, cups(3), keptQty)).toEqual([
    { lineId: 'first', qty: 2 },
    { lineId: 'second', qty: 1 },
  ]);
  expect(pickUnits(lines, [...cups(3), ...cups(2)], keptQty)).toBe('too_many');
});

test('whatever is claimed and refunded, the undecided claims never ask for more than is kept', () => {
  const step = fc.tuple(fc.constantFrom('claim', 'refund'), fc.integer({ min: 1, max: 4 }));
  const property = fc.property(fc.integer({ min: 1, max: 9 }), fc.array(step), (bought, steps) => {
    const line = lineOf(bought);
    let claims = [];
    for (const [kind, qty] of steps) {
      const available = kind === 'claim' ? (each) => claimableQty(each, claims) : keptQty;
      const units = pickUnits([line], cups(qty), available);
      if (typeof units === 'string') continue;
      if (kind === 'claim') {
        claims.push({
          id: claims.length,
          status: 'open',
          units: [{ ...units[0], refundedQty: 0 }],
        });
      } else {
        const covered = coverClaims(claims, units);
        claims = claims.map((claim) => covered.find(({ id }) => id === claim.id) ?? claim);
        line.refundedQty += qty;
      }
      expect(total(claims.flatMap(dueUnits)) + claimableQty(line, claims)).toBe(keptQty(line));
      for (const claim of claims)
        expect(claim.status === 'refunded').toBe(dueUnits(claim).length === 0);
    }
  });
  fc.assert(property, { seed: 1 });
});
