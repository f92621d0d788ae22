import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtemp, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { NEUTRAL_PRESET } from '@bogosa/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  BLACK,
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
import { encodeVideo } from '../render/encode';

const fixtures = await openFixtures();
afterAll(() => fixtures.remove());

const { signal } = new AbortController();

async function render(cuts, { look = {}, subtitles = [], facts = {} } = {}) {
  const clips = await Promise.all(
    cuts.map(async ([file, startMs, endMs]) => ({
      file,
      startMs,
      endMs,
      facts: { ...(await probeClip(programs, file)), ...facts },
    })),
  );
  const cwd = await mkdtemp(fixtures.path("it's: a, [folder]-"));
  const { video } = await encodeVideo(
    programs,
    { clips, look: { ...NEUTRAL_PRESET, ...look }, subtitles },
    { cwd, signal },
  );
  return video;
}

const describeFile = (file) =>
  JSON.parse(
    execFileSync(programs.ffprobePath, [
      '-v',
      'error',
      '-show_streams',
      '-show_format',
      '-of',
      'json',
      file,
    ]).toString(),
  );

/** Saves a clip as a phone held upright does: lying on its side, with a flag and a location. */
async function rotatedClip() {
  const sideways = await fixtures.clip('sideways.mov', { seconds: 1, filters: 'transpose=2' });
  const hasNewFlag = (await ffmpeg('-h', 'full')).includes('-display_rotation');
  const input = hasNewFlag
    ? ['-display_rotation', '-90', '-i', sideways]
    : ['-i', sideways, '-metadata:s:v', 'rotate=-90'];
  await ffmpeg(
    ...input,
    '-c',
    'copy',
    '-metadata',
    'location=+37.5665+126.9780/',
    fixtures.path('rotated.mov'),
  );
  return fixtures.path('rotated.mov');
}

