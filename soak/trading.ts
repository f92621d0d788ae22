import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { api, type Checkout, pathOf } from '@bogosa/contract';

import { lineOf, orderInput, STAND_IN_BYTES } from '../server/testing';
import { followUp, note } from './after-sales';
import { unlessRefused } from './caller';
import type { Dice } from './dice';
import { pay, returnTo, visitPage } from './paying';
import type { World } from './world';

const FAIR_REFUSALS = ['out_of_stock', 'too_many_pending', 'already_paid', 'still_confirming'];

async function tapAndOrder(
  world: World,
  buyerId: string,
  dice: Dice,
): Promise<Checkout | undefined> {
  const call = world.as(buyerId);
  const stalls = Array.from({ length: 1 + dice.below(3) }, () => dice.pick(world.town.stalls));
  if (dice.chance(0.2)) {
    const address = pathOf(api.getVideoFile, { id: dice.pick(stalls).videoId });
    assert.equal(await world.download(address), STAND_IN_BYTES);
  }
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
  const { idempotencyKey, body } = orderInput(lines);
  const input = { idempotencyKey, body: { ...body, replacesPending: dice.chance(0.1) } };
  const checkout = await unlessRefused(FAIR_REFUSALS, call(api.placeOrder, input));
  if (checkout) world.acknowledged.checkouts.push(checkout);
  return checkout;
}

/** One buyer's trading. Some pages are left open, and come back after their checkout has ended. */
export async function shopUntil(
  world: World,
  buyerId: string,
  dice: Dice,
  isOver: () => boolean,
): Promise<void> {
  let left: { expiresAt: string; returnUrl: string | undefined } | undefined;
  while (!isOver()) {
    if (left && new Date(left.expiresAt) < world.clock.now()) {
      if (left.returnUrl) await returnTo(world, left.returnUrl, dice);
      left = undefined;
    }
    const checkout = await tapAndOrder(world, buyerId, dice);
    if (!checkout) continue;

    // One page left open at a time, or the limit on pending checkouts would end the trade.
    if (!left && dice.chance(0.04)) {
      left = { ...checkout, returnUrl: await visitPage(world, buyerId, checkout, 'pay') };
      continue;
    }
    const orders = await pay(world, buyerId, checkout, dice);
    note(world, ...orders);
    const paid = orders.filter(({ status }) => status === 'paid');
    if (paid.length > 0) world.acknowledged.purchases += 1;
    for (const order of paid) await followUp(world, order, dice);
  }
}
