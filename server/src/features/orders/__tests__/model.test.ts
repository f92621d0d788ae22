import {
  api,
  type Checkout,
  CLAIM_STATUSES,
  DAY_MS,
  limits,
  MINUTE_MS,
  offerFor,
  ORDER_STATUSES,
  PAYMENT_OUTCOMES,
} from '@bogosa/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import {
  createClient,
  createOperator,
  lineOf,
  listProduct,
  listSizes,
  openShop,
  orderInput,
  publishVideo,
  tap,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { confirmation, earningsOf, ordersOf } from './helpers';
import { commissionOf, keptKrwOf, Model, type ModelCheckout, sum, totalOf } from './model';
import { AFTER_PAYMENT, any, moves, pick, steps } from './model-steps';
import {
  books,
  CALLBACK_HEADERS,
  type Fault,
  PAYMENT_PROVIDER,
  recordPayment,
  refundsOf,
} from '../../payments/__tests__/scripted-provider';

const shop = await openShop({ env: { PAYMENT_PROVIDER, LOG_LEVEL: 'error' } });
shop.clock.hold();
afterAll(() => shop.close());

const now = () => shop.clock.now().getTime();

// A session would end with the clock's jumps, so its token is made anew for each call.
const { sessionId } = await createOperator(shop);
const operator = createClient(
  () => shop.url,
  () => shop.context.tokens.issue('operator', sessionId, DAY_MS),
);

/** Three members who all buy, two of whom also sell and two of whom also publish. */
async function openWorld() {
  const members = await Promise.all([shop.creator(), shop.creator(), shop.shopper()]);
  const [creators, sellers] = [members.slice(0, 2), members.slice(1)];
  for (const seller of sellers)
    await seller.call(api.setUpSeller, { body: { shopName: seller.id } });
  const listed = await Promise.all([
    listProduct(pick(sellers, 0), { priceKrw: 100_000_000, stock: 12 }),
    listProduct(pick(sellers, 1), { priceKrw: 7, stock: 12, options: ['Ground'] }),
    listSizes(pick(sellers, 0), { M: [19_990, 6], L: [21_990, 12] }),
  ]);
  // To the model, each option is a product of its own.
  const products = listed
    .flatMap((product) =>
      product.variants.length > 0
        ? product.variants.map((variant) => ({ ...product, ...variant }))
        : { ...product, option: product.options[0] },
    )
    .map((product) => ({ ...product, listed: product.stock }));
  const productIds = listed.map(({ id }) => id);
  const videos = await Promise.all(
    creators.map((creator) => publishVideo(shop, creator, { productIds })),
  );
  const member = (id: string) =>
    pick(
      members,
      members.findIndex((one) => one.id === id),
    );
  return { members, creators, products, videos, member, now, model: new Model(now), operator };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

const taps = steps(
  'tap',
  fc.tuple(any, any),
  async ({ members, products, videos, model }, [who, where]) => {
    const [buyer, video] = [pick(members, who), pick(videos, where)];
    for (const product of products.slice(where % 3)) {
      await tap(buyer, video.id, product.id);
      model.tap(buyer.id, product, video.creatorId);
    }
  },
);

const carts = fc.uniqueArray(fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 3 })), {
  minLength: 1,
  selector: ([product]) => product,
});

const orders = steps(
  'order',
  fc.tuple(any, carts),
  async ({ members, products, model }, [who, cart]) => {
    const buyer = pick(members, who);
    const lines = cart.map(([place, qty]) => {
      const product = pick(products, place);
      return {
        product,
        qty,
        earnerId: model.earnerOf(buyer.id, product),
        refunded: 0,
        restocked: 0,
      };
    });
    const reply = await buyer.send(
      api.placeOrder,
      orderInput(lines.map((line) => lineOf(line.product, { ...line.product, ...line }))),
    );
    expect(reply.status).toBe(model.mayPlace(buyer.id, lines) ? 201 : 409);
    if (!reply.ok) return;

    const { checkoutId, orders } = (await reply.json()) as Checkout;
    const checkout: ModelCheckout = {
      checkoutId,
      buyerId: buyer.id,
      placedAt: now(),
      isMoneyKnown: false,
      orders: [],
    };
    checkout.orders = orders.map(({ id, sellerId }) => ({
      id,
      checkout,
      status: 'pending_payment',
      claims: [],
      lines: lines.filter(({ product }) => product.sellerId === sellerId),
    }));
    model.checkouts.push(checkout);
  },
);

const attempts = fc.tuple(
  fc.nat(2),
  fc.constantFrom(...PAYMENT_OUTCOMES, 'success' as const, 'success' as const),
  fc.constantFrom('confirm', 'callback', 'both', 'nobody'),
);

const payments = steps('pay', attempts, async ({ model, member }, [age, status, toldBy]) => {
  const untaken = model.checkouts.filter(({ takenAt }) => takenAt === undefined);
  const checkout = pick(untaken.toReversed(), age) as ModelCheckout | undefined;
  if (!checkout) return;
  const { checkoutId } = checkout;
  const paymentRef = recordPayment(checkoutId, {
    status,
    amountKrw: totalOf(checkout.orders),
    at: new Date(now()),
  });
  if (status === 'success') checkout.takenAt = now();

  const confirm = () =>
    member(checkout.buyerId).send(api.confirmPayment, confirmation(checkout, paymentRef));
  const callback = () => callBack(checkoutId, paymentRef);
  const tellers = {
    confirm: [confirm],
    callback: [callback],
    both: [confirm, callback],
    nobody: [],
  }[toldBy];
  for (const reply of await Promise.all(tellers.map((tell) => tell()))) {
    expect(reply.ok).toBe(books.fault !== 'down');
    if (reply.ok) model.hear(checkout, status === 'failure');
  }
});