describe.each([
  ['joined', {}],
  ['scaled down first, as 4K clips are', { pixels: 3840 * 2160 }],
])("phones' and browsers' clips, %s", (_way, facts) => {
  const kinds = {
    'rotated, with a location': null,
    '10-bit HDR': {
      filters:
        'format=gbrp,zscale=tin=iec61966-2-1:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le',
      encoding:
        '-c:v libx265 -preset ultrafast -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc -f mov',
    },
    'full range with 5.1 sound': { encoding: '-c:v libx264 -pix_fmt yuvj420p -ac 6 -f mp4' },
    'mute at 60 fps': { filters: 'fps=60', sound: null, encoding: '-c:v libx264 -f mp4' },
    'still during the trim': {
      filters: "select='not(mod(n,29))'",
      encoding: '-fps_mode vfr -c:v libx264 -f mp4',
    },
    'WebM of odd size with no duration': {
      filters: 'scale=181:321',
      encoding: '-c:v libvpx -c:a libopus -live 1 -f webm',
    },
    landscape: { size: '320x180', encoding: '-c:v libx264 -ar 22050 -f mp4' },
  };
  const names = Object.keys(kinds);
  let video;
  beforeAll(async () => {
    const files = await Promise.all(
      Object.entries(kinds).map(([name, recipe]) =>
        recipe ? fixtures.clip(name, { seconds: 1, ...recipe }) : rotatedClip(),
      ),
    );
    video = await render(
      files.map((file) => [file, 300, 700]),
      { facts },
    );
  });

  test.each(names)('%s: upright, in its own colours', async (name) => {
    const frame = await frameOf(video, names.indexOf(name) * 400 + 200);
    expect(distance(colourAt(frame, 4, 500), RED)).toBeLessThan(12);
    expect(distance(colourAt(frame, 715, 780), BLUE)).toBeLessThan(12);
    expect(distance(colourAt(frame, 360, 100), name === 'landscape' ? BLACK : RED)).toBeLessThan(
      12,
    );
  });

  test('the result is fast-start 720×1280 H.264 with stereo AAC, and tells no location', async () => {
    const report = describeFile(video);
    expect(report.streams).toMatchObject([
      {
        codec_name: 'h264',
        width: 720,
        height: 1280,
        pix_fmt: 'yuv420p',
        color_transfer: 'bt709',
        nb_frames: '84',
      },
      { codec_name: 'aac', channels: 2 },
    ]);
    expect(JSON.stringify(report)).not.toMatch(/"location|rotat|37\.56/);
    const bytes = await readFile(video);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});

describe('sound', () => {
  const onsets = (values, threshold, perSecond) =>
    [...values].flatMap((value, at) =>
      value > threshold &&
      values.subarray(Math.max(0, at - perSecond / 10), at).every((before) => before <= threshold)
        ? [(at * 1000) / perSecond]
        : [],
    );

  test.each([0.5, 1.5, 2])(
    'stays within 50 ms of the picture at %d× speed, around a mute clip',
    async (speed) => {
      const flash = "drawbox=c=white:t=fill:enable='between(t,0.99,1.09)'";
      const beep = "aevalsrc='0.5*sin(2*PI*880*t)*between(t,1,1.1)'";
      const marked = await fixtures.clip('marked.mp4', { seconds: 2, filters: flash, sound: beep });
      const mute = await fixtures.clip('mute.mp4', { seconds: 1, sound: null });
      const video = await render(
        [
          [marked, 770, 1230],
          [mute, 110, 320],
          [marked, 850, 1200],
        ],
        { look: { speed } },
      );

      const brightness = await ffmpeg(
        '-i',
        video,
        ...'-vf scale=1:1 -pix_fmt gray -f rawvideo -'.split(' '),
      );
      const envelope = await ffmpeg(
        '-i',
        video,
        ...'-af pan=mono|c0=c0,aeval=abs(val(0)),lowpass=60 -ar 1000 -f u8 -'.split(' '),
      );
      const [flashes, beeps] = [onsets(brightness, 200, 30), onsets(envelope, 133, 1000)];
      expect([flashes.length, beeps.length]).toEqual([2, 2]);
      [230 / speed, 820 / speed].forEach((dueMs, index) => {
        expect(Math.abs(flashes[index] - dueMs)).toBeLessThan(70);
        expect(Math.abs(flashes[index] - beeps[index])).toBeLessThan(50);
      });
    },
  );

  test('a quiet clip and a loud one come out equally loud', async () => {
    const quiet = await fixtures.clip('quiet.mp4', {
      seconds: 1,
      sound: 'sine=f=440,volume=-14dB',
    });
    const loud = await fixtures.clip('loud.mp4', { seconds: 1, sound: 'sine=f=440,volume=16dB' });
    const video = await render([
      [quiet, 0, 800],
      [loud, 0, 800],
    ]);
    const [first, second] = [0.1, 0.9].map((start) => {
      const { stderr } = spawnSync(programs.ffmpegPath, [
        '-ss',
        `${start}`,
        '-t',
        '0.6',
        '-i',
        video,
        ...'-vn -af volumedetect -f null -'.split(' '),
      ]);
      return Number(/mean_volume: (\S+)/.exec(stderr.toString())[1]);
    });
    expect(Math.abs(first - second)).toBeLessThan(1);
    expect(Math.abs(first + 18)).toBeLessThan(2);
  });
});

describe('subtitles', () => {
  const asTyped = [`"It's" 50%: a,b`, '{\\b1}bold{x}', 'a\\Nb\\hc\\', '똠방각하 ₩9', "';[v]%{pts}"];
  const unspaced = '가나다라마바사아자차'.repeat(8);
  const texts = [...asTyped, '👍', unspaced];
  const startOf = (text) => 200 + texts.indexOf(text) * 200;
  let video;
  beforeAll(async () => {
    const subtitles = texts.map((text) => ({
      text,
      startMs: startOf(text),
      endMs: startOf(text) + 200,
    }));
    video = await render([[await fixtures.clip('plain.mp4', { seconds: 2 }), 0, 1900]], {
      subtitles,
    });
  });

  const inkAt = async (ms) =>
    sharp(inkOf(await frameOf(video, ms)), { raw: { width: 720, height: 1280, channels: 1 } });

  /** The same text set by another engine, which knows nothing of subtitle mark-up. */
  function typeset(text, [family, font] = ['NanumGothic', 'nanum-gothic/700Bold/NanumGothic']) {
    const fontfile = createRequire(import.meta.url).resolve(
      `@expo-google-fonts/${font}_700Bold.ttf`,
    );
    return sharp({ text: { text, font: `${family} Bold 120`, fontfile } });
  }

  async function likeness(...pictures) {
    const [one, other] = await Promise.all(
      pictures.map(async (picture) => {
        const cropped = await sharp(await picture.png().toBuffer())
          .trim({ background: 'black' })
          .toBuffer();
        return sharp(cropped).resize(96, 12, { fit: 'fill' }).extractChannel(0).raw().toBuffer();
      }),
    );
    const dot = (left, right) => left.reduce((sum, value, at) => sum + value * right[at], 0);
    return dot(one, other) / Math.sqrt(dot(one, one) * dot(other, other));
  }

  test('are there during their time only', async () => {
    const shown = await Promise.all(
      [150, 200, 1550, 1600].map(async (ms) => inkOf(await frameOf(video, ms)).includes(255)),
    );
    expect(shown).toEqual([false, true, true, false]);
  });

  test.each(asTyped)('%s appears as typed', async (text) => {
    const ink = await inkAt(startOf(text) + 100);
    expect(await likeness(ink.clone(), typeset(text))).toBeGreaterThan(0.9);
    expect(await likeness(ink.clone(), typeset(text.slice(0, -1)))).toBeLessThan(0.9);
  });

  test('an emoji is drawn, not a box', async () => {
    const expected = typeset('👍\uFE0E', ['Noto Emoji', 'noto-emoji/700Bold/NotoEmoji']);
    const ink = await inkAt(startOf('👍') + 100);
    expect(await likeness(ink.clone(), expected)).toBeGreaterThan(0.75);
    expect(await likeness(ink.clone(), typeset('□'))).toBeLessThan(0.6);
  });

  test('eighty syllables with no space stay inside the frame', async () => {
    const { info } = await (
      await inkAt(startOf(unspaced) + 100)
    )
      .trim()
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBeLessThan(500);
    expect(info.height).toBeGreaterThan(250);
  });
});
