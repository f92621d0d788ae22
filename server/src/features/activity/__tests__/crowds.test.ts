import { api, DAY_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { isPostgres, openShop, sendEvents, setScene, type Shop, tap } from '../../../../testing';
import { changeCounts } from '../../videos';
import { rollUp } from '..';
import { lastTaps, viewings } from '../tables';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

it.runIf(isPostgres)("makes nobody wait for a video's figures, and loses none", async () => {
  const { creator, video, product } = await setScene(shop);
  const fans = await Promise.all(Array.from({ length: 12 }, () => shop.shopper()));
  const [params, videoId] = [{ id: video.id }, video.id];

  await shop.context.transaction(async (tx) => {
    await changeCounts(tx, [{ memberId: creator.id, videoId }]);
    await rollUp(tx, [{ videoId, creatorId: creator.id, at: shop.clock.now() }]);
    await Promise.all(
      fans.map(async (fan) => {
        await sendEvents(fan, { type: 'like', videoId }, { type: 'watch', videoId, watchMs: 2000 });
        await tap(fan, videoId, product.id);
        await fan.call(api.postComment, { body: { videoId, text: '좋아요' } });
      }),
    );
    await fans[0].call(api.unlikeVideo, { params });
  });

  await expect
    .poll(() => creator.call(api.getVideo, { params }))
    .toMatchObject({ viewCount: 12, likeCount: 11, commentCount: 12 });
  await expect
    .poll(() => creator.call(api.getFunnel, { params }))
    .toMatchObject({ views: 12, avgWatchMs: 2000, productClicks: 12 });
});

it('forgets old viewings and taps, but not that a like has taught', async () => {
  const { buyer, video, tapChip } = await setScene(shop);
  const fan = await shop.shopper();
  const rowsOf = (table, member) => shop.context.db.$count(table, sql`user_id = ${member.id}`);
  const kept = () =>
    Promise.all([rowsOf(lastTaps, buyer), rowsOf(viewings, buyer), rowsOf(viewings, fan)]);
  await sendEvents(buyer, { type: 'view', videoId: video.id });
  await sendEvents(fan, { type: 'like', videoId: video.id });
  await tapChip();

  await shop.pass(DAY_MS);
  expect(await kept()).toEqual([1, 1, 1]);
  await shop.pass(7 * DAY_MS);
  expect(await kept()).toEqual([0, 1, 1]);
  await shop.pass(84 * DAY_MS);
  expect(await kept()).toEqual([0, 0, 1]);
});

it.skipIf(isPostgres)('vacuums the tables that need it, and leaves the rest', async () => {
  const { db } = shop.context;
  await db.execute(sql`
    insert into allowances select n::text, '{}', '2000-01-01' from generate_series(1, 3000) n`);
  await shop.sweep();
  await db.execute(sql`select pg_stat_force_next_flush()`);
  await shop.sweep();
  const { rows } = await db.execute(
    sql`select relname from pg_stat_user_tables where vacuum_count > 0`,
  );
  expect(rows).toEqual([{ relname: 'allowances' }]);
});
