import { api, DAY_MS } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import {
  approve,
  buy,
  claim,
  openShop,
  pay,
  placeOrder,
  sendEvents,
  setScene,
  ship,
} from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());

/** A 6 s video that tags a product of ₩10,000. */
async function open() {
  const scene = await setScene(shop, { priceKrw: 10_000, stock: 50 });
  const videoId = scene.video.id;
  const read = () => scene.creator.call(api.getTimeline, { params: { id: videoId } });
  return {
    ...scene,
    read,
    curve: async (figure) => (await read()).seconds.map((second) => second[figure]),
    watch: (member, ...watches) =>
      sendEvents(
        member,
        { type: 'view', videoId },
        ...watches.map((watch) => ({ type: 'watch', videoId, ...watch })),
      ),
    tapAt: (member, positionMs, viaLink?) =>
      sendEvents(member, {
        type: 'product_click',
        videoId,
        productId: scene.product.id,
        positionMs,
        viaLink,
      }),
  };
}

test('a video with no audience has a zero for each of its seconds', async () => {
  const { read } = await open();
  expect((await read()).seconds).toMatchObject(
    [0, 1, 2, 3, 4, 5].map((second) => ({ second, watching: 0, taps: 0, salesKrw: 0 })),
  );
});

test.each([
  ['from the start', [{ fromMs: 0, watchMs: 3000 }], [1, 1, 1, 0, 0, 0]],
  ['part of a second', [{ fromMs: 2500, watchMs: 1000 }], [0, 0, 1, 1, 0, 0]],
  ['round the loop', [{ fromMs: 4000, watchMs: 3000 }], [1, 0, 0, 0, 1, 1]],
  ['for many loops', [{ fromMs: 1000, watchMs: 60_000 }], [1, 1, 1, 1, 1, 1]],
  ['with no place given', [{ watchMs: 1500 }, { watchMs: 2000 }], [1, 1, 1, 1, 0, 0]],
  ['from far past the end', [{ fromMs: 1e15, watchMs: 1000 }], [1, 0, 0, 0, 0, 0]],
  [
    'twice over',
    [
      { fromMs: 1000, watchMs: 2000 },
      { fromMs: 0, watchMs: 4000 },
    ],
    [1, 1, 1, 1, 0, 0],
  ],
])('a view watched %s counts once in each second that it covered', async (_how, watches, seen) => {
  const { buyer, watch, curve } = await open();
  for (const each of watches) await watch(buyer, each);
  expect(await curve('watching')).toEqual(seen);
});

test("views add up, a new day's view counts again, and the creator is no audience", async () => {
  const { buyer, creator, watch, tapAt, curve } = await open();
  await watch(buyer, { fromMs: 0, watchMs: 2000 });
  await watch(await shop.shopper(), { fromMs: 0, watchMs: 4000 });
  await watch(creator, { fromMs: 0, watchMs: 6000 });
  await tapAt(creator, 1000);
  await shop.pass(DAY_MS);
  await watch(buyer, { fromMs: 0, watchMs: 1000 });
  expect(await curve('watching')).toEqual([3, 2, 1, 1, 0, 0]);
  expect(await curve('taps')).toEqual([0, 0, 0, 0, 0, 0]);
});

test("a sale belongs to its tap's second and source, whatever is tapped after the order", async () => {
  const { buyer, product, tapAt, read, curve } = await open();
  await tapAt(buyer, 0);
  await tapAt(buyer, 4200, true);
  const checkout = await placeOrder(buyer, product, { qty: 2 });
  await tapAt(buyer, 6000);
  await pay(buyer, checkout);
  await buy(buyer, product);
  await tapAt(buyer, undefined);
  await buy(buyer, product);

  expect(await curve('taps')).toEqual([1, 0, 0, 0, 1, 1]);
  expect(await curve('salesKrw')).toEqual([0, 0, 0, 0, 20_000, 10_000]);
  expect(await curve('earnedKrw')).toEqual([0, 0, 0, 0, 1000, 500]);
  expect(await read()).toMatchObject({
    total: { taps: 4, salesKrw: 40_000 },
    viaLink: { taps: 1, salesKrw: 20_000 },
  });
});

test('a cancelled sale leaves its second, and its tap stays', async () => {
  const { buyer, product, tapAt, read } = await open();
  await tapAt(buyer, 2000, true);
  await buyer.call(api.cancelOrder, { params: await buy(buyer, product), body: {} });
  const { seconds, viaLink } = await read();
  expect(seconds[2]).toMatchObject({ taps: 1, salesKrw: 0, earnedKrw: 0 });
  expect(viaLink).toEqual({ taps: 1, salesKrw: 0 });
});

test('returned units leave the second that sold them', async () => {
  const { buyer, seller, product, tapAt, read } = await open();
  await tapAt(buyer, 3000, true);
  const order = await ship(seller, await buy(buyer, product, { qty: 3 }));
  await approve(seller, await claim(buyer, order, 1), false);
  const { seconds, viaLink } = await read();
  expect(seconds[3]).toMatchObject({ taps: 1, salesKrw: 20_000, earnedKrw: 1000 });
  expect(viaLink.salesKrw).toBe(20_000);
});
