import { execFileSync } from 'node:child_process';
import { openAsBlob } from 'node:fs';
import { appendFile, copyFile, rm, stat, truncate } from 'node:fs/promises';

import { api, limits, MEGABYTE, MINUTE_MS } from '@bogosa/contract';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';

import { storedPath } from '../../../testing/videos';
import { readSettings } from '../../platform/settings';
import { atLeast, atMost, characters, firstOf, tryBounds } from './fields';
import { tryRate } from './rates';
import {
  CLIP_MB,
  clock,
  fixtures,
  newCreator,
  newMember,
  QUOTA_MB,
  shop,
  tally,
  times,
  WAITING,
} from './rig';

const DEFAULTS = readSettings({});
const smallClip = await fixtures.clip('small.mp4', { size: '16x16' });
const smallPhoto = await photoOf(8, 8);

async function photoOf(width, height, format = {}) {
  const file = fixtures.path(`${width}x${height}.jpg`);
  const picture = sharp({ create: { width, height, channels: 3, background: 'red' } });
  await picture.jpeg({ optimiseCoding: false, ...format }).toFile(file);
  return file;
}

/** A copy of exactly that size. To an MP4 the filling is a box to skip; a JPEG has ended by then. */
async function padded(file, bytes) {
  const copy = `${file}.${bytes}`;
  await copyFile(file, copy);
  const box = Buffer.from('sizefree');
  box.writeUInt32BE(bytes - (await stat(file)).size);
  await appendFile(copy, box);
  await truncate(copy, bytes);
  return copy;
}

const sending = (member, file) => async () => {
  const body = new FormData();
  body.set('file', await openAsBlob(file), 'upload');
  return member.send(api.uploadMedia, { body });
};

async function refusalOf(member, file) {
  const reply = await sending(member, file)();
  return [reply.status, (await reply.json()).code];
}

const publish = (creator, clips) =>
  creator.call(api.createVideo, {
    body: { caption: '', visibility: 'draft', productIds: [], edit: { clips } },
  });

async function rendered(creator, { id }) {
  const read = () => creator.call(api.getVideo, { params: { id } });
  await expect.poll(async () => (await read()).status, WAITING).not.toBe('processing');
  return read();
}

