import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { api, type Checkout, limits, type Order, type PaymentOutcome } from '@bogosa/contract';

import { paths } from '../server/src/platform/paths';
import { lineOf, orderInput, SHIPMENT } from '../server/testing';
import { Refused } from './caller';
import type { Dice } from './dice';
import type { World } from './world';

const CLIP = path.join(paths.demoMedia, 'videos', 'daily-look.mp4');
const FAIR_REFUSALS = ['out_of_stock', 'too_many_pending'];

function note({ acknowledged }: World, ...orders: Order[]): void {
  for (const { id, status } of orders) acknowledged.statuses.push({ orderId: id, status });
}

async function tapAndOrder(
  world: World,
  buyerId: string,
  dice: Dice,
): Promise<Checkout | undefined> {
  const call = world.as(buyerId);
  const stalls = Array.from({ length: 1 + dice.below(3) }, () => dice.pick(world.town.stalls));
  const events = stalls.map(({ videoId, product }) => ({
    id: randomUUID(),
    type: 'product_click',
    videoId,
    productId: product.id,
  }));
  await call(api.sendEvents, { body: { events } });
  world.acknowledged.taps += events.length;

  const lines = stalls.map(({ product }) =>
    lineOf(product, { qty: 1 + dice.below(3), option: product.options[dice.below(2)] }),
  );
  try {
    const checkout = await call(api.placeOrder, orderInput(lines));
    world.acknowledged.checkouts.push(checkout);
    return checkout;
  } catch (error) {
    if (error instanceof Refused && FAIR_REFUSALS.includes(error.code)) return undefined;
    throw error;
  }
}

/** Gives the orders as the confirm left them, or none if the buyer closed the app before it. */
async function pay(
  world: World,
  buyerId: string,
  checkout: Checkout,
  outcome: PaymentOutcome,
  dice: Dice,
): Promise<Order[]> {
  const call = world.as(buyerId);
  const notice = world.provider.pay(checkout, outcome);
  if (outcome === 'success') {
    world.acknowledged.purchases += 1;
    world.callbacks.push(call(api.receivePaymentCallback, world.provider.callbackFor(notice)));
  }
  if (outcome === 'success' && dice.chance(0.1)) return [];
  const input = { params: { id: notice.checkoutId }, body: { paymentRef: notice.paymentRef } };
  const { orders } = await call(api.confirmPayment, input);
  note(world, ...orders);
  return orders;
}

async function followUp(world: World, { id, buyerId, sellerId }: Order, dice: Dice): Promise<void> {
  const params = { id };
  const fate = dice.pick(['waits', 'cancelled', 'shipped', 'received']);
  if (fate === 'waits') return;
  if (fate === 'cancelled')
    return note(world, await world.as(buyerId)(api.cancelOrder, { params }));
  note(world, await world.as(sellerId)(api.shipOrder, { params, body: SHIPMENT }));
  if (fate === 'received') note(world, await world.as(buyerId)(api.receiveOrder, { params }));
}

/** One buyer's trading. Some payments fail, and some time out and are then made too late. */
export async function shopUntil(
  world: World,
  buyerId: string,
  dice: Dice,
  isOver: () => boolean,
): Promise<void> {
  let abandoned: Checkout | undefined;
  while (!isOver()) {
    if (abandoned && new Date(abandoned.expiresAt) < world.clock.now()) {
      await pay(world, buyerId, abandoned, 'success', dice);
      abandoned = undefined;
    }
    const checkout = await tapAndOrder(world, buyerId, dice);
    if (!checkout) continue;

    // One abandoned checkout at a time, or the limit on pending ones would end the trade.
    const mishaps: PaymentOutcome[] = abandoned ? ['failure'] : ['failure', 'timeout'];
    const outcome = dice.chance(0.92) ? 'success' : dice.pick(mishaps);
    if (outcome === 'timeout') abandoned = checkout;
    for (const order of await pay(world, buyerId, checkout, outcome, dice)) {
      if (order.status === 'paid') await followUp(world, order, dice);
    }
  }
}

/** Resolves once the video is accepted, while its render has yet to be done. */
export async function publish(world: World, creatorId: string): Promise<void> {
  const call = world.as(creatorId);
  const upload = new FormData();
  upload.set('file', await openAsBlob(CLIP), path.basename(CLIP));
  const clip = await call(api.uploadMedia, { body: upload });
  const edit = { clips: [{ mediaId: clip.id, startMs: 0, endMs: limits.video.minMs }] };
  const { id } = await call(api.createVideo, {
    idempotencyKey: randomUUID(),
    body: { caption: 'Made under fire', visibility: 'public', productIds: [], edit },
  });
  world.acknowledged.videos.push({ id, creatorId });
}
