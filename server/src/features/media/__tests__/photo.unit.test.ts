import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { distance, ffmpeg, openFixtures } from '../../../../testing/clips';
import { convertPhoto } from '../photo';

const fixtures = await openFixtures();
afterAll(() => fixtures.remove());

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

test.each([
  [860, 20_000, 860, 20_000],
  [2880, 12_000, 1440, 6000],
  [1200, 2400, 720, 1440],
  [20_000, 860, 1440, 62],
  [100, 70_000, 93, 65_000],
])('a picture of %d×%d is kept at %d×%d', async (width, height, ...kept) => {
  await plain(width, height).png().toFile(fixtures.path('picture.png'));
  const stored = await sharp(await convertPhoto(fixtures.path('picture.png'))).metadata();
  expect([stored.width, stored.height]).toEqual(kept);
});

const bytes = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex');
const word = (value) => bytes(value.toString(16).padStart(8, '0'));
function box(type, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([word(content.length + 8), Buffer.from(type), content]);
}
function boxIn(file, type) {
  const start = file.indexOf(type) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/** sharp cannot write HEIC, so this wraps one HEVC frame of 64×64 as an iPhone does. */
async function heicOf(colour, profile) {
  const movie = fixtures.path('frame.mp4');
  await ffmpeg(
    ...['-f', 'lavfi', '-i', `color=0x${Buffer.from(colour).toString('hex')}:s=64x64`],
    ...'-frames:v 1 -c:v libx265 -pix_fmt yuvj420p'.split(' '),
    movie,
  );
  const mp4 = await readFile(movie);
  const frame = boxIn(mp4, 'mdat');
  const header = (frameAt) =>
    Buffer.concat([
      box('ftyp', 'heic', word(0), 'mif1heic'),
      box(
        'meta',
        word(0),
        box('hdlr', word(0), word(0), 'pict', Buffer.alloc(13)),
        box('pitm', bytes('00000000 0001')),
        box(
          'iloc',
          bytes('00000000 4400 0001 0001 0000 0001'),
          word(frameAt),
          word(frame.length - 8),
        ),
        box('iinf', bytes('00000000 0001'), box('infe', bytes('02000000 0001 0000'), 'hvc1\0')),
        box(
          'iprp',
          box(
            'ipco',
            boxIn(mp4, 'hvcC'),
            box('ispe', word(0), word(64), word(64)),
            box('colr', 'prof', profile),
          ),
          box('ipma', bytes('00000000 00000001 0001 03 81 02 03')),
        ),
      ),
    ]);
  await writeFile(
    fixtures.path('photo.heic'),
    Buffer.concat([header(header(0).length + 8), frame]),
  );
  return fixtures.path('photo.heic');
}

test('a HEIC in Display P3 keeps its colours in sRGB', async () => {
  const firstPixel = async (picture) => [...(await picture.raw().toBuffer()).subarray(0, 3)];
  const inP3 = await plain(8, 8, '#E02020').withIccProfile('p3').png().toBuffer();
  const unconverted = await firstPixel(sharp(inP3, { ignoreIcc: true }));
  const { icc } = await sharp(inP3).metadata();

  const stored = sharp(await convertPhoto(await heicOf(unconverted, icc)));
  expect(distance(unconverted, [0xe0, 0x20, 0x20])).toBeGreaterThan(15);
  expect(distance(await firstPixel(stored), [0xe0, 0x20, 0x20])).toBeLessThan(6);
});
