import { api } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { buy, createClient, listProduct, openShop, type Shop } from '../../../testing';
import { openLink } from '../../../testing/link';
import { startServer } from '../../server';
import { readSettings } from '../settings';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

/** A second server, whose way to the database can be broken. */
async function serverBehindLink() {
  const link = await openLink(shop.env.DATABASE_URL);
  const env = { ...shop.env, DATABASE_URL: link.url, DATABASE_TIMEOUT_S: '2' };
  const server = await startServer(readSettings(env), { clock: shop.clock });
  onTestFinished(async () => {
    await server.stop();
    link.close();
  });
  const health = async () => (await createClient(() => server.url).send(api.getHealth)).status;
  return { link, server, health };
}

it('times out connections that go silent, and serves again on new ones', async () => {
  const { link, server, health } = await serverBehindLink();
  const buyer = (await shop.shopper()).at(server.url);
  const product = await listProduct(await shop.seller());
  await Promise.all(Array.from({ length: 10 }, () => buyer.call(api.listOrders)));

  link.silence();
  expect(await buyer.refusal(api.listOrders)).toMatchObject({ status: 503, code: 'unavailable' });
  await expect.poll(health).toBe(200);
  expect((await buy(buyer, product)).status).toBe('paid');
});

it('frees the row locks of a transaction whose connection went silent', async () => {
  const { link, server } = await serverBehindLink();
  const member = await shop.shopper();
  const stranded = server.context.transaction(async (tx) => {
    await tx.execute(sql`select from users where id = ${member.id} for update`);
    link.silence();
  });
  await expect(stranded).rejects.toThrow('went silent');
  expect(await member.call(api.updateMe, { body: { bio: 'Free' } })).toMatchObject({ bio: 'Free' });
});

it.each(['cut', 'silence'])('has clients read again after a %s of LISTEN', async (fault) => {
  const { link, server } = await serverBehindLink();
  const [seller, buyer] = [await shop.seller(), await shop.shopper()];
  const product = await listProduct(seller);
  const socket = await seller.at(server.url).connect();
  const reasons: string[] = [];
  socket.on('disconnect', (reason) => reasons.push(reason));

  link[fault]();
  await buy(buyer, product);
  link.mend();
  // For this reason a client connects again by itself, and then reads what it shows.
  await expect.poll(() => reasons).toEqual(['transport close']);

  const again = await seller.at(server.url).connect();
  await buy(buyer, product);
  await expect.poll(() => again.received('order:update')).toHaveLength(1);
});

it("has other servers' clients read again after it could not pass an event on", async () => {
  const { link, server } = await serverBehindLink();
  const member = await shop.shopper();
  const socket = await member.connect();

  link.cut();
  server.context.realtime.emit(`member:${member.id}`, 'cart:update');
  await expect(server.context.database.checkHealth()).rejects.toThrow();
  await new Promise((resolve) => setTimeout(resolve, 200));
  link.mend();
  await expect.poll(() => socket.connected).toBe(false);
});
