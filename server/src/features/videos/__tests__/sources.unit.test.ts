import { spawnSync } from 'node:child_process';
import { mkdtemp, stat } from 'node:fs/promises';

import { NEUTRAL_PRESET } from '@bogosa/contract';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import {
  BLUE,
  colourAt,
  distance,
  ffmpeg,
  frameOf,
  inkOf,
  openFixtures,
  programs,
  RED,
} from '../../../../testing/clips';
import { probeClip } from '../../media';
import { encodeVideo, extractCover } from '../render/encode';

const fixtures = await openFixtures();
afterAll(() => fixtures.remove());

const X264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
const flipsAt = (seconds) => `vflip=enable='gte(t,${seconds})'`;
const workspace = async () => ({
  cwd: await mkdtemp(fixtures.path('work-')),
  signal: new AbortController().signal,
});

async function planOf(file, { startMs = 0, subtitles = [], speed = 1 } = {}) {
  const facts = await probeClip(programs, file);
  const clips = [{ file, facts, startMs, endMs: facts.durationMs }];
  return { clips, look: { ...NEUTRAL_PRESET, speed }, subtitles };
}

test.each(['mp4', 'mkv'])('a 2 s %s whose timestamps start at 10 s lasts 2 s', async (format) => {
  const late = await fixtures.clip(`late.${format}`, {
    seconds: 2,
    filters: flipsAt(1.5),
    encoding: `${X264} -c:a aac -output_ts_offset 10`,
  });
  const plan = await planOf(late, { startMs: 1000 });
  expect(plan.clips[0].facts.durationMs / 1000).toBeCloseTo(2, 0.8);
  const { video } = await encodeVideo(programs, plan, await workspace());
  expect(distance(colourAt(await frameOf(video, 300), 360, 200), RED)).toBeLessThan(12);
  expect(distance(colourAt(await frameOf(video, 700), 360, 200), BLUE)).toBeLessThan(12);
});

test('a voice on the second sound track is heard, in both renditions', async () => {
  const file = fixtures.path('two-tracks.mp4');
  await ffmpeg(
    ...['-i', await fixtures.clip('screen.mp4', { seconds: 1, sound: 'anullsrc' })],
    ...['-f', 'lavfi', '-i', 'sine=f=440:d=1', ...'-map 0 -map 1 -c:v copy'.split(' '), file],
  );
  const renditions = await encodeVideo(programs, await planOf(file), await workspace());
  for (const rendition of Object.values(renditions)) {
    const measure = ['-i', rendition, ...'-vn -af volumedetect -f null -'.split(' ')];
    const report = spawnSync(programs.ffmpegPath, measure).stderr.toString();
    expect(Number(/mean_volume: (\S+)/.exec(report)[1])).toBeGreaterThan(-21);
  }
});

test('the small rendition is the same picture at 360×640, in under 600 kbit/s', async () => {
  const grainy = await fixtures.clip('grainy.mp4', { filters: 'noise=alls=30:allf=t' });
  const { small } = await encodeVideo(programs, await planOf(grainy), await workspace());
  expect(await probeClip(programs, small)).toMatchObject({ pixels: 360 * 640 });
  expect(((await stat(small)).size * 8) / 3).toBeLessThan(600_000);
  const halves = await ffmpeg(
    '-i',
    small,
    ...'-frames:v 1 -vf crop=iw:200:0:0,scale=16:16 -pix_fmt rgb24 -f rawvideo -'.split(' '),
  );
  expect(distance([...halves.subarray(0, 3)], RED)).toBeLessThan(16);
});

test('the cover is the chosen frame, without the subtitle on it', async () => {
  const plan = await planOf(await fixtures.clip('flips.mp4', { filters: flipsAt(2) }), {
    startMs: 1000,
    speed: 2,
    subtitles: [{ startMs: 0, endMs: 2000, text: '촉촉해요' }],
  });
  plan.clips.push(plan.clips[0]);
  for (const [atMs, top] of [
    [400, RED],
    [600, BLUE],
    [1400, RED],
    [99_000, BLUE],
  ]) {
    const file = await extractCover(programs, plan, atMs, await workspace());
    const cover = await sharp(file).raw().toBuffer();
    expect(distance(colourAt(cover, 360, 200), top)).toBeLessThan(12);
    expect(inkOf(cover)).not.toContain(255);
  }
});

test('where the sound outlasts the picture, a cut or a cover there holds the last frame', async () => {
  const file = await fixtures.clip('tail.mp4', {
    seconds: 2,
    filters: `${flipsAt(0.5)},trim=end=1`,
  });
  const plan = await planOf(file, { startMs: 1500 });
  const { video } = await encodeVideo(programs, plan, await workspace());
  const cover = sharp(await extractCover(programs, plan, 99_000, await workspace()));
  for (const frame of [await frameOf(video, 200), await cover.raw().toBuffer()]) {
    expect(distance(colourAt(frame, 360, 200), BLUE)).toBeLessThan(12);
  }
});
