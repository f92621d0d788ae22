import { randomUUID } from 'node:crypto';

import { api, DAY_MS, HOUR_MS, limits } from '@bogosa/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  ADDRESS,
  buy,
  lineOf,
  listProduct,
  openShop,
  orderInput,
  pay,
  placeOrder,
  publishVideo,
  setScene,
  stockOf,
  tap,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { earningsOf, PAST_EXPIRY_MS, readOrder } from './helpers';

const shop = await openShop();
shop.clock.hold();
const seller = await shop.seller('Dewy Lab');
const otherSeller = await shop.seller('Ongi Table');
afterEach(async () => expect(await runAudit(shop.context.db)).toEqual([]));
afterAll(() => shop.close());

describe('placing an order', () => {
  test('makes one order for each seller, and one payment pays them all', async () => {
    const buyer = await shop.shopper();
    const cream = await listProduct(seller, { priceKrw: 10_000 });
    const mug = await listProduct(otherSeller, { priceKrw: 7000 });
    const toner = await listProduct(seller, { priceKrw: 500 });

    const checkout = await placeOrder(buyer, [
      lineOf(cream, { qty: 2 }),
      lineOf(mug),
      lineOf(toner),
    ]);
    expect(checkout).toMatchObject({
      totalKrw: 27_500,
      orders: [
        { shopName: 'Dewy Lab', totalKrw: 20_500, status: 'pending_payment', address: ADDRESS },
        { shopName: 'Ongi Table', totalKrw: 7000, status: 'pending_payment' },
      ],
    });
    expect(Date.parse(checkout.expiresAt) - shop.clock.now().getTime()).toBe(30 * 60_000);
    expect(await buyer.call(api.getCheckout, { params: { id: checkout.checkoutId } })).toEqual(
      checkout,
    );
    expect(await stockOf(buyer, cream)).toBe(98);

    const paid = await pay(buyer, checkout);
    expect(paid.map((order) => order.status)).toEqual(['paid', 'paid']);
    expect(new Set(paid.map((order) => order.paymentRef)).size).toBe(1);
  });

  test('a changed price is refused with the new one, and nothing is held', async () => {
    const buyer = await shop.shopper();
    const [steady, dearer] = [await listProduct(seller), await listProduct(seller)];
    await seller.call(api.updateProduct, { params: dearer, body: { priceKrw: 21_000 } });

    expect(
      await buyer.refusal(api.placeOrder, orderInput([lineOf(steady), lineOf(dearer)])),
    ).toMatchObject({
      status: 409,
      code: 'price_changed',
      productId: dearer.id,
      priceKrw: 21_000,
      message: expect.stringContaining('₩21,000'),
    });
    expect(await stockOf(buyer, steady)).toBe(100);
    expect((await buyer.call(api.listOrders)).items).toEqual([]);
  });

  test('options share their stock, and one short line holds nothing', async () => {
    const buyer = await shop.shopper();
    const plenty = await listProduct(seller);
    const scarce = await listProduct(otherSeller, { stock: 3, options: ['S', 'M'] });
    const lines = (qty: number) => [
      lineOf(plenty),
      lineOf(scarce, { option: 'S', qty: 2 }),
      lineOf(scarce, { option: 'M', qty }),
    ];

    expect(await buyer.refusal(api.placeOrder, orderInput(lines(2)))).toMatchObject({
      status: 409,
      code: 'out_of_stock',
      productId: scarce.id,
      stock: 3,
    });
    expect(await stockOf(buyer, plenty)).toBe(100);
    await placeOrder(buyer, lines(1));
    expect(await buyer.call(api.getProduct, { params: scarce })).toMatchObject({
      stock: 0,
      status: 'soldout',
    });
  });

  test('bad lines and addresses are refused by name', async () => {
    const buyer = await shop.shopper();
    const plain = await listProduct(seller);
    const sized = await listProduct(seller, { options: ['작은 것'] });
    const withdrawn = await listProduct(seller);
    await seller.call(api.deleteProduct, { params: withdrawn });

    for (const [items, status, code] of [
      [[lineOf(sized)], 400, 'invalid_option'],
      [[lineOf(sized, { option: 'XL' })], 400, 'invalid_option'],
      [[lineOf(plain, { option: 'XL' })], 400, 'invalid_option'],
      [[lineOf(withdrawn)], 409, 'product_withdrawn'],
      [[lineOf({ id: randomUUID(), priceKrw: 1 })], 404, 'not_found'],
      [[lineOf(plain, { qty: 0 })], 400, 'invalid_input'],
      [[lineOf(plain, { qty: 100 })], 400, 'invalid_input'],
      [[], 400, 'invalid_input'],
      [Array(51).fill(lineOf(plain)), 400, 'invalid_input'],
    ] as const) {
      expect(await buyer.refusal(api.placeOrder, orderInput([...items]))).toMatchObject({
        status,
        code,
      });
    }
    const { body, idempotencyKey } = orderInput([
      lineOf(sized, { option: '작은 것'.normalize('NFD') }),
    ]);
    expect(await buyer.refusal(api.placeOrder, { body })).toMatchObject({
      code: 'invalid_idempotency_key',
    });
    const to = (typed: object) => ({
      idempotencyKey,
      body: { ...body, address: { ...ADDRESS, ...typed } },
    });
    expect(await buyer.refusal(api.placeOrder, to({ postcode: '123' }))).toMatchObject({
      field: 'address.postcode',
    });

    const { orders } = await buyer.call(
      api.placeOrder,
      to({ phone: '010 1234 5678', postcode: '045 24' }),
    );
    expect(orders).toMatchObject([{ address: ADDRESS, items: [{ option: '작은 것' }] }]);
  });

  test('fifty lines at the highest price add up beyond 32 bits', async () => {
    const buyer = await shop.shopper();
    const options = Array.from({ length: 25 }, (_, place) => `No. ${place}`);
    const details = { priceKrw: limits.product.maxPriceKrw, stock: 25 * 99, options };
    const products = [await listProduct(seller, details), await listProduct(seller, details)];
    const lines = products.flatMap((product) =>
      options.map((option) => lineOf(product, { option, qty: 99 })),
    );

    const [order] = await pay(buyer, await placeOrder(buyer, lines));
    expect(order).toMatchObject({ status: 'paid', totalKrw: 495_000_000_000 });
    expect(order?.items.map((line) => line.option)).toEqual([...options, ...options]);
  });

  test('a key gives the same checkout, whenever it is repeated, and only for the same request', async () => {
    const [buyer, other] = [await shop.shopper(), await shop.shopper()];
    const product = await listProduct(seller, { stock: 2 });
    const input = orderInput([lineOf(product)]);

    const answers = await Promise.all([1, 2, 3, 4].map(() => buyer.call(api.placeOrder, input)));
    const [checkout] = answers;
    expect(answers).toEqual(Array(4).fill(checkout));
    expect((await other.call(api.placeOrder, input)).checkoutId).not.toBe(checkout?.checkoutId);

    const respelled = {
      fromCart: false,
      address: { ...ADDRESS, phone: '01012345678' },
      items: input.body.items,
    };
    expect(await buyer.call(api.placeOrder, { ...input, body: respelled })).toEqual(checkout);
    expect(
      await buyer.refusal(api.placeOrder, {
        ...input,
        body: orderInput([lineOf(product, { qty: 2 })]).body,
      }),
    ).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
    expect(await stockOf(buyer, product)).toBe(0);
  });

  test('five checkouts may wait for payment, and are there to resume', async () => {
    const buyer = await shop.shopper();
    const product = await listProduct(seller);
    expect(await buyer.call(api.getCheckoutDetails)).toEqual({ address: null, pending: [] });
    const inputs = Array.from({ length: 8 }, () => orderInput([lineOf(product)]));

    const replies = await Promise.all(inputs.map((input) => buyer.send(api.placeOrder, input)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      201, 201, 201, 201, 201, 409, 409, 409,
    ]);
    expect(
      (await buyer.send(api.placeOrder, inputs[replies.findIndex((reply) => reply.ok)])).status,
    ).toBe(201);
    const { address, pending } = await buyer.call(api.getCheckoutDetails);
    expect(address).toEqual(ADDRESS);
    expect(pending).toHaveLength(5);

    for (const checkout of pending.slice(0, 1)) await pay(buyer, checkout);
    await placeOrder(buyer, product);
    await shop.pass(PAST_EXPIRY_MS);
    expect((await buyer.call(api.getCheckoutDetails)).pending).toEqual([]);
  });

  test('an order keeps its own copy of a product that is then edited and withdrawn', async () => {
    const buyer = await shop.shopper();
    const product = await listProduct(seller, { title: 'First name', priceKrw: 3000 });
    const checkout = await placeOrder(buyer, product);

    const stale = { params: { id: product.id }, body: { stock: 50, stockSeen: 100 } };
    expect(await seller.refusal(api.updateProduct, stale)).toMatchObject({
      status: 409,
      stock: 99,
    });
    await seller.call(api.updateProduct, {
      params: product,
      body: { title: 'New name', priceKrw: 9000 },
    });
    await seller.call(api.deleteProduct, { params: product });

    expect(await pay(buyer, checkout)).toMatchObject([
      { status: 'paid', items: [{ title: 'First name', unitPriceKrw: 3000 }] },
    ]);
  });
});

