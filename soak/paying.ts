import { setTimeout as pause } from 'node:timers/promises';

import { api, type Checkout, type Order, SECOND_MS } from '@bogosa/contract';

import { type Choice, comeBack } from '../server/testing/providers';
import { unlessRefused } from './caller';
import type { Dice } from './dice';
import type { World } from './world';

const RELOAD_MS = 100;
const PATIENCE_MS = SECOND_MS;

/** Opens the provider's page, makes the choice there, and gives the address to return to. */
export async function visitPage(
  world: World,
  buyerId: string,
  { checkoutId }: Checkout,
  choice: Choice,
): Promise<string | undefined> {
  const opening = world.as(buyerId)(api.beginPayment, { params: { id: checkoutId } });
  const page = await unlessRefused(['checkout_ended'], opening);
  if (!page) return undefined;
  world.provider.notePage(checkoutId, page.url);
  return world.provider.standIn.act(page.url, choice);
}

/** A browser that reloads the return address, at any server, until it is sent on. */
export async function returnTo(world: World, address: string, dice: Dice): Promise<void> {
  const { pathname, search } = new URL(address);
  while (!(await comeBack(dice.pick(world.urls) + pathname + search).catch(() => false))) {
    await pause(RELOAD_MS);
  }
}

/** Pays, sometimes in two tabs or while giving up in another, and gives the orders as they then are. */
export async function pay(
  world: World,
  buyerId: string,
  checkout: Checkout,
  dice: Dice,
): Promise<Order[]> {
  const call = world.as(buyerId);
  const params = { id: checkout.checkoutId };
  const addresses = [
    await visitPage(world, buyerId, checkout, dice.chance(0.04) ? 'broke' : 'pay'),
  ];
  if (dice.chance(0.05)) addresses.push(await visitPage(world, buyerId, checkout, 'pay'));
  const giveUp = (): Promise<unknown> =>
    unlessRefused(['still_confirming'], call(api.abandonCheckout, { params }));

  const tabs = Promise.all([
    ...addresses.map((address) => address && returnTo(world, address, dice)),
    dice.chance(0.05) && giveUp(),
  ]);
  // An approval that a kill has left in doubt keeps its tab waiting, and the buyer shops on.
  world.openTabs.push(tabs);
  await Promise.race([tabs, pause(PATIENCE_MS)]);
  return (await call(api.getCheckout, { params })).orders;
}
