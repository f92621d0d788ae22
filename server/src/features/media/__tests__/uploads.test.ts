import { existsSync } from 'node:fs';
import { appendFile, readdir, readFile, utimes, writeFile } from 'node:fs/promises';

import { api, DAY_MS, HOUR_MS, MEGABYTE } from '@bogosa/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buy, listProduct, openShop, storedPath } from '../../../../testing';
import { ffmpeg, openFixtures } from '../../../../testing/clips';
import { PHOTO } from '../../../../testing/world';
import { withScratchFolder } from '..';
import { clearAbandonedScratch } from '../store';

const [shop, fixtures] = await Promise.all([
  openShop({ env: { RENDER_WORKERS: '0', MAX_UPLOAD_MB: '2', MEMBER_QUOTA_MB: '3' } }),
  openFixtures(),
]);
afterAll(() => Promise.all([shop.close(), fixtures.remove()]));

const member = await shop.seller();
const clip = await fixtures.clip('가로 영상 (1).mp4', {
  encoding: '-c:v libx264 -preset ultrafast -movflags +faststart',
});
const photo = fixtures.path('photo.mp4');
await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'red' } })
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
  .jpeg()
  .toFile(photo);

const statusOf = async (address) => (await fetch(shop.url + address)).status;

const isOnDisk = ({ id }) => existsSync(storedPath(shop.context.settings, id));

function refusalOf(content, sender = member, field = 'file') {
  const body = new FormData();
  body.set(field, new Blob([content], { type: 'video/mp4' }), 'clip.mp4');
  return sender.refusal(api.uploadMedia, { body });
}

describe('photos', () => {
  test('are known by their content, and come out upright, resized and with no location', async () => {
    const { kind, url } = await member.upload(photo);
    const served = await sharp(await (await fetch(shop.url + url)).arrayBuffer()).metadata();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect([kind, served.width, served.height, served.exif]).toEqual([
      'image',
      960,
      1440,
      undefined,
    ]);
  });

  test("become one's own avatar, and nobody else's", async () => {
    const { id, url } = await member.upload(photo);
    expect(await member.call(api.setAvatar, { body: { imageId: id } })).toMatchObject({
      avatarUrl: url,
    });
    expect(
      await (await shop.member()).refusal(api.setAvatar, { body: { imageId: id } }),
    ).toMatchObject({ status: 400 });
    expect(
      await member.refusal(api.setAvatar, { body: { imageId: (await member.upload(clip)).id } }),
    ).toMatchObject({ status: 400 });
    expect(await member.call(api.setAvatar, { body: { imageId: null } })).toMatchObject({
      avatarUrl: null,
    });
  });

  test('are served no more once they stop being the avatar, unless a product shows them', async () => {
    const seller = await shop.seller();
    const [face, logo] = [await seller.upload(photo), await seller.upload(photo)];
    await listProduct(seller, { imageIds: [logo.id] });
    for (const imageId of [face.id, face.id, logo.id, null]) {
      await seller.call(api.setAvatar, { body: { imageId } });
    }
    await shop.sweep();
    expect([await statusOf(face.url), await statusOf(logo.url)]).toEqual([404, 200]);
  });

  test('that leave a product can be put on another for a day', async () => {
    const seller = await shop.seller();
    const { id, url } = await seller.upload(PHOTO);
    await seller.call(api.deleteProduct, { params: await listProduct(seller, { imageIds: [id] }) });
    await shop.sweep();
    await shop.pass(DAY_MS - HOUR_MS);
    expect(await statusOf(url)).toBe(404);
    await listProduct(seller, { imageIds: [id] });
    await shop.pass(DAY_MS);
    expect(await statusOf(url)).toBe(200);
  });

  test('that leave a product are deleted, unless a product, avatar or order shows them', async () => {
    const seller = await shop.seller();
    const photos = {};
    for (const name of ['ordered', 'removed', 'shared', 'face', 'last']) {
      photos[name] = await seller.upload(PHOTO);
    }
    const { ordered, shared, face, last } = photos;
    async function kept() {
      await shop.sweep();
      await shop.pass(DAY_MS);
      const names = Object.keys(photos).filter((name) => isOnDisk(photos[name]));
      for (const [name, { url }] of Object.entries(photos)) {
        expect(await statusOf(url)).toBe(names.includes(name) ? 200 : 404);
      }
      return names;
    }
    const product = await listProduct(seller, {
      imageIds: Object.values(photos).map(({ id }) => id),
    });
    const sibling = await listProduct(seller, { imageIds: [shared.id] });
    await seller.call(api.setAvatar, { body: { imageId: face.id } });
    expect((await buy(await shop.shopper(), product)).items[0].imageUrl).toBe(ordered.url);

    const params = { id: product.id };
    await seller.call(api.updateProduct, { params, body: { imageIds: [last.id] } });
    expect(await kept()).toEqual(['ordered', 'shared', 'face', 'last']);
    await seller.call(api.deleteProduct, { params });
    expect(await kept()).toEqual(['ordered', 'shared', 'face']);
    expect(await seller.call(api.getProduct, { params })).toMatchObject({ imageUrl: null });
    await seller.call(api.deleteProduct, { params: { id: sibling.id } });
    await seller.call(api.setAvatar, { body: { imageId: null } });
    expect(await kept()).toEqual(['ordered']);
  });
});

