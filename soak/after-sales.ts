import { randomUUID } from 'node:crypto';

import { api, CANCEL_REASONS, CLAIM_REASONS, type Order, type WantedUnits } from '@bogosa/contract';

import { SHIPMENT } from '../server/testing';
import { PHOTO } from '../server/testing/world';
import { unlessRefused } from './caller';
import type { Dice } from './dice';
import { upload } from './media';
import type { World } from './world';

export function note({ acknowledged }: World, ...orders: Order[]): void {
  for (const { id, status } of orders) acknowledged.statuses.push({ orderId: id, status });
}

function noteRefund(world: World, { id }: Order, units: WantedUnits[], isRestocked: boolean): void {
  world.acknowledged.refunds.push(...units.map((each) => ({ ...each, orderId: id, isRestocked })));
}

function someUnitsOf({ items }: Order, dice: Dice): WantedUnits[] {
  const claimable = items.filter(({ claimableQty }) => claimableQty > 0);
  if (claimable.length === 0) return [];
  const { productId, option, claimableQty } = dice.pick(claimable);
  return [{ productId, option, qty: 1 + dice.below(claimableQty) }];
}

async function cancel(world: World, order: Order, dice: Dice): Promise<void> {
  const reason = dice.chance(0.5) ? dice.pick(CANCEL_REASONS) : undefined;
  const call = world.as(reason ? order.sellerId : order.buyerId);
  note(world, await call(api.cancelOrder, { params: { id: order.id }, body: { reason } }));
  noteRefund(world, order, order.items, reason !== 'out_of_stock');
}

/** One claim, or one refund by the operator, taken as far as the dice say. */
async function goWrong(world: World, { id, buyerId, sellerId }: Order, dice: Dice): Promise<void> {
  const [buyer, seller, operator] = [world.as(buyerId), world.as(sellerId), world.operator];
  const order = await buyer(api.getOrder, { params: { id } });
  const items = someUnitsOf(order, dice);
  if (items.length === 0) return;
  const request = { params: { id }, idempotencyKey: randomUUID() };
  const body = { note: 'Because' };

  // With no other claim, the operator's units cannot be ones that are claimed.
  if (order.claims.length === 0 && dice.chance(0.2)) {
    await operator(api.refundOrder, { ...request, body: { ...body, items } });
    return noteRefund(world, order, items, false);
  }
  const photoIds = dice.chance(0.2) ? [await upload(buyer, PHOTO)] : [];
  const input = { ...request, body: { items, reason: dice.pick(CLAIM_REASONS), photoIds } };
  // The clock may have jumped past the window, or past the life of an unused upload.
  const claim = await unlessRefused(
    ['window_closed', 'media_missing'],
    buyer(api.openClaim, input),
  );
  if (!claim) return;
  world.acknowledged.claims.push({ id: claim.id, buyerId, photoCount: photoIds.length });
  const params = { id: claim.id };
  const fate = dice.pick(['approved', 'approved', 'withdrawn', 'ignored', 'upheld', 'rejected']);
  if (fate === 'withdrawn') await buyer(api.withdrawClaim, { params });
  if (fate === 'approved') {
    const restock = dice.chance(0.5);
    await seller(api.approveClaim, { params, body: { restock } });
    noteRefund(world, order, items, restock);
  }
  if (fate === 'upheld' || fate === 'rejected') {
    await seller(api.declineClaim, { params, body });
    await operator(fate === 'upheld' ? api.upholdClaim : api.rejectClaim, { params, body });
    if (fate === 'upheld') noteRefund(world, order, items, false);
  }
}

/** What becomes of a paid order. */
export async function followUp(world: World, order: Order, dice: Dice): Promise<void> {
  const params = { id: order.id };
  const fate = dice.pick(['waits', 'cancelled', 'shipped', 'received']);
  if (fate === 'waits') return;
  if (fate === 'cancelled') return cancel(world, order, dice);
  note(world, await world.as(order.sellerId)(api.shipOrder, { params, body: SHIPMENT }));
  if (fate === 'received') note(world, await world.as(order.buyerId)(api.receiveOrder, { params }));
  if (!dice.chance(0.4)) return;
  await goWrong(world, order, dice);
  if (dice.chance(0.5)) await goWrong(world, order, dice);
}
