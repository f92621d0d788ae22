// The random steps of the model test that follow a payment.
import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';
import fc from 'fast-check';
import { expect } from 'vitest';

import { SHIPMENT } from '../../../../testing';
import {
  cancel,
  isUndecided,
  kept,
  keptKrwOf,
  type ModelLine,
  type ModelOrder,
  refund,
} from './model';
import type { World } from './model.test';

export const pick = <T>(items: T[], place: number) => items[place % items.length] as T;
export const any = fc.nat(11);

/** Names a step by its arguments, so that a failing run can be read. */
export function steps<Given>(
  name: string,
  given: fc.Arbitrary<Given>,
  run: (world: World, given: Given) => Promise<unknown>,
) {
  const arbitrary = given.map((values) =>
    Object.assign((world: World) => run(world, values), {
      toString: () => `${name}(${JSON.stringify(values)})`,
    }),
  );
  return Object.assign(arbitrary, { run });
}

/** One in four aims at anything at all, which must then stay as it is unless the step fits. */
const aims = fc.tuple(any, fc.nat(3));
const aimAt = <T>(all: T[], fits: (each: T) => boolean, [place, care]: [number, number]) =>
  pick(
    all.filter((each) => care === 0 || fits(each)),
    place,
  ) as T | undefined;

const buyerOf = ({ member }: World, order: ModelOrder) => member(order.checkout.buyerId);
const sellerOf = ({ member }: World, order: ModelOrder) =>
  member(pick(order.lines, 0).product.sellerId);
const unitsOf = ({ product }: ModelLine, qty: number) => [
  { productId: product.id, option: product.option, qty },
];

const ACTIONS = {
  cancel: { by: buyerOf, endpoint: api.cancelOrder, from: 'paid' },
  out_of_stock: {
    by: sellerOf,
    endpoint: api.cancelOrder,
    from: 'paid',
    body: { reason: 'out_of_stock' },
  },
  ship: { by: sellerOf, endpoint: api.shipOrder, from: 'paid', body: SHIPMENT },
  receive: { by: buyerOf, endpoint: api.receiveOrder, from: 'shipped' },
};

export const moves = steps(
  'move',
  fc.tuple(
    fc.constantFrom('cancel', 'out_of_stock', 'ship', 'ship', 'ship', 'ship', 'receive', 'receive'),
    aims,
  ),
  async (world, [name, aim]) => {
    const { by, endpoint, from, body } = ACTIONS[name];
    const fits = ({ status, lines }: ModelOrder) => status === from && keptKrwOf(lines) > 0;
    const order = aimAt(world.model.orders, fits, aim);
    if (!order) return;
    const reply = await by(world, order).send(endpoint, { params: { id: order.id }, body });
    expect(fits(order) ? [200] : [200, 404, 409]).toContain(reply.status);
    if (!fits(order)) return;
    if (name === 'ship') Object.assign(order, { status: 'shipped', shippedAt: world.now() });
    else if (name === 'receive')
      Object.assign(order, { status: 'delivered', deliveredAt: world.now() });
    else cancel(order, name === 'cancel');
  },
);

const someUnits = fc.tuple(aims, any, fc.constantFrom(1, 1, 2));

const claims = steps('claim', someUnits, async (world, [aim, place, qty]) => {
  const { model } = world;
  const fits = (order: ModelOrder) => qty <= model.claimableOf(order, pick(order.lines, place));
  const order = aimAt(model.orders, fits, aim);
  if (!order) return;
  const line = pick(order.lines, place);
  const reply = await buyerOf(world, order).send(api.openClaim, {
    params: { id: order.id },
    idempotencyKey: randomUUID(),
    body: { reason: 'changed_mind', items: unitsOf(line, qty) },
  });
  expect(reply.status).toBe(fits(order) ? 201 : 409);
  if (!reply.ok) return;
  const { id } = await reply.json();
  order.claims.push({ id, order, line, due: qty, status: 'open', madeAt: world.now() });
});

const DECISIONS = {
  approve: { by: sellerOf, endpoint: api.approveClaim, to: 'refunded' },
  decline: { by: sellerOf, endpoint: api.declineClaim, to: 'disputed' },
  withdraw: { by: buyerOf, endpoint: api.withdrawClaim, to: 'withdrawn' },
  uphold: { by: ({ operator }) => operator, endpoint: api.upholdClaim, to: 'refunded' },
  reject: { by: ({ operator }) => operator, endpoint: api.rejectClaim, to: 'rejected' },
};

const decisions = steps(
  'decide',
  fc.tuple(
    fc.constantFrom('approve', 'decline', 'decline', 'withdraw', 'uphold', 'reject', 'reject'),
    aims,
    fc.boolean(),
  ),
  async (world, [name, aim, restock]) => {
    const { by, endpoint, to } = DECISIONS[name];
    const fits = (claim) => (name === 'reject' ? claim.status === 'disputed' : isUndecided(claim));
    const claim = aimAt(
      world.model.orders.flatMap((order) => order.claims),
      fits,
      aim,
    );
    if (!claim) return;
    const input = { params: { id: claim.id }, body: { restock, note: 'Because' } };
    const reply = await by(world, claim.order).send(endpoint, input);
    expect(fits(claim) ? [200] : [200, 409]).toContain(reply.status);
    if (!fits(claim)) return;
    if (to === 'refunded') refund(claim.line, claim.due, restock && name === 'approve', [claim]);
    else claim.status = to;
  },
);

const refunds = steps('refund', someUnits, async ({ model, operator }, [aim, place, qty]) => {
  const fits = ({ status, lines }: ModelOrder) =>
    status !== 'pending_payment' && qty <= kept(pick(lines, place));
  const order = aimAt(model.orders, fits, aim);
  if (!order) return;
  const line = pick(order.lines, place);
  const reply = await operator.send(api.refundOrder, {
    params: { id: order.id },
    idempotencyKey: randomUUID(),
    body: { note: 'Because', items: unitsOf(line, qty) },
  });
  expect(reply.status).toBe(fits(order) ? 200 : 409);
  if (!reply.ok) return;
  refund(line, qty, order.status === 'paid', order.claims);
  if (order.status === 'paid' && keptKrwOf(order.lines) === 0) order.status = 'cancelled';
});

const disputes = steps(
  'dispute',
  fc.tuple(someUnits, fc.constantFrom('uphold', 'reject')),
  async (world, [units, verdict]) => {
    await claims.run(world, units);
    for (const name of ['decline', verdict]) await decisions.run(world, [name, [0, 1], false]);
  },
);

/** Each with its weight. */
export const AFTER_PAYMENT = [
  [moves, 4],
  [claims, 6],
  [disputes, 2],
  [decisions, 6],
  [refunds, 1],
] as const;
