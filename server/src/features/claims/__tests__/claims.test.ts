import { api, DAY_MS, limits } from '@bogosa/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  approve,
  buy,
  claim,
  claimInput,
  createOperator,
  decline,
  lineOf,
  listProduct,
  openShop,
  pay,
  placeOrder,
  refundInput,
  setScene,
  ship,
  SHIPMENT,
  statementOf,
  stockOf,
} from '../../../../testing';
import { PHOTO } from '../../../../testing/world';
import { runAudit } from '../../audit';
import { columnsHolding } from '../../erasure/__tests__/traces';
import { earningsOf, movesOf, readOrder, receive } from '../../orders/__tests__/helpers';

const shop = await openShop();
shop.clock.hold();
afterAll(() => shop.close());
afterEach(async () => {
  await shop.sweep();
  expect(await runAudit(shop.context.db)).toEqual([]);
});

const WEEK_MS = 7 * DAY_MS;
const at = ({ id }, body?) => ({ params: { id }, body });
const inMs = (ms) => new Date(shop.clock.now().getTime() + ms).toISOString();
const newsOf = (socket) => socket.received('order:update').map(({ move }) => move);
const asOperator = async (endpoint, input?) => (await createOperator(shop)).call(endpoint, input);

/** Three units at ₩19,990, bought through a creator's video. */
async function sale(stage = 'delivered') {
  const scene = await setScene(shop);
  await scene.tapChip();
  const order = await buy(scene.buyer, scene.product, { qty: 3 });
  if (stage !== 'paid') await ship(scene.seller, order);
  if (stage === 'delivered') await receive(scene.buyer, order);
  return { ...scene, order };
}

describe('before shipping', () => {
  test.each([
    ['out_of_stock', 97],
    ['other', 100],
  ])('the seller cancels for the reason %s, which leaves %i in stock', async (reason, stock) => {
    const { buyer, seller, creator, product, order } = await sale('paid');
    const socket = await buyer.connect();
    const input = at(order, { reason, note: 'Sorry' });
    await seller.call(api.cancelOrder, input);
    await seller.call(api.cancelOrder, input);
    await shop.sweep();

    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'refunded',
      refundedKrw: 59_970,
      refunds: [{ cause: 'cancel', cancelReason: reason, note: 'Sorry' }],
    });
    expect(await stockOf(seller, product)).toBe(stock);
    expect(await statementOf(creator)).toMatchObject([{ status: 'voided' }]);
    await expect.poll(() => newsOf(socket)).toEqual(['seller_cancel', 'refund']);
  });

  test("a buyer's reason cannot keep units off sale", async () => {
    const { buyer, product, order } = await sale('paid');
    await buyer.call(api.cancelOrder, at(order, { reason: 'out_of_stock' }));
    expect(await movesOf(buyer, order)).toContain('cancel');
    expect(await stockOf(buyer, product)).toBe(100);
  });

  test('an order unshipped after 3 days is flagged once to all three', async () => {
    const { buyer, seller, order } = await sale('paid');
    const sockets = [await buyer.connect(), await seller.connect()];
    await shop.pass(3 * DAY_MS - 1);
    expect((await readOrder(buyer, order)).isLate).toBe(false);
    await shop.pass(1);
    await shop.pass(DAY_MS);
    expect((await readOrder(buyer, order)).isLate).toBe(true);
    for (const socket of sockets) await expect.poll(() => newsOf(socket)).toEqual(['late']);
    expect(await seller.call(api.getWorkload)).toMatchObject({ toShip: 1, late: 1 });
    const late = await asOperator(api.reviewOrders, { query: { state: 'late' } });
    expect(late.items.map(({ id }) => id)).toEqual([order.id]);
    expect((await ship(seller, order)).isLate).toBe(false);
  });

  test('nothing can be claimed', async () => {
    const { buyer, order } = await sale('paid');
    expect(await buyer.refusal(api.openClaim, claimInput(order))).toMatchObject({ status: 409 });
  });
});

describe('the shipment', () => {
  test('a correction tells the buyer and starts the 7 days again, and its repeat does not', async () => {
    const { buyer, seller, order } = await sale('shipped');
    const socket = await buyer.connect();
    await shop.pass(6 * DAY_MS);
    const input = at(order, { carrier: '한진', trackingNo: ' ５３２１－０９８７ ６５４３\u200b' });
    const corrected = { trackingNo: '5321-09876543', deliversAt: inMs(WEEK_MS) };
    expect(await seller.call(api.correctShipment, input)).toMatchObject(corrected);
    await shop.pass(6 * DAY_MS);
    expect(await seller.call(api.correctShipment, input)).toMatchObject({
      ...corrected,
      status: 'shipped',
    });

    await shop.pass(DAY_MS);
    await expect.poll(() => newsOf(socket)).toEqual(['correct_shipment', 'auto_deliver']);
    expect(await seller.refusal(api.correctShipment, at(order, SHIPMENT))).toMatchObject({
      status: 409,
    });
  });

  test.each([
    ['x', /whole tracking number/],
    ['6891', /whole tracking number/],
    ['직접배송합니다12345', /whole tracking number/],
    ['6.01235E+11', /rounded/],
  ])('the tracking number %s is refused', async (trackingNo, message) => {
    const { seller, order } = await sale('paid');
    const refusal = await seller.refusal(api.shipOrder, at(order, { ...SHIPMENT, trackingNo }));
    expect(refusal).toMatchObject({ status: 400, message: expect.stringMatching(message) });
  });
});

