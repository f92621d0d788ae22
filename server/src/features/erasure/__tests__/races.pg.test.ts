import { readdir, utimes } from 'node:fs/promises';
import path from 'node:path';

import { api, DAY_MS, MINUTE_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  buy,
  lineOf,
  listProduct,
  openShop,
  placeOrder,
  publishVideo,
  say,
  sendEvents,
  tap,
} from '../../../../testing';
import { startServerProcess } from '../../../../testing/process';
import { ACCOUNT, CLIP, PHOTO } from '../../../../testing/world';
import { lockByName } from '../../../platform/db';
import { runAudit } from '../../audit';
import { columnsHolding, rowsOf } from './traces';

const shop = await openShop({ env: { RENDER_WORKERS: '0' } });
afterAll(() => shop.close());
const elsewhere = (await shop.addServer()).url;

const other = await shop.creator();
const product = await listProduct(await shop.seller());
const video = await publishVideo(shop, other, { productIds: [product.id] });
// A feed is stored only if it is longer than a page.
await Promise.all(Array.from({ length: 20 }, () => publishVideo(shop, other)));

/** Takes locks that stop a request half way, and gives a way to let it go on. */
async function hold(takeLocks) {
  let release, ended;
  const released = new Promise((resolve) => (release = resolve));
  await new Promise((taken, failed) => {
    ended = shop.context.transaction((tx) =>
      takeLocks(tx)
        .then(taken)
        .then(() => released),
    );
    ended.catch(failed);
  });
  onTestFinished(() => release());
  return () => (release(), ended);
}

const holdRows = (rows) => hold((tx) => tx.execute(sql`select from ${rows} for update`));

/** Waits until each of the requests is either answered or waiting for a lock. */
async function stalled(...requests) {
  let answered = 0;
  for (const request of requests) void Promise.allSettled([request]).then(() => answered++);
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => answered + (await rowsOf(shop, waiting)).length, {
      interval: 10,
      timeout: 60_000,
    })
    .toBeGreaterThanOrEqual(requests.length);
}

/** The columns that still name a member. A rate limit holds only times, and soon expires. */
async function tracesOf(member) {
  const columns = await columnsHolding(shop, [member.id]);
  return columns.filter((name) => !['users.id', 'allowances.key'].includes(name));
}

async function storedFiles() {
  const folder = path.join(shop.env.DATA_DIR, 'media');
  const names = await readdir(folder, { recursive: true });
  return names
    .filter((name) => name.includes(path.sep))
    .map((name) => path.join(folder, name))
    .sort();
}

const clipEdit = async (member) => ({
  caption: '',
  visibility: 'public',
  productIds: [],
  edit: { clips: [{ mediaId: (await member.upload(CLIP)).id, startMs: 0, endMs: 3000 }] },
});

describe('a write on another server, while Delete account is about to commit', () => {
  /** Starts the write once nearly everything is erased, and gives how it ended. */
  async function raceDeletion(member, write) {
    await member.call(api.block, { params: { id: (await shop.member()).id } });
    const goOn = await holdRows(sql`blocks where blocker_id = ${member.id}`);
    const deleting = member.call(api.deleteAccount);
    await stalled(deleting);
    const writing = write().catch((error) => error.message);
    await stalled(deleting, writing);
    await goOn();
    await deleting;
    return writing;
  }

  const call = (endpoint, input) => (member) => member.call(endpoint, input);
  const videoId = video.id;

  test.each([
    ['a follow', call(api.follow, { params: { id: other.id } })],
    ['a block', call(api.block, { params: { id: other.id } })],
    ['a comment', call(api.postComment, { body: { videoId, text: 'Late' } })],
    ['a share', call(api.shareVideo, { params: { id: videoId } })],
    ['a search', call(api.saveSearch, { body: { text: 'Late' } })],
    ['a feed', call(api.getFeed, { query: { tab: 'for_you' } })],
    ['preferences', call(api.savePreferences, { body: { itemIds: [4, 5, 6] } })],
    ['a cart line', call(api.putCartItem, { body: lineOf(product) })],
    ['a bank account', call(api.savePayoutAccount, { body: ACCOUNT })],
    ['a conversation', call(api.startConversation, { body: { userId: other.id } })],
    [
      'a report',
      call(api.report, { body: { targetType: 'video', targetId: videoId, reason: 'Late' } }),
    ],
    ['a view', (member) => sendEvents(member, { type: 'view', videoId })],
    ['a like', (member) => sendEvents(member, { type: 'like', videoId })],
    ['a tap', (member) => tap(member, videoId, product.id)],
    ['an order', (member) => placeOrder(member, product)],
    ['a product', (member) => listProduct(member)],
    ['an upload', (member) => member.upload(PHOTO)],
  ])('leaves no trace of %s, and is refused', async (_name, write) => {
    const member = await shop.creator();
    await member.call(api.setUpSeller, { body: { shopName: 'Closing down' } });
    const before = await storedFiles();
    expect(await raceDeletion(member, () => write(member.at(elsewhere)))).toMatch('not_signed_in');
    expect([await tracesOf(member), await storedFiles()]).toEqual([[], before]);
  });

  test('a message is refused, and the other side keeps only their own half', async () => {
    const member = await shop.shopper();
    const { id } = await member.call(api.startConversation, { body: { userId: other.id } });
    const socket = await member.at(elsewhere).connect();
    const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
    await raceDeletion(member, () => Promise.race([say(socket, id, 'Late'), dropped]));
    // The socket may be dropped before the send has ended, and this lock waits for the send.
    await (
      await holdRows(sql`conversations where id = ${id}`)
    )();
    expect(await tracesOf(member)).toEqual(['conversations.pair', 'dm_sides.peer_id']);
  });

  test.each([
    ['follow', (id) => [api.follow, { params: { id } }]],
    ['block', (id) => [api.block, { params: { id } }]],
    ['write to', (userId) => [api.startConversation, { body: { userId } }]],
  ])('whoever would %s the member finds nobody, and stays signed in', async (_name, request) => {
    const member = await shop.shopper();
    const write = () => other.at(elsewhere).call(...request(member.id));
    expect(await raceDeletion(member, write)).toMatch('not_found');
    expect(await tracesOf(member)).toEqual([]);
  });
});