describe('attribution', () => {
  test('each line goes to the last video in which its own chip was tapped, and is then frozen', async () => {
    const { buyer, seller, creator: first, product, video: firstVideo } = await setScene(shop);
    const untapped = await listProduct(seller);
    const last = await shop.creator();
    const lastVideo = await publishVideo(shop, last, { productIds: [product.id, untapped.id] });
    await tap(buyer, firstVideo.id, product.id, HOUR_MS);
    await tap(buyer, lastVideo.id, product.id);

    const checkout = await placeOrder(buyer, [lineOf(untapped), lineOf(product, { qty: 3 })]);
    shop.clock.advance(1000);
    await tap(buyer, firstVideo.id, product.id);
    const [order = { id: '' }] = await pay(buyer, checkout);

    expect(await readOrder(seller, order)).toMatchObject({
      attributedVideoId: lastVideo.id,
      items: [{ attributedVideoId: null }, { attributedVideoId: lastVideo.id }],
      proceeds: { grossKrw: 79_960, commissionKrw: 2998, netKrw: 76_962 },
    });
    expect((await readOrder(buyer, order)).proceeds).toBeUndefined();
    expect(await earningsOf(last)).toEqual({ pendingKrw: 2998, settledKrw: 0 });
    expect(await earningsOf(first)).toEqual({ pendingKrw: 0, settledKrw: 0 });
  });

  test('a tap counts for 24 hours', async () => {
    const { buyer, product, video } = await setScene(shop);
    await tap(buyer, video.id, product.id);

    shop.clock.advance(DAY_MS);
    expect((await buy(buyer, product)).attributedVideoId).toBe(video.id);
    shop.clock.advance(1);
    expect((await buy(buyer, product)).attributedVideoId).toBeNull();
  });

  test('when the buyer made the last-tapped video, nobody earns', async () => {
    const { seller, creator, product, video } = await setScene(shop);
    const other = await shop.creator();
    const otherVideo = await publishVideo(shop, other, { productIds: [product.id] });
    await tap(creator, otherVideo.id, product.id, HOUR_MS);
    await tap(creator, video.id, product.id);

    const order = await buy(creator, product);
    expect((await readOrder(seller, order)).proceeds).toMatchObject({
      commissionKrw: 0,
      netKrw: 19_990,
    });
    for (const member of [creator, other]) expect((await earningsOf(member)).pendingKrw).toBe(0);
  });

  test('a seller earns on a video of their own product', async () => {
    const maker = await shop.creator();
    await maker.call(api.setUpSeller, { body: { shopName: 'Maker' } });
    const product = await listProduct(maker, { priceKrw: 10_000 });
    const video = await publishVideo(shop, maker, { productIds: [product.id] });
    const buyer = await shop.shopper();
    await tap(buyer, video.id, product.id);
    await buy(buyer, product);
    expect((await earningsOf(maker)).pendingKrw).toBe(500);
  });

  test("each paid line teaches the buyer's weights, and an unpaid one does not", async () => {
    const buyer = await shop.shopper();
    const product = await listProduct(seller, { preferenceItemIds: [9], options: ['S', 'M'] });
    const weight = async () =>
      (await buyer.call(api.getPreferences)).items.find(({ itemId }) => itemId === 9)?.weight;
    const checkout = await placeOrder(
      buyer,
      ['S', 'M'].map((option) => lineOf(product, { option, qty: 4 })),
    );
    expect(await weight()).toBeUndefined();
    await pay(buyer, checkout);
    await pay(buyer, checkout);
    expect(await weight()).toBe(0.1);
  });
});

