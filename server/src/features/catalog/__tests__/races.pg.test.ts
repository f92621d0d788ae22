import { api } from '@bogosa/contract';
import { afterAll, afterEach, expect, test } from 'vitest';

import { lineOf, listSizes, openShop, orderInput } from '../../../../testing';
import { startServerProcess } from '../../../../testing/process';
import { runAudit } from '../../audit';

const shop = await openShop();
const servers = await Promise.all([startServerProcess(shop.env), startServerProcess(shop.env)]);
const seller = await shop.seller();
const buyers = await Promise.all(
  Array.from({ length: 50 }, async (_, turn) => (await shop.member()).at(servers[turn % 2].url)),
);

afterEach(async () => {
  expect(await runAudit(shop.context.db)).toEqual([]);
  expect(servers.map((server) => server.output()).join()).not.toMatch(/deadlock|failed/i);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await shop.close();
});

const read = ({ id }) => seller.call(api.getProduct, { params: { id } });

async function order(buyer, lines) {
  const reply = await buyer.send(api.placeOrder, orderInput(lines));
  return reply.ok ? 'held' : (await reply.json()).code;
}

test('50 buyers race for 3 of one size: exactly 3 get it, and the other sizes stay on sale', async () => {
  const knit = await listSizes(seller, { S: [39_000, 7], M: [39_000, 3], L: [42_000, 7] });
  const answers = await Promise.all(
    buyers.map((buyer) => order(buyer, [lineOf(knit, { option: 'M' })])),
  );
  expect(answers.sort()).toEqual([...Array(3).fill('held'), ...Array(47).fill('out_of_stock')]);
  expect(await read(knit)).toMatchObject({
    status: 'active',
    variants: [{ stock: 7 }, { stock: 0 }, { stock: 7 }],
  });
});

test('sizes ordered in opposite orders, while the seller edits, are all accounted for', async () => {
  const knit = await listSizes(seller, { S: [39_000, 50], L: [42_000, 50] });
  const lines = knit.options.map((option) => lineOf(knit, { option }));
  const retitle = async () => {
    for (const title of ['One', 'Two', 'Three']) {
      await seller.call(api.updateProduct, { params: { id: knit.id }, body: { title } });
    }
  };
  const [, ...answers] = await Promise.all([
    retitle(),
    ...buyers.map((buyer, turn) => order(buyer, turn % 4 < 2 ? lines : lines.toReversed())),
  ]);
  expect(answers).toEqual(Array(50).fill('held'));
  expect(await read(knit)).toMatchObject({ stock: 0, held: [{ units: 50 }, { units: 50 }] });
});

test('a checkout gives up on a product that never stops changing', async () => {
  const knit = await listSizes(seller, { S: [39_000, 5] });
  const { db } = shop.context.database;
  await db.executeSql(`
    create function revise() returns trigger language plpgsql as
      'begin update skus set revision = revision + 1 where id = new.sku_id; return new; end';
    create trigger revise before insert on order_lines for each row execute function revise()`);
  const answer = await order(buyers[0], [lineOf(knit, { option: 'S' })]);
  await db.executeSql('drop function revise cascade');
  expect(answer).toBe('product_changed');
});