describe('a claim', () => {
  test('returns 1 of 3, then the rest, and everyone follows it live', async () => {
    const { buyer, seller, creator, product, order } = await sale();
    const [toBuyer, toSeller, toCreator] = await Promise.all(
      [buyer, seller, creator].map((member) => member.connect()),
    );
    const first = await claim(buyer, order, 1, { note: 'My secret size' });
    expect(first).toMatchObject({ status: 'open', amountKrw: 19_990, answerBy: inMs(WEEK_MS) });
    expect(await approve(seller, first, true)).toMatchObject({ status: 'refunded' });
    await approve(seller, first, true);
    await shop.sweep();

    expect(await readOrder(seller, order)).toMatchObject({
      status: 'delivered',
      refundedKrw: 19_990,
      isRefundOwed: false,
      items: [{ qty: 3, refundedQty: 1, claimableQty: 2 }],
      proceeds: { grossKrw: 39_980, commissionKrw: 1999, netKrw: 37_981 },
    });
    expect(await stockOf(seller, product)).toBe(98);
    await expect
      .poll(() => toCreator.received('earning:update').at(-1))
      .toMatchObject({ settledKrw: 1999 });
    expect(JSON.stringify(await statementOf(creator))).not.toMatch(
      new RegExp(`secret|${buyer.id}`),
    );

    await approve(seller, await claim(buyer, order, 2));
    await shop.sweep();
    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'refunded',
      refundedKrw: 59_970,
    });
    expect(await stockOf(seller, product)).toBe(98);
    expect(await statementOf(creator)).toMatchObject([{ status: 'voided' }]);
    const news = ['claim', 'approve', 'refund_part', 'claim', 'approve', 'refund'];
    for (const socket of [toBuyer, toSeller]) await expect.poll(() => newsOf(socket)).toEqual(news);
    expect(newsOf(toCreator)).toEqual([]);
  });

  test('is made once for its key, and only for units that are left', async () => {
    const { buyer, order } = await sale();
    const input = claimInput(order, 2);
    const [one, other] = await Promise.all([1, 2].map(() => buyer.call(api.openClaim, input)));
    expect(other).toEqual(one);

    const [line] = input.body.items;
    for (const [refused, code] of [
      [{ ...input, body: { ...input.body, note: 'More' } }, 'idempotency_key_reused'],
      [claimInput(order, 2), 'no_units_left'],
      [
        claimInput(order, 1, {
          items: [
            { ...line, qty: 1 },
            { ...line, qty: 1 },
          ],
        }),
        'no_units_left',
      ],
      [claimInput(order, 1, { items: [{ ...line, option: 'XL' }] }), 'not_in_order'],
    ]) {
      expect(await buyer.refusal(api.openClaim, refused)).toMatchObject({ code });
    }
    await buyer.call(api.withdrawClaim, at(one));
    expect(await claim(buyer, order, 3)).toMatchObject({ amountKrw: 59_970 });
  });

  test('names one option of a product that was bought in two', async () => {
    const { buyer, seller } = await setScene(shop);
    const shirt = await listProduct(seller, { options: ['M', 'L'] });
    const lines = ['M', 'L'].map((option) => lineOf(shirt, { option }));
    const [order] = await pay(buyer, await placeOrder(buyer, lines));
    await ship(seller, order);
    await approve(seller, await claim(buyer, order, 1, { items: [lines[1]] }));
    expect((await readOrder(buyer, order)).items).toMatchObject([
      { option: 'M', refundedQty: 0 },
      { option: 'L', refundedQty: 1 },
    ]);
  });

  test('can be made until 7 days after delivery, and holds the money while undecided', async () => {
    const { buyer, seller, creator, order } = await sale();
    const payable = async () => (await creator.call(api.getStudio)).payableKrw;
    expect((await readOrder(buyer, order)).claimableUntil).toBe(inMs(WEEK_MS));
    await shop.pass(WEEK_MS - 1);
    const last = await claim(buyer, order);
    await shop.pass(1);
    expect(await buyer.refusal(api.openClaim, claimInput(order))).toMatchObject({
      status: 409,
      code: 'window_closed',
    });
    expect(await payable()).toBe(0);
    await approve(seller, last);
    await shop.sweep();
    expect(await payable()).toBe(1999);
  });

  test('stops automatic delivery, goes to the operator unanswered, and ends with their word', async () => {
    const { buyer, seller, creator, order } = await sale('shipped');
    const lost = await claim(buyer, order, 3, { reason: 'not_received' });
    expect(
      (await (await createOperator(shop)).refusal(api.rejectClaim, at(lost, { note: 'Too soon' })))
        .status,
    ).toBe(409);
    await shop.pass(2 * WEEK_MS);
    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'shipped',
      deliversAt: null,
      claims: [{ status: 'disputed', sellerNote: null, answerBy: null }],
    });
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 2998, settledKrw: 0 });

    await decline(seller, lost, 'It was signed for');
    await asOperator(api.rejectClaim, at(lost, { note: 'The carrier has a signature' }));
    await shop.sweep();
    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'delivered',
      refundedKrw: 0,
      claims: [{ status: 'rejected', operatorNote: 'The carrier has a signature' }],
    });
    for (const [member, endpoint, input] of [
      [buyer, api.openClaim, claimInput(order)],
      [buyer, api.withdrawClaim, at(lost)],
      [seller, api.approveClaim, at(lost)],
    ]) {
      expect(await member.refusal(endpoint, input)).toMatchObject({ status: 409 });
    }
  });

  test('that is declined shows the operator both sides, and their refund is logged', async () => {
    const { buyer, seller, creator, product, order } = await sale('shipped');
    const photo = await buyer.upload(PHOTO);
    const faulty = await claim(buyer, order, 3, {
      reason: 'wrong_or_faulty',
      note: 'Cracked',
      photoIds: [photo.id],
    });
    await decline(seller, faulty);
    expect(await decline(seller, faulty)).toMatchObject({ status: 'disputed' });

    const operator = await createOperator(shop);
    const query = { state: 'disputed', q: order.number };
    const [{ claims }] = (await operator.call(api.reviewOrders, { query })).items;
    expect(claims).toMatchObject([{ note: 'Cracked', sellerNote: 'It was worn' }]);
    expect((await fetch(shop.url + claims[0].photoUrls[0])).status).toBe(200);

    await operator.call(api.upholdClaim, at(faulty, { note: 'The photo shows it' }));
    await shop.pass(1);
    expect(await movesOf(buyer, order)).toEqual(['place', 'pay', 'ship', 'refund']);
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 0, settledKrw: 0 });
    expect(await stockOf(seller, product)).toBe(97);
    const [logged] = (await operator.call(api.listOperatorActions)).items;
    expect(logged).toMatchObject({ action: 'uphold_claim', targetId: order.number });
  });

  test('keeps its photos from everyone else, and takes none that is shown elsewhere', async () => {
    const { buyer, seller, creator, order } = await sale();
    const [photo, avatar, others] = await Promise.all(
      [buyer, buyer, seller].map((member) => member.upload(PHOTO)),
    );
    await buyer.call(api.setAvatar, { body: { imageId: avatar.id } });
    for (const { id } of [avatar, others]) {
      const input = claimInput(order, 1, { photoIds: [id] });
      expect(await buyer.refusal(api.openClaim, input)).toMatchObject({ status: 400 });
    }

    const made = await claim(buyer, order, 1, { photoIds: [photo.id] });
    await shop.pass(2 * DAY_MS);
    const [url] = (await seller.call(api.getClaim, at(made))).photoUrls;
    const shown = await fetch(shop.url + url);
    expect([shown.status, shown.headers.get('Cache-Control')]).toEqual([200, 'private, no-cache']);
    expect((await fetch(shop.url + photo.url)).status).toBe(404);
    expect(await creator.refusal(api.getClaim, at(made))).toMatchObject({ status: 404 });
    expect(await buyer.refusal(api.setAvatar, { body: { imageId: photo.id } })).toMatchObject({
      status: 400,
    });
    await shop.pass(DAY_MS);
    expect((await fetch(shop.url + url)).status).toBe(404);
  });

  test("is sent back to the seller's business address, if there is one", async () => {
    const { buyer, seller, order } = await sale();
    expect(await buyer.call(api.getReturnAddress, at(order))).toEqual({ returnTo: null });
    const returnTo = { name: '보고상회', address: '서울 중구 세종대로 110', phone: '+8221234567' };
    const business = { ...returnTo, representative: '김보고', registrationNo: '124-81-00998' };
    await seller.call(api.setUpSeller, { body: { shopName: 'Shop', business } });
    expect(await buyer.call(api.getReturnAddress, at(order))).toEqual({ returnTo });
  });
});