describe('the cart', () => {
  test('is the same on every device, reserves nothing, and shows what has changed', async () => {
    const buyer = await shop.shopper();
    const otherDevice = await buyer.connect();
    const product = await listProduct(seller, { stock: 5 });

    await buyer.call(api.putCartItem, { body: lineOf(product, { qty: 2 }) });
    await buyer.call(api.putCartItem, { body: lineOf(product, { qty: 3 }) });
    await expect.poll(() => otherDevice.received('cart:update')).toHaveLength(2);
    await seller.call(api.updateProduct, { params: product, body: { priceKrw: 100 } });
    await seller.call(api.deleteProduct, { params: product });

    const { items } = await buyer.call(api.getCart);
    expect(items).toMatchObject([
      {
        qty: 3,
        unitPriceKrw: 19_990,
        product: { priceKrw: 100, stock: 5, status: 'hidden', shopName: 'Dewy Lab' },
      },
    ]);
    const params = { id: items[0]?.id ?? '' };
    await seller.call(api.removeCartItem, { params });
    expect((await buyer.call(api.getCart)).items).toHaveLength(1);
    expect((await buyer.call(api.removeCartItem, { params })).items).toEqual([]);
  });

  test('lines leave it only when paid, and Buy now leaves it alone', async () => {
    const buyer = await shop.shopper();
    const [plain, sized] = [
      await listProduct(seller),
      await listProduct(otherSeller, { options: ['S', 'M'] }),
    ];
    const bought = [lineOf(plain), lineOf(sized, { option: 'S' })];
    for (const body of [...bought, lineOf(sized, { option: 'M' })])
      await buyer.call(api.putCartItem, { body });
    const options = async () => (await buyer.call(api.getCart)).items.map((item) => item.option);

    await buy(buyer, plain);
    await pay(buyer, await buyer.call(api.placeOrder, orderInput(bought, true)), 'failure');
    const checkout = await buyer.call(api.placeOrder, orderInput(bought, true));
    expect(await options()).toEqual([null, 'S', 'M']);
    await pay(buyer, checkout);
    expect(await options()).toEqual(['M']);
  });

  test('holds as many lines as one checkout can', async () => {
    const buyer = await shop.shopper();
    const options = Array.from({ length: 25 }, (_, place) => `No. ${place}`);
    const products = [
      await listProduct(seller, { options }),
      await listProduct(seller, { options }),
    ];
    const lines = products.flatMap((product) =>
      options.map((option) => lineOf(product, { option })),
    );
    for (const body of [...lines, ...lines.slice(0, 1)])
      await buyer.call(api.putCartItem, { body });

    const body = lineOf(await listProduct(seller));
    expect(await buyer.refusal(api.putCartItem, { body })).toMatchObject({
      status: 409,
      code: 'cart_full',
    });
    expect((await buyer.call(api.getCart)).items).toHaveLength(50);
  });
});
