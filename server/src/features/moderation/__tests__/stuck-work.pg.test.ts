import { rm, writeFile } from 'node:fs/promises';

import { api } from '@bogosa/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  createOperator,
  listProduct,
  openShop,
  placeOrder,
  type Shop,
  type TestOperator,
} from '../../../../testing';
import { type Fixtures, openFixtures } from '../../../../testing/clips';

let files: Fixtures;
let shop: Shop;
let operator: TestOperator;

beforeAll(async () => {
  files = await openFixtures();
  const outage = files.path('outage');
  await writeFile(
    files.path('provider.mjs'),
    `import { existsSync } from 'node:fs';
     export default {
       lookUp: async (id) => [{ paymentRef: id, status: 'success', amountKrw: 5000, at: new Date() }],
       async refund() { if (existsSync('${outage}')) throw new Error('The bank is closed'); },
       readCallback: async () => null,
     };`,
  );
  const ffmpeg = `#!/bin/sh\n[ -e '${outage}' ] && exit 1\nexec ffmpeg "$@"\n`;
  await writeFile(files.path('ffmpeg'), ffmpeg, { mode: 0o755 });
  const env = { PAYMENT_PROVIDER: files.path('provider.mjs'), FFMPEG_PATH: files.path('ffmpeg') };
  shop = await openShop({ env: { ...env, LOG_LEVEL: 'error' } });
  operator = await createOperator(shop);
});
afterAll(() => Promise.all([shop.close(), files.remove()]));

const beginOutage = () => writeFile(files.path('outage'), '');
const endOutage = () => rm(files.path('outage'));

it('lists a failed render, and publishes it on retry', async () => {
  const creator = await shop.creator('unlucky');
  const clip = await creator.upload(await files.clip('clip.mp4', { sound: null }));
  await beginOutage();
  const { id } = await creator.call(api.createVideo, {
    body: {
      caption: 'Hi',
      visibility: 'public',
      productIds: [],
      edit: { clips: [{ mediaId: clip.id }] },
    },
  });
  const failed = async () => (await operator.call(api.listFailedRenders)).items;
  await expect.poll(failed).toMatchObject([{ id, creatorHandle: 'unlucky' }]);

  await endOutage();
  await operator.call(api.retryRender, { params: { id } });
  expect(await failed()).toEqual([]);
  const status = async () => (await creator.call(api.getVideo, { params: { id } })).status;
  await expect.poll(status, { timeout: 90_000 }).toBe('published');
});

it('lists a refund that the provider fails, and retries it without the wait', async () => {
  const buyer = await shop.shopper();
  const product = await listProduct(await shop.seller(), { priceKrw: 5000 });
  const { checkoutId, orders } = await placeOrder(buyer, product);
  const order = { params: { id: orders[0]?.id ?? '' } };
  await buyer.call(api.confirmPayment, {
    params: { id: checkoutId },
    body: { paymentRef: checkoutId },
  });
  await beginOutage();
  shop.clock.hold();
  await buyer.call(api.cancelOrder, order);
  await shop.sweep();
  const { items } = await operator.call(api.listStuckRefunds);
  expect(items).toMatchObject([{ amountKrw: 5000, failures: 1, lastError: 'The bank is closed' }]);

  await endOutage();
  await shop.sweep();
  expect(await buyer.call(api.getOrder, order)).toMatchObject({ status: 'cancelled' });
  await operator.call(api.retryRefund, { params: { id: items[0]?.id ?? '' } });
  await shop.sweep();
  expect(await buyer.call(api.getOrder, order)).toMatchObject({ status: 'refunded' });
  expect((await operator.call(api.listStuckRefunds)).items).toEqual([]);
});
