import { api } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { buy, listProduct, openShop, statementOf, tap } from '../../../../testing';
import { CLIP } from '../../../../testing/world';
import { runAudit } from '../../audit';
import { placeFiles } from '../../media';
import { beginAttempt, endAttempt, renewLease } from '../render/queue';
import { on, request } from './helpers';

const shop = await openShop({ env: { RENDER_WORKERS: '0' } });
afterAll(() => shop.close());

const shortEdit = async (owner) => ({
  clips: [{ mediaId: (await owner.upload(CLIP)).id, endMs: 3000 }],
});

/** A creator, and their tries at publishing one draft. */
async function amending() {
  const author = await shop.creator();
  const [{ mediaId }] = (await shortEdit(author)).clips;
  const send = (endMs, details = {}) =>
    author.call(api.createVideo, {
      body: request({ clips: [{ mediaId, endMs }] }, { ...details, amend: true }),
      idempotencyKey: 'draft-1',
    });
  return { author, send };
}

async function finishRender({ id }) {
  const attempt = await beginAttempt(shop.context, id);
  await placeFiles(shop.context, attempt.attemptId, {});
  await endAttempt(shop.context, attempt, { mediaId: attempt.attemptId });
}

test('a repeated request, even a simultaneous one, makes one video', async () => {
  const author = await shop.creator();
  const input = { body: request(await shortEdit(author)), idempotencyKey: 'draft-1' };
  const [first, ...repeats] = await Promise.all(
    [1, 2, 3, 4].map(() => author.call(api.createVideo, input)),
  );
  expect(repeats.map((video) => video.id)).toEqual([first.id, first.id, first.id]);
  const changed = { ...input, body: { ...input.body, caption: 'Changed' } };
  expect(await author.refusal(api.createVideo, changed)).toMatchObject({
    status: 409,
    videoId: first.id,
  });
  expect((await author.call(api.listMemberVideos, on(author))).items).toHaveLength(1);
});

test('after a lost reply, the key finds the video as it now is, for its creator alone', async () => {
  const { author, send } = await amending();
  const byKey = { query: { key: 'draft-1' } };
  expect(await author.refusal(api.getSentVideo, byKey)).toMatchObject({ status: 404 });
  const video = await send(3000);
  await author.call(api.updateVideo, on(video, { visibility: 'draft' }));
  expect(await author.call(api.getSentVideo, byKey)).toMatchObject({
    video: { id: video.id, visibility: 'draft' },
    edit: { clips: [{ endMs: 3000 }] },
  });
  expect(await (await shop.creator()).refusal(api.getSentVideo, byKey)).toMatchObject({
    status: 404,
  });
  await author.call(api.removeVideo, on(video));
  expect(await author.refusal(api.getSentVideo, byKey)).toMatchObject({ status: 404 });
});

test('a repeat that amends gives one video, cut and described as last sent', async () => {
  const { send } = await amending();
  const { id } = await send(3000);
  const outdated = await beginAttempt(shop.context, id);
  await send(3000, { caption: 'Same cut' });
  expect(await renewLease(shop.context, outdated)).toBe(true);
  expect(await send(4000, { caption: 'Long' })).toMatchObject({
    id,
    durationSec: 4,
    caption: 'Long',
  });
  expect(await renewLease(shop.context, outdated)).toBe(false);
  const failure = { en: 'Damaged', ko: '손상' };
  await endAttempt(shop.context, await beginAttempt(shop.context, id), { failure });
  expect(await send(3000)).toMatchObject({ id, status: 'processing', durationSec: 3 });

  await finishRender({ id });
  expect(await send(3000, { caption: 'Out' })).toMatchObject({
    id,
    status: 'published',
    caption: 'Out',
  });
});

test('a published cut is replaced only on request, and its taps and earnings still count', async () => {
  const { author, send } = await amending();
  const [product, buyer] = [await listProduct(await shop.seller()), await shop.shopper()];
  const { id } = await send(3000, { productIds: [product.id] });
  await finishRender({ id });
  await tap(buyer, id, product.id);
  await buy(buyer, product);

  await expect(send(4000)).rejects.toThrow('already_published');
  await expect(send(100, { replace: true })).rejects.toThrow('wrong_length');
  expect(await buyer.call(api.getVideo, on({ id }))).toMatchObject({
    products: [{ id: product.id }],
  });

  const replace = () => send(4000, { replace: true });
  const [recut, repeat] = await Promise.all([replace(), replace()]);
  expect(recut).toMatchObject({ id: repeat.id, status: 'processing', durationSec: 4 });
  expect((await author.call(api.listMemberVideos, on(author))).items).toEqual([recut]);
  expect(await buy(buyer, product)).toMatchObject({ attributedVideoId: id });
  expect(await statementOf(author)).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  expect(await runAudit(shop.context.db)).toEqual([]);
});
