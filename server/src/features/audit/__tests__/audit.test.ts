import { api } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import {
  buy,
  CLAIM_WINDOW_MS,
  createOperator,
  listProduct,
  makePayee,
  openShop,
  payEveryone,
  placeOrder,
  publishVideo,
  ship,
  tap,
} from '../../../../testing';
import { describeDifference, runAudit } from '..';

const shop = await openShop();
afterAll(() => shop.close());

const [seller, creator, buyer] = await Promise.all([shop.seller(), shop.creator(), shop.shopper()]);
const product = await listProduct(seller);
const video = await publishVideo(shop, creator, { productIds: [product.id] });
await tap(buyer, video.id, product.id);
const [paid, delivered, cancelled] = [
  await buy(buyer, product),
  await buy(buyer, product, { qty: 3 }),
  await buy(buyer, product),
];
await ship(seller, delivered);
await buyer.call(api.receiveOrder, { params: delivered });
await buyer.call(api.cancelOrder, { params: cancelled });
await shop.pass(CLAIM_WINDOW_MS);
const operator = await createOperator(shop);
await makePayee(operator, creator);
await payEveryone(operator);
await placeOrder(buyer, product);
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

const ORDER_CHECK = "seller's share and commissions of order";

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
  [
    'refunded units',
    `insert into order_refunds (id, order_id, cause, units, amount_krw, created_at)
    select gen_random_uuid(), order_id, cause, units, amount_krw, created_at from order_refunds`,
  ],
  ['refund amount', 'update order_refunds set amount_krw = 1'],
  ['whole refund', `update orders set status = 'refunded' where id = '${paid.id}'`],
  [
    'claimed units',
    `insert into claims (id, order_id, seller_id, idempotency_key, request_hash, status, reason, units, photo_ids, created_at)
    select id, order_id, id, '', '', 'open', 'changed_mind', jsonb_build_array((units -> 0) || '{"refundedQty": 0}'), '{}', created_at from order_refunds`,
  ],
  ['test payment', 'update local_payments set amount_krw = 1, due_at = null'],
  ['test refund', 'delete from local_refunds'],
  ['sale of line', 'update sales set qty = 9'],
  ['sale of line', `delete from sales where order_id = '${paid.id}'`],
  ['sale of line', `update orders set buyer_id = '${creator.id}'`],
  ['earning of line', `update sales set earning_status = 'settled' where order_id = '${paid.id}'`],
  [ORDER_CHECK, `update ledger_entries set pending_krw = pending_krw + 1 where role = 'seller'`],
  [ORDER_CHECK, `delete from ledger_entries where kind = 'refund'`],
  ['entries of line', `update ledger_entries set member_id = '${buyer.id}' where role = 'creator'`],
  ['entries of line', `delete from ledger_entries where kind = 'release'`],
  ['entries of line', 'update sales set rate_percent = 6'],
  ['entries of payout', `update payouts set status = 'failed'`],
  ['entries of payout', `update ledger_entries set paid_out_krw = 1 where kind = 'payout'`],
  ['balance', 'update balances set payable_krw = payable_krw + 1'],
  ["second's sales of video", 'update video_sale_seconds set earned_krw = 0'],
  ["day's sales of video and product", 'update video_sale_days set sales_krw = 0'],
  ["day's sales of creator", 'delete from creator_sale_days'],
])('planted error %# is found by the %s check', async (check, error) => {
  expect((await auditWith(error)).map((difference) => difference.check)).toContain(check);
});

test('an entry tampered with by one won is named, even if the balance was made to match', async () => {
  const differences = await auditWith(`
    with entry as (
      update ledger_entries set pending_krw = pending_krw + 1
      where order_id = '${paid.id}' and role = 'creator')
    update balances set pending_krw = pending_krw + 1 where role = 'creator'`);
  expect(differences.map(describeDifference)).toEqual([
    expect.stringMatching(/^entries of line .* recorded 1000 pending.* recomputed 999 pending/),
    `${ORDER_CHECK} ${paid.id}: recorded 19991, recomputed 19990`,
  ]);
});
