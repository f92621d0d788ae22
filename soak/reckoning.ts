import {
  api,
  commissionKrw,
  limits,
  MINUTE_MS,
  type Order,
  type OrderLine,
  SECOND_MS,
  type Video,
  type WantedUnits,
} from '@bogosa/contract';

import { until } from './faults';
import type { World } from './world';

const PAST_EXPIRY_MS = limits.checkout.paymentMs + MINUTE_MS;
const LIVE = ['paid', 'shipped', 'delivered'];

export interface Ending {
  orders: Order[];
  videos: Video[];
}

const sum = (amounts: number[]): number => amounts.reduce((total, amount) => total + amount, 0);

async function readAll<Item>(
  readPage: (query: {
    cursor?: string | null;
  }) => Promise<{ items: Item[]; nextCursor: string | null }>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await readPage({ cursor });
  return nextCursor ? [...items, ...(await readAll(readPage, nextCursor))] : items;
}

/** Lets every deadline pass, and waits until nothing is under way. What is stuck never lets it end. */
export async function comeToRest(world: World): Promise<Ending> {
  const { town, clock, acknowledged } = world;
  const ending: Ending = { orders: [], videos: [] };
  await Promise.all(world.openTabs);

  clock.jump(PAST_EXPIRY_MS);
  await until(async () => {
    ending.videos = await Promise.all(
      acknowledged.videos.map(({ id, creatorId }) =>
        world.as(creatorId)(api.getVideo, { params: { id } }),
      ),
    );
    return ending.videos.every(({ status }) => status !== 'processing');
  }, SECOND_MS / 2);

  clock.jump(limits.checkout.autoDeliveryMs);
  await until(async () => {
    const lists = town.buyers.map(({ id }) =>
      readAll((query) => world.as(id)(api.listOrders, { query })),
    );
    ending.orders = (await Promise.all(lists)).flat();
    return ending.orders.every(
      ({ status, deliversAt, isRefundOwed, claims }) =>
        status !== 'pending_payment' &&
        !deliversAt &&
        !isRefundOwed &&
        claims.every((claim) => claim.status !== 'open'),
    );
  }, 2 * SECOND_MS);
  return ending;
}

function* differences(what: string, found: unknown, expected: unknown): Generator<string> {
  if (found !== expected) yield `${what}: found ${found}, expected ${expected}`;
}

const wasPaid = ({ history }: Order): boolean => history.some(({ move }) => move === 'pay');

const keptLines = ({ items }: Order): OrderLine[] =>
  items.map((line) => ({ ...line, qty: line.qty - line.refundedQty }));

const earnedOn = (lines: OrderLine[]): number =>
  sum(lines.filter((line) => line.attributedVideoId).map((line) => commissionKrw(line)));

/** Every acknowledged refund was made once, and what is left of each order is shared out whole. */
function* refundProblems({ acknowledged }: World, sales: Order[]): Generator<string> {
  const claims = sales.flatMap((order) => order.claims);
  yield* differences('Claims', claims.length, acknowledged.claims.length);
  for (const order of sales) {
    const { id, items, proceeds } = order;
    const asked = acknowledged.refunds.filter(({ orderId }) => orderId === id);
    const refunded = sum(items.map(({ refundedQty }) => refundedQty));
    yield* differences(`Units refunded of order ${id}`, refunded, sum(asked.map(({ qty }) => qty)));
    yield* differences(
      `Commission on order ${id}`,
      proceeds?.commissionKrw,
      earnedOn(keptLines(order)),
    );
    const shares = (proceeds?.netKrw ?? 0) + (proceeds?.commissionKrw ?? 0);
    yield* differences(`Shares of order ${id}`, shares, order.totalKrw - order.refundedKrw);
  }
}

function* orderProblems({ acknowledged, provider }: World, orders: Order[]): Generator<string> {
  const byId = new Map(orders.map((order) => [order.id, order]));
  const placed = acknowledged.checkouts.flatMap((checkout) => checkout.orders);
  yield* differences('Orders', orders.length, placed.length);

  for (const { id, totalKrw } of placed)
    yield* differences(`Total of order ${id}`, byId.get(id)?.totalKrw, totalKrw);
  for (const { orderId, status } of acknowledged.statuses) {
    const steps = byId.get(orderId)?.history.filter((step) => step.status === status);
    yield* differences(`Times that order ${orderId} became ${status}`, steps?.length, 1);
  }
  for (const { checkoutId, orders: itsOrders } of acknowledged.checkouts) {
    const paid = itsOrders.flatMap(({ id }) => byId.get(id) ?? []).filter(wasPaid);
    const liveKrw = sum(paid.map((order) => order.totalKrw - order.refundedKrw));
    yield* differences(
      `Won kept for checkout ${checkoutId}`,
      provider.keptKrw(checkoutId),
      liveKrw,
    );
  }
}

/** Holds what the servers now show against what they acknowledged and what the provider did. */
export async function findProblems(world: World, { orders }: Ending): Promise<string[]> {
  const { town, acknowledged } = world;
  const sales = await Promise.all(
    town.traders.map(({ id }) => readAll((query) => world.as(id)(api.listSales, { query }))),
  );
  const problems = [...orderProblems(world, orders), ...refundProblems(world, sales.flat())];
  const linesOf = (productId: string, statuses: string[]): Order['items'] =>
    orders
      .filter(({ status }) => statuses.includes(status))
      .flatMap(keptLines)
      .filter((line) => line.productId === productId);

  for (const { product } of town.stalls) {
    const now = await world.as(product.sellerId)(api.getProduct, { params: { id: product.id } });
    const unitsIn = (lines: WantedUnits[], option?: string): number =>
      sum(lines.filter((line) => !option || line.option === option).map(({ qty }) => qty));
    const sold = linesOf(product.id, LIVE);
    const lost = acknowledged.refunds.filter(
      (units) => units.productId === product.id && !units.isRestocked,
    );
    const gone = (option?: string): number => unitsIn([...sold, ...lost], option);
    problems.push(
      ...differences(`Stock of ${product.id}`, now.stock, product.stock - gone()),
      ...differences(`Units sold of ${product.id}`, now.soldCount, unitsIn(sold)),
      ...product.variants.flatMap(({ option, stock }, place) => [
        ...differences(
          `Stock of ${product.id} ${option}`,
          now.variants[place]?.stock,
          stock - gone(option),
        ),
      ]),
    );
  }

  let taps = 0;
  for (const { id } of town.traders) {
    const studio = await world.as(id)(api.getStudio, { query: { days: 30 } });
    const stalls = town.stalls.filter(({ creatorId }) => creatorId === id);
    const earnedIn = (...statuses: string[]): number =>
      earnedOn(stalls.flatMap(({ product }) => linesOf(product.id, statuses)));
    const videos = await readAll((query) =>
      world.as(id)(api.listMemberVideos, { params: { id }, query }),
    );
    const published = acknowledged.videos.filter(({ creatorId }) => creatorId === id);
    problems.push(
      ...differences(`Pending earnings of ${id}`, studio.pendingKrw, earnedIn('paid', 'shipped')),
      ...differences(`Settled earnings of ${id}`, studio.settledKrw, earnedIn('delivered')),
      ...differences(`Videos of ${id}`, videos.length, stalls.length + published.length),
    );
    taps += sum(studio.daily.map((day) => day.productClicks));
  }
  return [...problems, ...differences('Taps', taps, acknowledged.taps)];
}