test('Delete account waits for a write that began first, and erases it too', async () => {
  const member = await shop.shopper();
  const goOn = await holdRows(sql`video_stats where video_id = ${video.id}`);
  const viewing = sendEvents(member.at(elsewhere), { type: 'view', videoId: video.id });
  await stalled(viewing);
  const deleting = member.call(api.deleteAccount);
  await stalled(viewing, deleting);
  await goOn();
  await Promise.all([viewing, deleting]);
  expect(await tracesOf(member)).toEqual([]);
  expect(await runAudit(shop.context.db)).toEqual([]);
});

test("members who liked each other's videos leave at once, with no deadlock", async () => {
  const pair = [await shop.creator(), await shop.creator()];
  for (const [place, member] of pair.entries()) {
    const { id } = await publishVideo(shop, pair[1 - place]);
    await sendEvents(member, { type: 'like', videoId: id });
  }
  const warn = vi.spyOn(shop.context.log, 'warn');
  onTestFinished(() => warn.mockRestore());
  const goOn = await holdRows(sql`likes`);
  const leaving = pair.map((member) => member.call(api.deleteAccount));
  await stalled(...leaving);
  await goOn();
  await Promise.all(leaving);
  expect(warn).not.toHaveBeenCalled();
});

test('an order placed while the cover is replaced gets a picture that is kept', async () => {
  const [seller, buyer] = [await shop.seller(), await shop.shopper()];
  const [oldCover, newCover] = [await seller.upload(PHOTO), await seller.upload(PHOTO)];
  const wares = await listProduct(seller, { imageIds: [oldCover.id] });
  // The order has read the product, and waits to name its seller.
  const goOn = await holdRows(sql`users where id = ${seller.id}`);
  const buying = buy(buyer, wares);
  await stalled(buying);
  const edit = { params: { id: wares.id }, body: { imageIds: [newCover.id] } };
  await seller.call(api.updateProduct, edit);
  await shop.sweep();
  await goOn();
  const [{ imageUrl }] = (await buying).items;
  expect([imageUrl, (await fetch(shop.url + imageUrl)).status]).toEqual([newCover.url, 200]);
  await shop.sweep();
  await expect.poll(async () => (await fetch(shop.url + oldCover.url)).status).toBe(404);
});

describe('files that no row names yet', () => {
  const holdUploads = (member) => hold((tx) => lockByName(tx, `uploads ${member.id}`));

  // First, since the process keeps the machine's time and the others move the shop's.
  test('are swept after a kill just before a render and an upload commit', async () => {
    const member = await shop.creator();
    const before = await storedFiles();
    const { id } = await member.call(api.createVideo, { body: await clipEdit(member) });
    const holds = [await holdRows(sql`videos where id = ${id}`), await holdUploads(member)];
    // Or the process would also make the other videos' small renditions.
    await rowsOf(shop, `update videos set has_small_rendition = true where status = 'published'`);
    const doomed = await startServerProcess({ ...shop.env, RENDER_WORKERS: '1' });
    onTestFinished(() => doomed.kill());
    const uploading = member.at(doomed.url).upload(PHOTO);
    const rendering = new Promise(() => {});
    // The clip, the photo, and the two renditions with their cover.
    await expect.poll(storedFiles, { timeout: 90_000 }).toHaveLength(before.length + 5);
    await stalled(uploading, rendering);
    await doomed.kill();
    for (const goOn of holds) await goOn();
    expect(await storedFiles()).toHaveLength(before.length + 5);

    await member.call(api.deleteAccount);
    await shop.pass(10 * MINUTE_MS);
    await shop.sweep();
    await expect.poll(storedFiles).toEqual(before);
  });

  test('are left to their commit through a jump of the clock, but not for ever', async () => {
    const member = await shop.member();
    async function uploadDuring(wait) {
      const goOn = await holdUploads(member);
      const uploading = member.upload(PHOTO).catch((error) => error.message);
      await stalled(uploading);
      await wait();
      await goOn();
      return uploading;
    }
    const { url } = await uploadDuring(() => shop.pass(8 * DAY_MS));
    await shop.pass(10 * MINUTE_MS);
    expect((await fetch(shop.url + url)).status).toBe(200);

    const before = await storedFiles();
    const twoSweeps = () => shop.pass(10 * MINUTE_MS).then(shop.sweep);
    expect(await uploadDuring(twoSweeps)).toMatch('unavailable');
    expect(await storedFiles()).toEqual(before);
  });

  test('are all that is swept, even by a server on the wrong database', async () => {
    const before = await storedFiles();
    for (const file of before) await utimes(file, new Date(0), new Date(0));
    const mistaken = await openShop({ env: { DATA_DIR: shop.env.DATA_DIR } });
    onTestFinished(() => mistaken.close());
    await mistaken.pass(30 * DAY_MS);
    await mistaken.sweep();
    expect(await storedFiles()).toEqual(before);
  });
});
