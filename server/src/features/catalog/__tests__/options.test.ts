import { randomUUID } from 'node:crypto';

import { api, limits, MINUTE_MS } from '@bogosa/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  buy,
  lineOf,
  listProduct,
  listSizes,
  openShop,
  orderInput,
  pay,
  placeOrder,
  publishVideo,
  stockOf,
  tap,
} from '../../../../testing';
import { runAudit } from '../../audit';

const shop = await openShop();
afterAll(() => shop.close());
afterEach(async () => expect(await runAudit(shop.context.db)).toEqual([]));
const [seller, buyer] = [await shop.seller(), await shop.shopper()];

const read = ({ id }, member = seller) => member.call(api.getProduct, { params: { id } });
const edit = ({ id }, body) => seller.call(api.updateProduct, { params: { id }, body });
const refusedEdit = ({ id }, body) => seller.refusal(api.updateProduct, { params: { id }, body });
const stocks = async (product) => (await read(product)).variants.map(({ stock }) => stock);
const cancel = ({ id }) => buyer.call(api.cancelOrder, { params: { id } });
const knit = () => listSizes(seller, { S: [39_000, 1], M: [39_000, 3], L: [42_000, 5] });

test('the parts of the options keep their labels until they are changed', async () => {
  const product = await listProduct(seller, {
    options: ['블랙 / M'],
    optionLabels: ['색상', '사이즈'],
  });
  await edit(product, { title: '니트' });
  expect((await read(product, buyer)).optionLabels).toEqual(['색상', '사이즈']);
  expect((await edit(product, { optionLabels: ['색상', ''] })).optionLabels).toEqual(['색상', '']);
  const { optionLabel: longest, optionLabels: most } = limits.product;
  for (const optionLabels of [['가'.repeat(longest + 1)], Array(most + 1).fill('가')])
    expect((await refusedEdit(product, { optionLabels })).status).toBe(400);
});

describe('options with their own price and stock', () => {
  test('the product has their sum, and the lowest price on sale', async () => {
    const product = await listSizes(seller, { S: [30_000, 1], L: [42_000, 1] });
    expect(product).toMatchObject({
      options: ['S', 'L'],
      stock: 2,
      priceKrw: 30_000,
      hasPriceRange: true,
    });
    await buy(buyer, product, { option: 'S' });
    expect(await read(product)).toMatchObject({
      status: 'active',
      priceKrw: 42_000,
      hasPriceRange: false,
    });
    await buy(buyer, product, { option: 'L' });
    expect(await read(product)).toMatchObject({ status: 'soldout', priceKrw: 30_000, stock: 0 });
  });

  test('a line is priced, earned on and returned by its option', async () => {
    const [product, creator] = [await knit(), await shop.creator()];
    const video = await publishVideo(shop, creator, { productIds: [product.id] });
    await tap(buyer, video.id, product.id);
    const order = await buy(buyer, product, { option: 'L', qty: 2 });
    expect(order.items).toMatchObject([{ option: 'L', unitPriceKrw: 42_000 }]);
    expect((await creator.call(api.listEarnings)).items).toMatchObject([{ amountKrw: 4200 }]);
    expect(await stocks(product)).toEqual([1, 3, 3]);
    await cancel(order);
    expect(await stocks(product)).toEqual([1, 3, 5]);
  });

  test.each([
    [
      { option: 'S', qty: 2, unitPriceKrw: 39_000 },
      { code: 'out_of_stock', stock: 1 },
    ],
    [
      { option: 'L', qty: 1, unitPriceKrw: 39_000 },
      { code: 'price_changed', priceKrw: 42_000 },
    ],
  ])('%j is refused by name, and nothing is held', async (line, expected) => {
    const product = await knit();
    const lines = [lineOf(product, { option: 'M' }), { productId: product.id, ...line }];
    expect(await buyer.refusal(api.placeOrder, orderInput(lines))).toMatchObject({
      ...expected,
      status: 409,
      option: line.option,
      message: expect.stringContaining(`(${line.option})`),
    });
    expect(await stocks(product)).toEqual([1, 3, 5]);
  });

  test("an edit keeps what it leaves out, and is refused only by its own option's sale", async () => {
    const product = await knit();
    await buy(buyer, product, { option: 'M' });
    const withM = (entry) => ({
      variants: [
        { option: 'L', stock: 9, stockSeen: 5 },
        { option: 'M', ...entry },
        { option: 'S' },
      ],
    });
    expect(await refusedEdit(product, withM({ stock: 7 }))).toMatchObject({ status: 400 });
    expect(await refusedEdit(product, withM({ stock: 7, stockSeen: 3 }))).toMatchObject({
      status: 409,
      option: 'M',
      stock: 2,
    });
    expect((await edit(product, withM({ priceKrw: 100 }))).variants).toEqual([
      { option: 'L', priceKrw: 42_000, stock: 9 },
      { option: 'M', priceKrw: 100, stock: 2 },
      { option: 'S', priceKrw: 39_000, stock: 1 },
    ]);
  });

  test.each([
    [400, { variants: [{ option: 'S' }, { option: ' S' }] }],
    [400, { variants: [{ option: 'XL', stock: 1 }] }],
    [400, { variants: [] }],
    [409, { variants: [{ option: 'S' }], optionsSeen: ['S', 'M'] }],
    [409, { priceKrw: 1 }],
    [409, { stock: 50, stockSeen: 9 }],
    [409, { options: ['S'] }],
  ])('%i refuses the edit %j, which changes nothing', async (status, body) => {
    const product = await knit();
    expect(await refusedEdit(product, { title: 'Changed', ...body })).toMatchObject({ status });
    expect(await read(product)).toEqual(product);
  });

  test('a client that knows no variants can still retitle one, and mark it sold out', async () => {
    const product = await knit();
    const { options, priceKrw } = product;
    expect(await edit(product, { title: 'New', options, priceKrw })).toEqual({
      ...product,
      title: 'New',
    });
    await edit(product, { stock: 0, stockSeen: 9 });
    expect(await stocks(product)).toEqual([0, 0, 0]);
  });
});

