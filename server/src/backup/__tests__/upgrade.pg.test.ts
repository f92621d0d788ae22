import { api } from '@bogosa/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openShop } from '../../../testing';
import { openFixtures } from '../../../testing/clips';
import { createStorage } from '../../../testing/storage';
import { newId } from '../../platform/ids';
import { createSecretOnce } from '../../platform/secrets';
import { readSettings } from '../../platform/settings';
import { withDatabase } from '../archive';
import { backUp } from '../back-up';
import { migrateUpTo, schemaVersions } from '../migrations';
import { restore } from '../restore';
import { rowsOf, schemaVersion } from '../schema';

const newStorage = () => createStorage(process.env.TEST_CLUSTER_URL);
const [old, restored, files] = await Promise.all([newStorage(), newStorage(), openFixtures()]);
afterAll(() => Promise.all([old.remove(), restored.remove(), files.remove()]));

const FIRST_RELEASE = schemaVersions()[2];
const [seller, deleted, onSale, withdrawn, hidden, order] = Array.from({ length: 6 }, () =>
  newId(),
);
const photos = Object.fromEntries(
  ['avatar', 'onSale', 'hidden', 'ordered', 'withdrawn', 'removed'].map((name) => [name, newId()]),
);

const ROWS = `
  insert into users (id, handle, contact, avatar_url, created_at, deleted_at) values
    ('${seller}', 'seller', 'seller@example.test', '/media/${photos.avatar}', now(), null),
    ('${deleted}', 'deleted_1', null, null, now(), now());
  insert into media_files (id, owner_id, kind, bytes, content_type, created_at, is_only_avatar)
    select id, '${seller}', 'image', 1, 'image/jpeg', now(), id = '${photos.avatar}'
    from unnest('{${Object.values(photos)}}'::uuid[]) id;
  insert into products (id, image_ids, hidden_by, seller_id, title, description, price_krw, stock,
      options, preference_item_ids, search_text, created_at)
    select id::uuid, image_ids::uuid[], hidden_by, '${seller}', 'Cup', '', 900, 0, '{}', '{}', '', now()
    from (values
      ('${onSale}', '{${photos.onSale}}', null),
      ('${hidden}', '{${photos.hidden}}', 'operator'),
      ('${withdrawn}', '{${photos.ordered},${photos.withdrawn}}', 'seller')
    ) given (id, image_ids, hidden_by);
  insert into checkouts (id, buyer_id, idempotency_key, request_hash, from_cart, total_krw, status,
      expires_at, created_at)
    values ('${order}', '${deleted}', 'key', '', false, 900, 'cancelled', now(), now());
  insert into orders (id, checkout_id, buyer_id, seller_id, shop_name, status, total_krw, created_at)
    values ('${order}', '${order}', '${deleted}', '${seller}', 'Shop', 'cancelled', 900, now());
  insert into order_lines (id, order_id, product_id, title, image_id, qty, unit_price_krw,
      preference_item_ids)
    values ('${order}', '${order}', '${withdrawn}', 'Cup', '${photos.ordered}', 1, 900, '{}')`;

async function expectUpgraded(env) {
  const shop = await openShop({ env });
  onTestFinished(() => shop.close());
  await shop.sweep();
  const inUse = await rowsOf<{ id: string }>(
    shop.context.database.db,
    'select id from media_files where expires_at is null',
  );
  const kept = Object.keys(photos).filter((name) => inUse.some(({ id }) => id === photos[name]));
  expect(kept).toEqual(['avatar', 'onSale', 'hidden', 'ordered']);

  const member = await shop.member('seller@example.test');
  const coverOf = async (id) => (await member.call(api.getProduct, { params: { id } })).imageUrl;
  expect(await coverOf(onSale)).toBe(`/media/${photos.onSale}`);
  expect(await coverOf(withdrawn)).toBeNull();
}

test("the first release's data, and a backup of it, keep every photo that is shown", async () => {
  const settings = readSettings(old.env);
  await createSecretOnce(settings);
  await withDatabase(settings, async (database) => {
    await migrateUpTo(database, FIRST_RELEASE);
    await database.db.executeSql(ROWS);
  });

  await backUp(settings, files.path('old.tgz'));
  // Servers of that release may still be running on it.
  expect(await withDatabase(settings, ({ db }) => schemaVersion(db))).toBe(FIRST_RELEASE);
  await restore(readSettings(restored.env), files.path('old.tgz'));

  await expectUpgraded(old.env);
  await expectUpgraded(restored.env);
});

test('a backup of a later version is refused', async () => {
  await expect(
    withDatabase(readSettings(old.env), (database) => migrateUpTo(database, 'yet to come')),
  ).rejects.toThrow('Upgrade, then restore');
});
