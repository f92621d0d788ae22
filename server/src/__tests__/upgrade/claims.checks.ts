import { api } from '@bogosa/contract';
import { expect, it } from 'vitest';

import { approve, buy, claim } from '../../../testing';
import { runAudit } from '../../features/audit';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  it('numbers the orders by age, and carries on from the last', async () => {
    const { members, products } = upgraded;
    await buy(members.buyer, products.cream);
    const { items } = await members.buyer.call(api.listOrders);
    const numbers = items.map(({ number }) => Number(number));
    expect(numbers).toEqual([...new Set(numbers)].sort((one, other) => other - one));
    expect(numbers.at(-1)).toBeGreaterThan(10_000_000);
  });

  it('shows an earlier refund by the unit', async () => {
    const { members, orders } = upgraded;
    expect(await members.buyer.call(api.getOrder, { params: orders.refunded })).toMatchObject({
      refundedKrw: 19_990,
      items: [{ refundedQty: 1, claimableQty: 0 }],
      refunds: [{ cause: 'cancel', items: [{ qty: 1 }] }],
    });
  });

  it('refunds a claim on an order that was delivered and paid out', async () => {
    const { shop, members, orders } = upgraded;
    const made = await claim(members.buyer, orders.paidOutToday);
    expect(await approve(members.seller, made, true)).toMatchObject({ status: 'refunded' });
    await shop.sweep();
    expect(await runAudit(shop.context.db)).toEqual([]);
  });
}