function callBack(checkoutId: string, paymentRef: string) {
  return shop.nobody.send(api.receivePaymentCallback, {
    body: { checkoutId, paymentRef },
    headers: CALLBACK_HEADERS,
  });
}

// Single steps alone would seldom get an order far enough to be claimed on.
const sales = steps('sale', fc.tuple(any, carts), async (world, cart) => {
  await orders.run(world, cart);
  await payments.run(world, [0, 'success', 'confirm']);
  await moves.run(world, ['ship', [0, 1]]);
});

const jumps = steps(
  'wait',
  fc.constantFrom(10 * MINUTE_MS, 30 * MINUTE_MS, DAY_MS, 7 * DAY_MS),
  async (_world, ms) => shop.clock.advance(ms),
);

async function setFault(fault: Fault | undefined) {
  books.fault = fault;
  // Whatever the last fault put off is due again.
  shop.clock.advance(limits.refund.longestRetryMs);
}
const faults = steps(
  'provider',
  fc.constantFrom(undefined, undefined, 'down' as const, 'loses_replies' as const),
  (_world, fault) => setFault(fault),
);

async function expectAgreement({ model, member, members, creators, products }: World) {
  await shop.sweep();
  model.sweep({ canLookUp: books.fault !== 'down', canRefund: !books.fault });

  const lists = await Promise.all(
    members.map(async (buyer) => {
      const mine = model.checkouts.filter(({ buyerId }) => buyerId === buyer.id);
      const { items, nextCursor } = await buyer.call(api.listOrders);
      return nextCursor
        ? (await Promise.all(mine.map((checkout) => ordersOf(buyer, checkout)))).flat()
        : items;
    }),
  );
  const stored = lists.flat();
  const statuses = (all: { id: string; status: string }[]) =>
    new Map(all.map(({ id, status }) => [id, status]));
  expect(statuses(stored)).toEqual(statuses(model.orders));
  const claimsIn = (all) => statuses(all.flatMap(({ claims }) => claims));
  expect(claimsIn(stored)).toEqual(claimsIn(model.orders));

  for (const product of products) {
    const now = await member(product.sellerId).call(api.getProduct, { params: product });
    expect(offerFor(now, product.option ?? null)?.stock).toBe(model.stockOf(product));
  }
  for (const creator of creators)
    expect(await earningsOf(creator)).toEqual(model.earningsOf(creator.id));

  for (const { checkoutId, orders, isMoneyKnown } of model.checkouts) {
    const refunds = stored
      .filter((order) => order.checkoutId === checkoutId)
      .flatMap((order) => order.refunds);
    const made = sum(
      refunds.filter(({ refundedAt }) => refundedAt).map(({ amountKrw }) => amountKrw),
    );
    const owed = sum(refunds.map(({ amountKrw }) => amountKrw)) - made;
    const keptKrw = keptKrwOf(orders.flatMap(({ lines }) => lines));
    expect(made + owed).toBe(isMoneyKnown ? totalOf(orders) - keptKrw : 0);

    // A refund whose reply was lost has left the provider while we still count it as owed.
    const givenBack = sum(refundsOf(checkoutId).map((refund) => refund.amountKrw));
    expect(givenBack).toBeGreaterThanOrEqual(made);
    expect(givenBack).toBeLessThanOrEqual(made + owed);
  }
}

/** With the provider well again and its callbacks delivered, no money is unknown or still owed. */
async function expectAllSettled(world: World) {
  await setFault(undefined);
  for (const checkout of world.model.checkouts) {
    const taken = books.payments
      .get(checkout.checkoutId)
      ?.find(({ status }) => status === 'success');
    if (!taken) continue;
    expect((await callBack(checkout.checkoutId, taken.paymentRef)).status).toBe(200);
    world.model.hear(checkout);
  }
  await expectAgreement(world);
  for (const { id, lines, checkout } of world.model.orders) {
    const reply = await world
      .member(lines[0].product.sellerId)
      .send(api.getOrder, { params: { id } });
    const { proceeds } = await reply.json();
    if (!proceeds || !checkout.isMoneyKnown) continue;
    const [grossKrw, commissionKrw] = [keptKrwOf(lines), commissionOf(lines)];
    expect(proceeds).toEqual({ grossKrw, commissionKrw, netKrw: grossKrw - commissionKrw });
  }
  expect(await runAudit(shop.context.db)).toEqual([]);
}

test('stock, money and earnings follow the model through random histories', async () => {
  const step = fc.oneof(
    ...(
      [
        [taps, 2],
        [orders, 3],
        [payments, 4],
        [sales, 4],
        ...AFTER_PAYMENT,
        [jumps, 2],
        [faults, 2],
      ] as const
    ).map(([arbitrary, weight]) => ({ arbitrary, weight })),
  );
  const reached = new Set<string>();

  await fc.assert(
    fc.asyncProperty(
      sales,
      fc.array(step, { minLength: 40, maxLength: 50 }),
      async (first, rest) => {
        await setFault(undefined);
        const world = await openWorld();
        for (const takeStep of [first, ...rest]) {
          await takeStep(world);
          await expectAgreement(world);
          for (const { status, claims } of world.model.orders) {
            reached.add(status);
            for (const claim of claims) reached.add(`claim ${claim.status}`);
          }
        }
        await expectAllSettled(world);
      },
    ),
    {
      seed: Number(process.env.MODEL_SEED ?? 1),
      numRuns: Number(process.env.MODEL_RUNS ?? 5),
      unbiased: true,
      endOnFailure: true,
    },
  );
  expect(reached).toEqual(
    new Set([...ORDER_STATUSES, ...CLAIM_STATUSES.map((status) => `claim ${status}`)]),
  );
}, 0);