export const MEDIA_TRIALS = {
  async 'A clip: MP4, MOV, WebM or Matroska'(megabytes, ...more) {
    expect(DEFAULTS.maxUploadBytes).toBe(megabytes * MEGABYTE);
    const creator = await newCreator();
    await creator.upload(await padded(smallClip, CLIP_MB * MEGABYTE));
    const tooLong = await padded(smallClip, CLIP_MB * MEGABYTE + 1);
    expect(await refusalOf(creator, tooLong)).toEqual([413, 'too_large']);

    const [width, height] = more.slice(-2);
    const oneFrame = (size) => fixtures.clip(`${size}.mp4`, { size, seconds: 0.03, sound: null });
    const tooWide = await oneFrame(`${width + 2}x${height}`);
    expect(await refusalOf(creator, tooWide)).toEqual([400, 'too_many_pixels']);
    const { id: mediaId } = await creator.upload(await oneFrame(`${width}x${height}`));
    const clips = [
      ...times(5, () => ({ mediaId })),
      { mediaId: (await creator.upload(smallClip)).id },
    ];
    expect((await rendered(creator, await publish(creator, clips))).status).toBe('published');
  },

  async 'A photo: JPEG, PNG, WebP, GIF, AVIF or HEIC'(megabytes, megapixels) {
    const member = await newMember();
    const tooLong = await padded(smallPhoto, megabytes * MEGABYTE + 1);
    expect(await refusalOf(member, tooLong)).toEqual([413, 'too_large']);
    const tooWide = await photoOf(megapixels * 100 + 1, 10_000);
    expect(await refusalOf(member, tooWide)).toEqual([400, 'too_many_pixels']);
    // A progressive JPEG can only be decoded whole.
    const widest = await photoOf(megapixels * 100, 10_000, { progressive: true });
    const largest = await padded(widest, megabytes * MEGABYTE);
    expect(await tally(2, sending(member, largest))).toEqual({ 201: 2 });
  },

  async 'What one member holds, without rendered videos'(megabytes) {
    expect(DEFAULTS.memberQuotaBytes).toBe(megabytes * MEGABYTE);
    const [member, clip] = [await newMember(), await padded(smallClip, CLIP_MB * MEGABYTE)];
    const fitting = QUOTA_MB / CLIP_MB;
    expect(await tally(fitting + 1, sending(member, clip))).toEqual({ 201: fitting, 413: 1 });
    expect(await refusalOf(member, smallPhoto)).toEqual([413, 'quota_full']);
  },

  async "One member's uploads"(limit, minutes) {
    const rate = { limit, windowMs: minutes * MINUTE_MS, status: 201 };
    await tryRate(rate, sending(await newMember(), smallPhoto));
  },

  async 'Clips; length after trim and speed'(clips, shortest, longest) {
    const recipe = { seconds: longest + 1, size: '16x16', filters: 'fps=1', sound: null };
    const long = await fixtures.clip('long.mp4', recipe);
    // A length is judged to the tenth of a second.
    const inMs = (tenths) => tenths * 100;
    for (const length of [atLeast(shortest * 10, inMs), atMost(longest * 10, inMs)]) {
      const { answer, world } = await tryBounds('createVideo', async ({ owner }) => {
        const clip = { mediaId: (await owner.upload(long)).id, endMs: 100 };
        return {
          'edit.clips': atMost(clips, (count) => times(count, () => ({ ...clip }))),
          'edit.clips.0.endMs': length.map((ms) => ms - (clips - 1) * clip.endMs),
        };
      });
      await world.owner.call(api.removeVideo, { params: { id: answer.id } });
    }
  },

  async 'Caption; tags; subtitles'(caption, tags, lines, line) {
    const [fullLine] = characters(line);
    const subtitle = (index) => ({ startMs: index * 20, endMs: index * 20 + 20, text: fullLine });
    const { answer, world } = await tryBounds('createVideo', async ({ wares }) => {
      const products = await Promise.all(times(tags + 1, wares));
      return {
        caption: characters(caption),
        productIds: atMost(tags, firstOf(products.map(({ id }) => id))),
        'edit.subtitles': atMost(lines, (count) => times(count, subtitle)),
        'edit.subtitles.0.text': characters(line),
      };
    });
    expect((await rendered(world.owner, answer)).status).toBe('published');
  },

  async "A video's moments"(moments) {
    const { answer, world } = await tryBounds('updateVideo', {});
    const moment = { productId: answer.products[0].id, startMs: 0, endMs: 1000 };
    const [most, tooMany] = atMost(moments, (count) => ({
      params: { id: answer.id },
      body: { moments: times(count, () => moment) },
    }));
    expect(await world.owner.refusal(api.updateVideo, tooMany)).toMatchObject({ status: 400 });
    expect((await world.owner.call(api.updateVideo, most)).moments).toHaveLength(moments);
  },

  async 'One render; one subtitle draft'(renderMinutes, draftMinutes) {
    const creator = await newCreator();
    const clips = [{ mediaId: (await creator.upload(smallClip)).id }];
    onTestFinished(() => clock.hurryTimers(1));

    expect(limits.video.subtitleDraftMs).toBe(draftMinutes * MINUTE_MS);
    clock.hurryTimers(200);
    expect(await creator.refusal(api.draftSubtitles, { body: { edit: { clips } } })).toMatchObject({
      code: 'cannot_draft',
    });

    // ffmpeg waits for ever to read from a pipe that nothing writes to.
    const stored = storedPath(shop.context.settings, clips[0].mediaId);
    await rm(stored);
    execFileSync('mkfifo', [stored]);
    clock.hurryTimers(1000);
    expect(await rendered(creator, await publish(creator, clips))).toMatchObject({
      status: 'failed',
      failure: { en: expect.stringContaining(`more than ${renderMinutes} minutes`) },
    });
  },
};
