import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { api, DAY_MS, HOUR_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import {
  ADDRESS,
  buy,
  isPostgres,
  listProduct,
  openShop,
  placeOrder,
  publishVideo,
  sendEvents,
  ship,
  tap,
} from '../../../../testing';
import { PHOTO } from '../../../../testing/world';
import { runAudit } from '../../audit';
import { columnsHolding, rowsOf } from './traces';

const shop = await openShop();
afterAll(() => shop.close());

async function deliver(buyer, seller, order) {
  await ship(seller, order);
  await buyer.call(api.receiveOrder, { params: { id: order.id } });
}

const statusOf = async (address) => (await fetch(shop.url + address)).status;

test('nothing personal is left, and the books still add up', async () => {
  const [member, seller, other] = [
    await shop.creator('leaving_soon'),
    await shop.seller(),
    await shop.creator(),
  ];
  const product = await listProduct(seller);
  const own = await publishVideo(shop, member, {
    caption: 'private caption',
    productIds: [product.id],
  });
  const liked = await publishVideo(shop, other);
  const avatar = await member.upload(PHOTO);
  await member.call(api.setAvatar, { body: { imageId: avatar.id } });
  await member.call(api.updateMe, { body: { bio: 'private bio' } });
  await member.call(api.follow, { params: { id: other.id } });
  await member.call(api.saveSearch, { body: { text: 'private search' } });
  await member.call(api.postComment, { body: { videoId: liked.id, text: 'private comment' } });
  await member.call(api.report, {
    body: { targetType: 'user', targetId: seller.id, reason: 'private reason' },
  });
  await member.call(api.savePayoutAccount, {
    body: {
      bankName: 'private bank',
      accountNumber: '110-123-456789',
      holderName: 'private holder',
    },
  });
  await sendEvents(member, { type: 'like', videoId: liked.id });
  const { id: conversationId } = await member.call(api.startConversation, {
    body: { userId: other.id },
  });
  const socket = await member.connect();
  await socket.emitWithAck('message:send', {
    conversationId,
    text: 'private message',
    clientId: '1',
  });
  const order = await buy(member, product);
  await deliver(member, seller, order);
  const personal = ['private ', 'leaving_soon', member.contact, ADDRESS.line1];
  expect((await columnsHolding(shop, personal)).length).toBeGreaterThan(6);

  await member.call(api.deleteAccount);

  expect(await columnsHolding(shop, personal)).toEqual([]);
  expect(await statusOf(avatar.url)).toBe(404);
  await shop.pass(HOUR_MS);
  expect(await columnsHolding(shop, [member.id])).toEqual([
    'checkouts.buyer_id',
    'conversations.pair',
    'dm_sides.peer_id',
    'orders.buyer_id',
    'users.id',
    'videos.creator_id',
  ]);
  expect(await member.refusal(api.getMe)).toMatchObject({ status: 401 });
  await expect.poll(() => socket.connected).toBe(false);
  expect(await other.refusal(api.getProfile, { params: { id: member.id } })).toMatchObject({
    status: 404,
  });
  expect(await other.refusal(api.getVideo, { params: { id: own.id } })).toMatchObject({
    status: 404,
  });
  expect(await other.call(api.getVideo, { params: { id: liked.id } })).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
  expect(await seller.call(api.getOrder, { params: { id: order.id } })).toMatchObject({
    status: 'delivered',
    totalKrw: 19_990,
    address: null,
  });
  expect(await runAudit(shop.context.db)).toEqual([]);
});

test('an order under way keeps both its buyer and its seller', async () => {
  const [buyer, seller] = [await shop.shopper(), await shop.seller()];
  const product = await listProduct(seller);
  const order = await buy(buyer, product);
  for (const party of [buyer, seller]) {
    expect(await party.refusal(api.deleteAccount)).toMatchObject({
      status: 409,
      code: 'open_orders',
    });
  }
  await deliver(buyer, seller, order);
  await shop.pass(7 * DAY_MS);
  await seller.call(api.deleteAccount, { query: { forfeitEarnings: true } });
  await expect(placeOrder(buyer, product)).rejects.toThrow('product_withdrawn');
});

test('old orders keep their pictures when the seller leaves, and other photos go', async () => {
  const [buyer, seller] = [await shop.shopper(), await shop.seller()];
  const [cover, back] = [await seller.upload(PHOTO), await seller.upload(PHOTO)];
  const order = await buy(buyer, await listProduct(seller, { imageIds: [cover.id, back.id] }));
  await deliver(buyer, seller, order);
  await shop.pass(7 * DAY_MS);
  await seller.call(api.deleteAccount, { query: { forfeitEarnings: true } });
  expect(await statusOf(back.url)).toBe(404);
  await shop.pass(30 * DAY_MS);
  const [{ imageUrl }] = (await buyer.call(api.getOrder, { params: { id: order.id } })).items;
  expect([imageUrl, await statusOf(imageUrl)]).toEqual([cover.url, 200]);
});

test('unpaid earnings are forfeited only when the creator says so', async () => {
  const [creator, buyer] = [await shop.creator(), await shop.shopper()];
  const product = await listProduct(await shop.seller());
  await tap(
    buyer,
    (await publishVideo(shop, creator, { productIds: [product.id] })).id,
    product.id,
  );
  await buy(buyer, product, { qty: 3 });
  expect(await creator.refusal(api.deleteAccount)).toMatchObject({
    status: 409,
    code: 'unpaid_earnings',
    unpaidKrw: 2998,
  });
  await creator.call(api.deleteAccount, { query: { forfeitEarnings: true } });
  expect(await runAudit(shop.context.db)).toEqual([]);
});

test('a request that was under way leaves nothing behind', async () => {
  const member = await shop.creator();
  await member.call(api.setUpSeller, { body: { shopName: 'Closing down' } });
  const video = await publishVideo(shop, await shop.creator());
  async function begin({ method, path: address }) {
    const headers = {
      Authorization: `Bearer ${member.token()}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    };
    const sending = request(shop.url + address, { method, headers });
    const answered = once(sending, 'response');
    await once(sending, 'continue');
    return async (body) => {
      sending.end(JSON.stringify(body));
      return (await answered)[0].resume().statusCode;
    };
  }
  const [list, saveAccount] = [await begin(api.createProduct), await begin(api.savePayoutAccount)];
  const [saveSearch, comment] = [await begin(api.saveSearch), await begin(api.postComment)];
  const [report, like] = [await begin(api.report), await begin(api.sendEvents)];

  await member.call(api.deleteAccount);

  const text = 'too late';
  const product = { title: text, description: '', priceKrw: 1000, stock: 1 };
  expect(await list({ ...product, imageIds: [], options: [], preferenceItemIds: [] })).toBe(401);
  expect(await saveAccount({ bankName: text, accountNumber: '12345678', holderName: text })).toBe(
    401,
  );
  expect(await saveSearch({ text })).toBe(401);
  expect(await comment({ videoId: video.id, text })).toBe(401);
  expect(await report({ targetType: 'video', targetId: video.id, reason: text })).toBe(401);
  expect(await like({ events: [{ id: randomUUID(), type: 'like', videoId: video.id }] })).toBe(401);
  expect(await columnsHolding(shop, [text, member.id])).toEqual(['users.id']);
});

test('the database guards every column that names a member, except in the books', async () => {
  const unguarded = await rowsOf(
    shop,
    `select relname || '.' || attname as name
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and (attname ~ '(user|member|creator|buyer|seller)_id$' or exists (
         select from pg_constraint
         where conrelid = attrelid and confrelid = 'users'::regclass and attnum = any(conkey)))
       and not exists (
         select from pg_trigger
         where tgrelid = attrelid and strpos(pg_get_triggerdef(oid), 'is_deleted(new.' || attname || ')') > 0)`,
  );
  expect(unguarded.map(({ name }) => name).sort()).toEqual([
    'balances.member_id',
    'checkouts.buyer_id',
    'closed_days.creator_id',
    'creator_sale_days.creator_id',
    // The shopper's own record, which attribution ignores once the creator is gone.
    'last_taps.creator_id',
    'ledger_entries.member_id',
    'order_lines.creator_id',
    'orders.buyer_id',
    'orders.seller_id',
    'payouts.member_id',
    // Only ever written with its video.
    'renders.creator_id',
    'sales.creator_id',
    'sales.seller_id',
    'video_days.creator_id',
  ]);
});

test.runIf(isPostgres)(
  'transactions that deadlock both commit, with their effects once',
  async () => {
    const [effects, holding] = [[], new Set()];
    const cross = (first, second) =>
      shop.context.transaction(async (tx) => {
        tx.afterCommit(() => effects.push(first));
        await tx.execute(sql`select pg_advisory_xact_lock(${first})`);
        holding.add(first);
        await expect.poll(() => holding.size).toBe(2);
        await tx.execute(sql`select pg_advisory_xact_lock(${second})`);
      });
    await Promise.all([cross(11, 12), cross(12, 11)]);
    expect(effects.sort()).toEqual([11, 12]);
  },
);
