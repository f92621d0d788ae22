import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { listProduct, openShop } from '../../../../testing';
import { runAudit } from '../../audit';

const shop = await openShop();
afterAll(() => shop.close());
const [seller, shopper] = [await shop.seller('글로우랩'), await shop.shopper()];

describe('selling', () => {
  const edit = (product, body) => ({ params: { id: product.id }, body });

  test('a product shows its seller, and is sold out at stock 0', async () => {
    const { id } = await listProduct(seller, { stock: 0, options: ['S', ' S ', 'M'] });
    expect(await shopper.call(api.getProduct, { params: { id } })).toMatchObject({
      status: 'soldout',
      options: ['S', 'M'],
      seller: { id: seller.id, shopName: '글로우랩' },
    });
  });

  test.each([
    { priceKrw: 0 },
    { priceKrw: 100_000_001 },
    { priceKrw: 1.5 },
    { priceKrw: '1 2' },
    { stock: -1 },
    { title: '  ' },
    { title: '가'.repeat(81) },
    { preferenceItemIds: [35] },
    { imageIds: [randomUUID()] },
  ])('the edit %j is refused and changes nothing', async (body) => {
    const product = await listProduct(seller);
    const refusal = await seller.refusal(
      api.updateProduct,
      edit(product, { stockSeen: 100, ...body }),
    );
    expect(refusal).toMatchObject({ status: 400 });
    expect(await seller.call(api.getProduct, { params: { id: product.id } })).toEqual(product);
  });

  test('a request that is repeated under its key lists one product', async () => {
    const input = { idempotencyKey: randomUUID(), body: await listProduct(seller) };
    const made = await Promise.all([1, 2, 3].map(() => seller.call(api.createProduct, input)));
    expect(new Set(made.map(({ id }) => id)).size).toBe(1);
    expect(await runAudit(shop.context.db)).toEqual([]);
  });

  test('a stock edit must name the stock that the seller saw', async () => {
    const product = await listProduct(seller, { stock: 5 });
    expect(await seller.refusal(api.updateProduct, edit(product, { stock: 9 }))).toMatchObject({
      status: 400,
    });
    expect(
      await seller.refusal(api.updateProduct, edit(product, { stock: 9, stockSeen: 6 })),
    ).toMatchObject({
      status: 409,
      stock: 5,
    });
    expect(await seller.call(api.updateProduct, edit(product, { stock: 9, stockSeen: 5 }))).toEqual(
      {
        ...product,
        stock: 9,
      },
    );
  });

  test('a deleted product is gone for shoppers', async () => {
    const params = { id: (await listProduct(seller, { title: 'Withdrawn' })).id };
    await seller.call(api.deleteProduct, { params });
    expect(await shopper.refusal(api.getProduct, { params })).toMatchObject({ status: 404 });
    expect(
      (await seller.call(api.listProducts, { query: { q: 'withdrawn', sellerId: seller.id } }))
        .items,
    ).toEqual([]);
  });

  test('the list pages newest first', async () => {
    const other = await shop.seller();
    const ids = [];
    while (ids.length < 21) ids.unshift((await listProduct(other)).id);
    const first = await shopper.call(api.listProducts, { query: { sellerId: other.id } });
    const second = await shopper.call(api.listProducts, {
      query: { sellerId: other.id, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });
});
