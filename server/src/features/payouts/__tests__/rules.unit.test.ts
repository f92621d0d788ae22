import fc from 'fast-check';
import { expect, test } from 'vitest';

import { partsToPay } from '../amounts';
import { paydayFrom } from '../paydays';

test('a run pays no more than is payable, and leaves no debt in either role behind', () => {
  const krw = fc.integer({ min: -5000, max: 5000 });
  const standing = fc.record({
    payable: fc.record({ creatorKrw: krw, sellerKrw: krw }),
    isVerified: fc.constantFrom(true, true, false, null),
    hasBusiness: fc.boolean(),
    isSuspended: fc.boolean(),
  });
  const check = (given) => {
    const { payable, isVerified, hasBusiness, isSuspended } = given;
    const parts = partsToPay(given);
    if (!isVerified || isSuspended) return void expect(parts).toBeNull();
    const netKrw = payable.creatorKrw + payable.sellerKrw;
    if (hasBusiness) return void expect(parts).toEqual(netKrw > 0 ? payable : null);
    if (!parts) return void expect(Math.min(netKrw, payable.creatorKrw)).toBeLessThanOrEqual(0);
    expect(parts.creatorKrw).toBe(payable.creatorKrw);
    expect(parts.sellerKrw).toBeLessThanOrEqual(Math.min(0, payable.sellerKrw));
  };
  fc.assert(fc.property(standing, check), { seed: 45, numRuns: 500 });
});

test.each([
  ['2027-01-15', 'week', '2027-01-01', '2027-01-15'],
  ['2027-01-15', 'week', '2027-01-22', '2027-01-22'],
  ['2027-01-15', 'week', '2027-01-23', '2027-01-29'],
  ['2027-01-15', 'fortnight', '2027-01-16', '2027-01-29'],
  ['2027-01-15', 'month', '2027-12-16', '2028-01-15'],
  ['2027-01-31', 'month', '2027-02-01', '2027-02-28'],
  ['2027-01-30', 'month', '2028-01-31', '2028-02-29'],
  ['2027-01-31', 'month', '2027-03-01', '2027-03-31'],
])('from %s every %s, the payout day on or after %s is %s', (firstDay, every, day, next) => {
  expect(paydayFrom({ firstDay, every }, day)).toBe(next);
});
