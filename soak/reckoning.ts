import { api, commissionKrw, limits, type Order, SECOND_MS, type Video } from '@bogosa/contract';

import { PAST_EXPIRY_MS, until } from './faults';
import type { World } from './world';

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
      ({ status, isRefundOwed }) =>
        status !== 'pending_payment' && status !== 'shipped' && !isRefundOwed,
    );
  }, 2 * SECOND_MS);
  return ending;
}

function* differences(what: string, found: unknown, expected: unknown): Generator<string> {
  if (found !== expected) yield `${what}: found ${found}, expected ${expected}`;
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
    const live = itsOrders.filter(({ id }) => LIVE.includes(byId.get(id)?.status ?? ''));
    const wasPaid = byId.get(itsOrders[0]?.id ?? '')?.history.some(({ move }) => move === 'pay');
    yield* differences(
      `Charges for checkout ${checkoutId}`,
      provider.timesCharged(checkoutId),
      wasPaid ? 1 : 0,
    );
    const liveKrw = sum(live.map((order) => order.totalKrw));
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
  const problems = [...orderProblems(world, orders)];
  const linesOf = (productId: string, statuses: string[]): Order['items'] =>
    orders
      .filter(({ status }) => statuses.includes(status))
      .flatMap(({ items }) => items.filter((line) => line.productId === productId));

  for (const { product } of town.stalls) {
    const now = await world.as(product.sellerId)(api.getProduct, { params: { id: product.id } });
    const sold = (option?: string): number =>
      sum(
        linesOf(product.id, LIVE).map((line) => (!option || line.option === option ? line.qty : 0)),
      );
    problems.push(
      ...differences(`Stock of ${product.id}`, now.stock, product.stock - sold()),
      ...differences(`Units sold of ${product.id}`, now.soldCount, sold()),
      ...product.variants.flatMap(({ option, stock }, place) => [
        ...differences(
          `Stock of ${product.id} ${option}`,
          now.variants[place]?.stock,
          stock - sold(option),
        ),
      ]),
    );
  }

  let taps = 0;
  for (const { id } of town.traders) {
    const studio = await world.as(id)(api.getStudio, { query: { days: 30 } });
    const stalls = town.stalls.filter(({ creatorId }) => creatorId === id);
    const earnedIn = (status: string): number =>
      sum(stalls.flatMap(({ product }) => linesOf(product.id, [status]).map(commissionKrw)));
    const videos = await readAll((query) =>
      world.as(id)(api.listMemberVideos, { params: { id }, query }),
    );
    const published = acknowledged.videos.filter(({ creatorId }) => creatorId === id);
    problems.push(
      ...differences(`Pending earnings of ${id}`, studio.pendingKrw, earnedIn('paid')),
      ...differences(`Settled earnings of ${id}`, studio.settledKrw, earnedIn('delivered')),
      ...differences(`Videos of ${id}`, videos.length, stalls.length + published.length),
    );
    taps += sum(studio.daily.map((day) => day.productClicks));
  }
  return [...problems, ...differences('Taps', taps, acknowledged.taps)];
}
