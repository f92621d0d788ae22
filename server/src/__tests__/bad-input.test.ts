import { randomUUID } from 'node:crypto';

import { api, limits, pathOf } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { createOperator, isPostgres, openShop } from '../../testing';
import { NO_RENDERS } from '../../testing/world';
import { startServerProcess } from '../../testing/process';
import { runAudit } from '../features/audit';
import { mutationsOf } from './mutations';
import { prepareCall } from './valid-call';

const shop = await openShop({ env: NO_RENDERS });
// On PostgreSQL the requests go to a second process, which dies if any of them needs much memory.
const capped =
  isPostgres &&
  (await startServerProcess({ ...shop.env, NODE_OPTIONS: '--max-old-space-size=128' }));
const url = capped ? capped.url : shop.url;
const operator = await createOperator(shop);
afterAll(async () => {
  if (capped) await capped.stop();
  await shop.close();
});

// Tables that only a request adds to, never a sweep or a render.
const TABLES =
  'users products stock_moves videos product_tags checkouts orders order_lines cart_items comments conversations messages reports payouts presets recipes media_files';
const countRows = sql.raw(
  `select ${TABLES.split(' ').map((table) => `(select count(*) from ${table}) as ${table}`)}`,
);
const rowCounts = async () => (await shop.context.db.execute(countRows)).rows;

const setUp = (name) => prepareCall({ shop, url, operator }, name);

function expectClearRefusal({ status, text }, sent) {
  const about = `${JSON.stringify(sent).slice(0, 300)} → ${status} ${text}`;
  expect(status, about).toBeLessThan(500);
  expect(JSON.parse(text), about).toMatchObject({
    code: expect.any(String),
    message: expect.stringMatching(/\w/),
  });
}

const callsWith = (has) => Object.keys(api).filter((name) => has(api[name]));

describe('input generated from the schemas', () => {
  test.each(callsWith((call) => call.body ?? call.query))('%s', async (name) => {
    const { valid, send } = await setUp(name);
    const inputs = ['body', 'query'].flatMap((part) =>
      api[name][part]
        ? mutationsOf(api[name][part].describe(), valid[part] ?? {}).map((value) => ({
            [part]: value,
          }))
        : [],
    );
    expect(inputs.length).toBeGreaterThan(0);

    let before = await rowCounts();
    for (const input of inputs) {
      const reply = await send(input);
      if (reply.status >= 400) expectClearRefusal(reply, input);
      // What a schema turns away never reaches the database.
      if (reply.text.includes('"invalid_input"')) continue;
      const after = await rowCounts();
      if (reply.status >= 400) expect(after, JSON.stringify(input).slice(0, 300)).toEqual(before);
      before = after;
    }
  });
});

test('an empty query value is the same as none', async () => {
  const member = (await shop.member()).at(url);
  const query = { q: '', sellerId: '', cursor: '' };
  expect(await member.call(api.listProducts, { query })).toEqual(
    await member.call(api.listProducts),
  );
  expect(await member.refusal(api.listComments, { query: { videoId: '' } })).toMatchObject({
    status: 400,
  });
});

describe('ids in a path', () => {
  test.each(callsWith((call) => call.path.includes(':id')))('%s', async (name) => {
    const { send } = await setUp(name);
    for (const id of ['1', 'a\0b', '../health', `${randomUUID()}'`]) {
      expect((await send({ params: { id } })).status).toBe(404);
    }
    expect((await send({ params: { id: randomUUID() } })).status).toBeLessThan(500);
  });
});

describe('bodies that are not what they should be', async () => {
  const { bearer } = await setUp('createProduct');
  const post = (call, body, type = 'application/json') =>
    fetch(url + pathOf(call), {
      method: 'POST',
      body,
      headers: { Authorization: `Bearer ${bearer}`, 'Content-Type': type },
    });
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);

  test.each([
    ['broken JSON', api.createProduct, '{"title":', 400],
    ['a bare value', api.createProduct, '"text"', 400],
    ['a list', api.createProduct, '[]', 400],
    ['deep nesting', api.createProduct, `{"title":${nested},"options":[]}`, 400],
    ['a deeply nested event', api.sendEvents, `{"events":[${nested}]}`, 204],
    ['a very long list', api.createVideo, `{"edit":{"clips":[${Array(80_000).fill('{}')}]}}`, 400],
    ['a number past all bounds', api.createProduct, '{"priceKrw":1e999}', 400],
    [
      'too many bytes',
      api.createProduct,
      JSON.stringify({ title: 'a'.repeat(limits.request.bodyBytes) }),
      413,
    ],
    [
      'too many bytes for a callback',
      api.receivePaymentCallback,
      'a'.repeat(limits.request.bodyBytes + 1),
      413,
    ],
    ['JSON in place of a file', api.uploadMedia, '{}', 400],
  ])('%s', async (_what, call, body, status) => {
    expect((await post(call, body)).status).toBe(status);
  });

  test.each([
    [
      'a form that is cut short',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
      'multipart/form-data; boundary=x',
    ],
    ['a form with no boundary', 'ab', 'multipart/form-data'],
  ])('%s', async (_what, body, type) => {
    expect((await post(api.uploadMedia, body, type)).status).toBe(400);
  });
});

test('the books add up after all of it', async () => {
  expect(await runAudit(shop.context.db)).toEqual([]);
});
