import { api } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import {
  buy,
  listProduct,
  openShop,
  placeOrder,
  publishVideo,
  ship,
  tap,
} from '../../../../testing';
import { recordPayout, verifyPayoutAccount } from '../../earnings';
import { describeDifference, runAudit } from '..';

const shop = await openShop();
afterAll(() => shop.close());

const [seller, creator, buyer] = await Promise.all([shop.seller(), shop.creator(), shop.shopper()]);
const product = await listProduct(seller);
const video = await publishVideo(shop, creator, { productIds: [product.id] });
await tap(buyer, video.id, product.id);
await placeOrder(buyer, product);
const [paid, delivered, cancelled] = [
  await buy(buyer, product),
  await buy(buyer, product, { qty: 3 }),
  await buy(buyer, product),
];
await ship(seller, delivered);
await buyer.call(api.receiveOrder, { params: delivered });
await buyer.call(api.cancelOrder, { params: cancelled });
await creator.call(api.savePayoutAccount, {
  body: { bankName: '신한', accountNumber: '110123456789', holderName: '김보고' },
});
await shop.context.transaction(async (tx) => {
  await verifyPayoutAccount(tx, creator.id, 1);
  const payout = {
    creatorId: creator.id,
    amountKrw: 2998,
    reference: 'T-1',
    operatorId: seller.id,
  };
  await recordPayout(shop.context, tx, payout);
});
await shop.pass(60_000);

/** Audits the shop with an error planted in it, then takes the error back. */
async function auditWith(error: string) {
  const rollBack = new Error('Rolled back');
  let differences: Awaited<ReturnType<typeof runAudit>> = [];
  const planting = shop.context.transaction(async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`);
    await tx.execute(sql.raw(error));
    differences = await runAudit(tx);
    throw rollBack;
  });
  await expect(planting).rejects.toBe(rollBack);
  return differences;
}

test('a shop that has sold, delivered, refunded and paid out has no differences', async () => {
  await expect
    .poll(async () => (await buyer.call(api.getOrder, { params: cancelled })).status)
    .toBe('refunded');
  expect(await runAudit(shop.context.db)).toEqual([]);
});

test.each([
  ['stock', 'update skus set stock = stock + 1'],
  ['units taken by orders', 'update skus set taken = taken + 1'],
  ['units awaiting payment', 'insert into stock_holds select order_id, id, qty from order_lines'],
  ['units held by an order', `delete from stock_moves where reason = 'released'`],
  ['order total', `update orders set total_krw = 1 where id = '${paid.id}'`],
  ['checkout total', 'update checkouts set total_krw = total_krw - 1'],
  ['order status', `update orders set status = 'shipped' where id = '${paid.id}'`],
  ['paid order', `update checkouts set status = 'cancelled' where id = '${paid.checkoutId}'`],
  ['refund', 'update refunds set amount_krw = amount_krw - 1'],
  ['refund', 'delete from refunds'],
  ['test payment', 'update local_payments set amount_krw = 1, due_at = null'],
  ['test refund', 'delete from local_refunds'],
  ['attributed sale of line', 'update attributed_sales set qty = 9'],
  ['earning of line', 'update earnings set amount_krw = amount_krw + 1'],
  ['earning of line', `update earnings set status = 'settled' where order_id = '${paid.id}'`],
  ['earning of line', `delete from earnings where order_id = '${paid.id}'`],
  ['earning of line', `update orders set buyer_id = '${creator.id}'`],
  ['history of earning', `delete from earning_history where step = 'shipped'`],
  ['pending total', 'update earning_totals set pending_krw = 0'],
  ['settled total', 'update earning_totals set settled_krw = settled_krw + 1'],
  ['paid-out total', 'update earning_totals set paid_out_krw = 0'],
  ['payout', 'update earnings set payout_id = null'],
  ["day's sales of video and product", 'update video_sale_days set sales_krw = 0'],
  ["day's sales of creator", 'delete from creator_sale_days'],
])('planted error %# is found by the %s check', async (check, error) => {
  expect((await auditWith(error)).map((difference) => difference.check)).toContain(check);
});

test('a difference names its row and both values', async () => {
  const differences = await auditWith('update earning_totals set pending_krw = 1000');
  expect(differences.map(describeDifference)).toEqual([
    `pending total ${creator.id}: recorded 1000, recomputed 999`,
  ]);
});
