import fs from 'node:fs';

import { api, MEGABYTE } from '@bogosa/contract';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';

import {
  buy,
  isPostgres,
  lineOf,
  listProduct,
  openShop,
  orderInput,
  type Shop,
  stockOf,
} from '../../../testing';
import { PHOTO } from '../../../testing/world';
import { runAudit } from '../../features/audit';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterEach(() => vi.restoreAllMocks());
afterAll(() => shop.close());

const leave = (megabytes: number) =>
  vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: megabytes, bsize: MEGABYTE } as never);
const FULL = { status: 503, code: 'disk_full', message: expect.stringContaining('disk is full') };

it.skipIf(isPostgres)('refuses writes and fails /health until there is room again', async () => {
  const [buyer, product] = [await shop.shopper(), await listProduct(await shop.seller())];
  const order = orderInput([lineOf(product)]);

  leave(10);
  expect(await buyer.refusal(api.placeOrder, order)).toMatchObject(FULL);
  expect(await buyer.refusal(api.updateMe, { body: { bio: 'Hi' } })).toMatchObject(FULL);
  expect(await shop.nobody.refusal(api.getHealth)).toMatchObject(FULL);
  expect(await stockOf(buyer, product)).toBe(product.stock);

  await shop.restart();
  expect(await buyer.refusal(api.placeOrder, order)).toMatchObject(FULL);

  leave(1000);
  await shop.nobody.call(api.getHealth);
  expect((await buy(buyer, product)).status).toBe('paid');
  expect(await runAudit(shop.context.db)).toEqual([]);
});

it("refuses an upload that would take the database's room, and goes on selling", async () => {
  const [seller, buyer] = [await shop.seller(), await shop.shopper()];
  const body = new FormData();
  body.set('file', new Blob([Buffer.alloc(8 * MEGABYTE)]), 'clip.mp4');

  leave(70);
  expect(await seller.refusal(api.uploadMedia, { body })).toMatchObject(FULL);
  expect((await seller.upload(PHOTO)).kind).toBe('image');
  expect((await buy(buyer, await listProduct(seller))).status).toBe('paid');
});