describe("an operator's refund", () => {
  test('is made at any time, once for its key, and never of a unit twice', async () => {
    const { creator, order } = await sale();
    await shop.pass(90 * DAY_MS);
    const operator = await createOperator(shop);
    const input = refundInput(order, 2);
    await operator.call(api.refundOrder, input);
    expect(await operator.call(api.refundOrder, input)).toMatchObject({ refundedKrw: 39_980 });
    expect(await operator.refusal(api.refundOrder, refundInput(order, 2))).toMatchObject({
      status: 409,
      code: 'no_units_left',
    });
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 0, settledKrw: 999 });
  });

  test('is refused if the order is not as they saw it, and is logged once however often it is sent', async () => {
    const { seller, order } = await sale('paid');
    const operator = await createOperator(shop);
    const seeing = (status, refundedKrw) => {
      const input = refundInput(order);
      return { ...input, body: { ...input.body, status, refundedKrw } };
    };
    const first = seeing('paid', 0);
    await operator.call(api.refundOrder, first);
    await operator.call(api.refundOrder, first);
    const changed = { status: 409, code: 'order_changed' };
    expect(await operator.refusal(api.refundOrder, seeing('paid', 0))).toMatchObject(changed);
    await ship(seller, order);
    expect(await operator.refusal(api.refundOrder, seeing('paid', 19_990))).toMatchObject(changed);
    const { items: log } = await operator.call(api.listOperatorActions);
    expect(log.filter(({ targetName }) => targetName === order.number)).toHaveLength(1);
  });

  test('counts first against what is claimed', async () => {
    const { buyer, seller, order } = await sale();
    const two = await claim(buyer, order, 2);
    expect((await asOperator(api.refundOrder, refundInput(order))).claims).toMatchObject([
      { status: 'open', amountKrw: 39_980, dueKrw: 19_990 },
    ]);
    await approve(seller, two);
    const last = await claim(buyer, order);
    await asOperator(api.refundOrder, refundInput(order));
    expect(await approve(seller, last)).toMatchObject({ status: 'refunded' });
    expect((await readOrder(buyer, order)).refunds.map(({ amountKrw }) => amountKrw)).toEqual([
      19_990, 19_990, 19_990,
    ]);
  });

  test('before shipping leaves the rest to ship, and of all the rest is a cancel', async () => {
    const { buyer, seller, product, order } = await sale('paid');
    await asOperator(api.refundOrder, refundInput(order));
    expect((await seller.call(api.getWorkload)).units).toMatchObject([{ qty: 2 }]);
    await asOperator(api.refundOrder, refundInput(order, 2));
    await shop.sweep();
    expect(await movesOf(buyer, order)).toEqual(['place', 'pay', 'operator_cancel', 'refund']);
    expect(await stockOf(seller, product)).toBe(100);
  });

  test('needs an order that was paid for', async () => {
    const { buyer, product } = await setScene(shop);
    const [unpaid] = (await placeOrder(buyer, product)).orders;
    expect(
      (await (await createOperator(shop)).refusal(api.refundOrder, refundInput(unpaid))).status,
    ).toBe(409);
  });
});

