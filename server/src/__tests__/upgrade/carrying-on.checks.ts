import { api, DAY_MS, limits } from '@bogosa/contract';
import { afterEach, expect, it } from 'vitest';

import { buy, pay, ship, stockOf } from '../../../testing';
import { runAudit } from '../../features/audit';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  const read = ({ id }) => upgraded.members.buyer.call(api.getOrder, { params: { id } });
  const statusOf = async (order) => (await read(order)).status;
  const earningOn = async (creator, order) =>
    (await creator.call(api.listEarnings)).items.find(({ orderId }) => orderId === order.id);

  afterEach(async () => expect(await runAudit(upgraded.shop.context.db)).toEqual([]));

  it('makes the refund that was owed', async () => {
    const { shop, orders } = upgraded;
    expect(await read(orders.refundOwed)).toMatchObject({
      status: 'cancelled',
      isRefundOwed: true,
    });
    await shop.pass(limits.refund.longestRetryMs);
    expect(await read(orders.refundOwed)).toMatchObject({
      status: 'refunded',
      isRefundOwed: false,
    });
  });

  it('takes the payment of a pending checkout, for the creator who was tapped', async () => {
    const { members, orders } = upgraded;
    expect(await pay(members.buyer, orders.pending)).toMatchObject([{ status: 'paid' }]);
    expect(await earningOn(members.creator, orders.pending)).toMatchObject({
      status: 'pending',
      amountKrw: 999,
    });
  });

  it('cancels a paid order with options, and returns its stock', async () => {
    const { shop, members, orders, products } = upgraded;
    const stock = await stockOf(members.buyer, products.beans);
    await members.buyer.call(api.cancelOrder, { params: { id: orders.paidWithOption.id } });
    await shop.sweep();
    expect(await statusOf(orders.paidWithOption)).toBe('refunded');
    expect(await stockOf(members.buyer, products.beans)).toBe(stock + 3);
    expect((await earningOn(members.otherCreator, orders.paidWithOption)).status).toBe('voided');
  });

  it('ships and delivers a paid order', async () => {
    const { members, orders } = upgraded;
    await ship(members.seller, orders.paid);
    await members.buyer.call(api.receiveOrder, { params: { id: orders.paid.id } });
    expect((await earningOn(members.creator, orders.paid)).status).toBe('settled');
  });

  it('sells an option again, under the tap that the release stored', async () => {
    const { members, products } = upgraded;
    const order = await buy(members.buyer, products.beans, { option: '분쇄' });
    expect((await earningOn(members.otherCreator, order)).amountKrw).toBe(775);
  });

  it('expires an unpaid checkout, and delivers a shipped order after its week', async () => {
    const { shop, members, orders, products } = upgraded;
    const stock = await stockOf(members.buyer, products.beans);
    await shop.pass(limits.checkout.paymentMs);
    expect(await statusOf(orders.timedOut)).toBe('cancelled');
    expect(await stockOf(members.buyer, products.beans)).toBe(stock + 1);

    expect(await statusOf(orders.shipped)).toBe('shipped');
    await shop.pass(7 * DAY_MS);
    expect(await statusOf(orders.shipped)).toBe('delivered');
    expect((await earningOn(members.otherCreator, orders.shipped)).status).toBe('settled');
  });

  it('renders the video that was waiting', async () => {
    const { shop, members, videos } = upgraded;
    await shop.restart(async () => void (shop.env.RENDER_WORKERS = '1'));
    const params = { id: videos.processing.id };
    await expect
      .poll(async () => (await members.creator.call(api.getVideo, { params })).status, {
        timeout: 90_000,
      })
      .toBe('published');
  });
}