describe('clips', () => {
  test("are probed, and are their owner's alone", async () => {
    const { id, kind, url, durationMs } = await member.upload(clip);
    expect([kind, Math.round(durationMs / 100)]).toEqual(['video', 30]);
    expect(
      Buffer.from(await (await fetch(shop.url + url)).arrayBuffer()).equals(await readFile(clip)),
    ).toBe(true);
    expect(await statusOf(`/media/${id}`)).toBe(404);
    expect(await statusOf(url.replace(member.id, (await shop.member()).id))).toBe(404);
  });

  test('a file that cannot be used is refused with its cause', async () => {
    const [whole, jpeg] = [await readFile(clip), await readFile(photo)];
    await ffmpeg('-i', clip, '-vn', '-c', 'copy', fixtures.path('sound.mp4'));
    const soundOnly = await readFile(fixtures.path('sound.mp4'));
    for (const [content, code] of [
      [soundOnly, 'no_picture'],
      [soundOnly.subarray(0, 4000), 'cut_short'],
      [whole.subarray(0, whole.length / 2), 'cut_short'],
      [jpeg.subarray(0, jpeg.length / 2), 'cut_short'],
      ['', 'not_media'],
      ['Just a note', 'not_media'],
      ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'not_media'],
    ]) {
      expect(await refusalOf(content)).toMatchObject({ status: 400, code });
    }
    expect(await refusalOf(whole, member, 'upload')).toMatchObject({
      status: 400,
      code: 'no_file',
    });
    expect(await member.refusal(api.uploadMedia, { body: {} })).toMatchObject({
      status: 400,
      code: 'no_file',
    });
  });

  test('a playlist that points at a good clip is not followed', async () => {
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${clip}\n#EXT-X-ENDLIST\n`;
    for (const content of [playlist, `ffconcat version 1.0\nfile '${clip}'\n`]) {
      expect(await refusalOf(content)).toMatchObject({ status: 400, code: 'not_media' });
    }
  });
});

describe('limits and clean-up', () => {
  test('an oversized file is refused, not cut short and kept', async () => {
    const [sender, whole] = [await shop.member(), await readFile(clip)];
    for (const bytes of [2 * MEGABYTE + 1, 5 * MEGABYTE]) {
      expect(await refusalOf(Buffer.concat([whole], bytes), sender)).toMatchObject({
        status: 413,
        message: 'This file is too large. The limit is 2 MB',
      });
    }
    expect(await readdir(`${shop.env.DATA_DIR}/scratch`)).toEqual([]);
  });

  test('the quota holds against simultaneous uploads, and frees up with time', async () => {
    const [sender, large] = [await shop.member(), fixtures.path('large.mp4')];
    await writeFile(large, await readFile(clip));
    await appendFile(large, Buffer.alloc(1.7 * MEGABYTE));
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => sender.upload(large)));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await refusalOf(await readFile(large), sender)).toMatchObject({
      status: 413,
      code: 'quota_full',
    });
    await shop.pass(DAY_MS);
    expect(await sender.upload(large)).toMatchObject({ kind: 'video' });
  });

  test('a photo that nothing shows any more gives its space back a day later', async () => {
    const [seller, filler] = [await shop.seller(), fixtures.path('filler.mp4')];
    const { id, url } = await seller.upload(PHOTO);
    const product = await listProduct(seller, { imageIds: [id] });
    const photoBytes = (await (await fetch(shop.url + url)).arrayBuffer()).byteLength;
    await writeFile(
      filler,
      Buffer.concat([await readFile(clip)], (3 * MEGABYTE - photoBytes) >> 1),
    );
    await seller.call(api.deleteProduct, { params: { id: product.id } });
    await shop.sweep();
    await shop.pass(HOUR_MS);
    for (let halves = 0; halves < 2; halves++) await seller.upload(filler);
    await expect(seller.upload(PHOTO)).rejects.toThrow('quota_full');

    await shop.pass(DAY_MS - HOUR_MS);
    await writeFile(filler, await sharp(PHOTO).resize(8).toBuffer());
    expect(await seller.upload(filler)).toMatchObject({ kind: 'image' });
  });

  test("unused uploads go after a day; a product's photo stays until its owner is erased", async () => {
    const [used, unused] = [await member.upload(photo), await member.upload(photo)];
    const onDisk = () => [used, unused].map(isOnDisk);
    await listProduct(member, { imageIds: [used.id] });
    await shop.pass(DAY_MS);
    expect([await statusOf(used.url), await statusOf(unused.url), ...onDisk()]).toEqual([
      200,
      404,
      true,
      false,
    ]);

    await member.call(api.deleteAccount);
    expect(await statusOf(used.url)).toBe(404);
    await shop.sweep();
    expect(onDisk()).toEqual([false, false]);
  });
});

test('work in progress outlasts a jump of the clock, and abandoned work does not', async () => {
  const { settings } = shop.context;
  const realNow = Date.now();
  const jumped = vi.spyOn(Date, 'now').mockReturnValue(realNow + 7 * DAY_MS);
  onTestFinished(() => jumped.mockRestore());
  await withScratchFolder(settings, async (folder) => {
    await clearAbandonedScratch(settings);
    expect(existsSync(folder)).toBe(true);
    const longAgo = new Date(realNow - 2 * DAY_MS);
    await utimes(folder, longAgo, longAgo);
    await clearAbandonedScratch(settings);
    expect(existsSync(folder)).toBe(false);
  });
});