test('the operator finds an order by its number, buyer or seller', async () => {
  const [buyer, seller] = [await shop.member('+821055512345'), await shop.seller('100% 별난 상점')];
  await buyer.call(api.updateMe, { body: { handle: 'rare_buyer' } });
  const order = await buy(buyer, await listProduct(seller));
  const operator = await createOperator(shop);
  const found = async (query) =>
    (await operator.call(api.reviewOrders, { query })).items.map(({ id }) => id);
  for (const q of [`#${order.number} `, '@Rare_Buyer', '010-5551-2345', '% 별난상점']) {
    expect(await found({ q }), q).toEqual([order.id]);
  }
  expect(await found({ q: order.number, state: 'shipped' })).toEqual([]);
});

test('Delete account waits for a claim and for the window, then erases its words and photos', async () => {
  const { buyer, seller, order } = await sale();
  const photo = await buyer.upload(PHOTO);
  const made = await claim(buyer, order, 1, { note: 'private note', photoIds: [photo.id] });
  await decline(seller, made, 'private answer');
  const leave = (member) => member.send(api.deleteAccount, { query: { forfeitEarnings: true } });
  expect((await leave(buyer)).status).toBe(409);

  await asOperator(api.upholdClaim, at(made, { note: 'private verdict' }));
  await shop.sweep();
  const [url] = (await seller.call(api.getClaim, at(made))).photoUrls;
  expect((await leave(buyer)).status).toBe(204);
  expect((await fetch(shop.url + url)).status).toBe(404);
  expect(await columnsHolding(shop, ['private '])).toEqual([]);

  expect((await leave(seller)).status).toBe(409);
  await shop.pass(limits.claim.windowMs);
  expect((await leave(seller)).status).toBe(204);
});