describe('changing the options', () => {
  test('renamed ones keep their stock and holds, even when two swap names', async () => {
    const product = await knit();
    const checkout = await placeOrder(buyer, product, { option: 'M', qty: 2 });
    await edit(product, {
      variants: [
        { option: 'L', renamedFrom: 'M' },
        { option: 'M', renamedFrom: 'L' },
      ],
    });
    expect((await read(product)).held).toMatchObject([{ option: 'L', units: 2 }]);
    expect(await pay(buyer, checkout, 'failure')).toMatchObject([{ items: [{ option: 'M' }] }]);
    expect(await stocks(product)).toEqual([3, 5]);
  });

  test('a removed one can still be paid for and cancelled, and stays in the cart to be seen', async () => {
    const product = await knit();
    await buyer.call(api.putCartItem, { body: lineOf(product, { option: 'M' }) });
    const checkout = await placeOrder(buyer, product, { option: 'M' });
    await edit(product, { variants: [{ option: 'S' }] });
    const [order] = await pay(buyer, checkout);
    expect(await read(product)).toMatchObject({ stock: 1, soldCount: 1 });
    await cancel(order);
    expect(await read(product)).toMatchObject({ stock: 1, soldCount: 0 });
    expect((await buyer.call(api.getCart)).items).toMatchObject([
      { option: 'M', product: { options: ['S'] } },
    ]);
  });

  test('they can stop sharing and share again, with a hold open', async () => {
    const product = await listProduct(seller, { options: ['S', 'M'], stock: 5 });
    const checkout = await placeOrder(buyer, product, { option: 'S' });
    await edit(product, { variants: [{ option: 'S', priceKrw: 900, stock: 2 }] });
    await pay(buyer, checkout, 'failure');
    expect(await stocks(product)).toEqual([2]);
    const sharing = { variants: [], options: ['S', 'M'], priceKrw: 800, stock: 4 };
    expect(await edit(product, { ...sharing, stockSeen: 2 })).toMatchObject(sharing);
  });
});

describe('holds and sales', () => {
  test('only paid units count as sold, and only the seller sees what is held', async () => {
    const product = await knit();
    const checkout = await placeOrder(buyer, product, { option: 'M', qty: 2 });
    expect(await read(product)).toMatchObject({ soldCount: 0, held: [{ option: 'M', units: 2 }] });
    expect((await read(product, buyer)).held).toBeUndefined();
    await pay(buyer, checkout);
    expect(await read(product)).toMatchObject({ soldCount: 2, held: [] });
  });

  test.each([5, 2])('of %i listed with 2 held, Mark sold out outlasts the hold', async (stock) => {
    const product = await listProduct(seller, { stock });
    await placeOrder(buyer, product, { qty: 2 });
    await edit(product, { stock: 0, stockSeen: stock - 2 });
    await shop.pass(limits.checkout.paymentMs + MINUTE_MS);
    expect(await read(product)).toMatchObject({ status: 'soldout', held: [] });

    await edit(product, { stock: 1, stockSeen: 0 });
    await buy(buyer, product, { outcome: 'failure' });
    expect(await stockOf(buyer, product)).toBe(1);
  });

  test('only the units that were paid for leave the cart', async () => {
    const [product, shopper] = [await knit(), await shop.shopper()];
    const line = (option, qty) => lineOf(product, { option, qty });
    for (const body of [line('S', 1), line('M', 1), line('L', 4)])
      await shopper.call(api.putCartItem, { body });
    await pay(
      shopper,
      await shopper.call(api.placeOrder, orderInput([line('S', 1), line('L', 1)], true)),
    );
    expect((await shopper.call(api.getCart)).items).toMatchObject([
      { option: 'M', qty: 1 },
      { option: 'L', qty: 3 },
    ]);
  });

  test('a listing sent again with changes updates the first, and relists no unit that was sold', async () => {
    const idempotencyKey = randomUUID();
    const body = await knit();
    const first = await seller.call(api.createProduct, { idempotencyKey, body });
    await buy(buyer, first, { option: 'M' });
    const changed = { ...body, title: 'Knit', variants: body.variants.slice(1) };
    const second = await seller.call(api.createProduct, { idempotencyKey, body: changed });
    expect(second).toMatchObject({ id: first.id, title: 'Knit', options: ['M', 'L'] });
    expect(await stocks(first)).toEqual([2, 5]);
  });
});
