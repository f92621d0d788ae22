import { createRequire } from 'node:module';

import { MEGABYTE } from '@bogosa/contract';
import escapeHtml from 'escape-html';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp, { type OverlayOptions } from 'sharp';

import { pictureKeyOf, type Preview } from './previews';

/** KakaoTalk crops every picture to 2:1. */
export const PICTURE = { width: 1200, height: 600 };

const MARGIN = 56;
const COVER_WIDTH = Math.round((PICTURE.height * 9) / 16);
const COLORS = {
  page: '#00182A',
  text: '#FFFFFF',
  muted: '#A0AEC0',
  price: '#FF6B00',
  brand: '#4CAF50',
};
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
);
/** The font has none of these, and would draw boxes. */
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f/gu;

/** Pango would break a Korean word at any syllable that no word joiner follows. */
const WITHIN_WORD = /(?<=[가-힣])(?=[가-힣])/g;

interface Paragraph {
  text: string | undefined;
  size: number;
  color: string;
  lines: number;
}

/** Counts a Latin letter as 0.6 of a Hangul syllable, which is square. */
function shortened(text: string, ems: number): string {
  let used = 0;
  const fitting = [...text]
    .filter((letter) => (used += letter < '\u1100' ? 0.6 : 1) <= ems)
    .join('');
  return fitting === text ? text : `${fitting.trimEnd()}…`;
}

async function typeset({ text = '', size, color, lines }: Paragraph, width: number) {
  const plain = text
    .replace(EMOJI, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!/[\p{L}\p{N}]/u.test(plain)) return [];
  const markup = escapeHtml(shortened(plain, lines * (width / size - 2))).replace(
    WITHIN_WORD,
    '\u2060',
  );
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${markup}</span>`,
      font: `NanumGothic Bold ${size}`,
      fontfile: FONT_FILE,
      width,
      wrap: 'word-char',
      spacing: Math.round(size / 5),
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return [{ input: data, height: info.height }];
}

async function draw({ kind, title, detail, price, handle, picture }: Preview): Promise<Buffer> {
  const layers: OverlayOptions[] = [];
  const pictureWidth = !picture ? 0 : kind === 'videos' ? COVER_WIDTH : PICTURE.height;
  if (picture) {
    const input = await sharp(await picture.read())
      .resize(pictureWidth, PICTURE.height)
      .toBuffer();
    layers.push({ input, left: 0, top: 0 });
  }

  const left = pictureWidth + MARGIN;
  const paragraphs: Paragraph[] = [
    { text: `Bogosa · @${handle}`, size: 28, color: COLORS.brand, lines: 1 },
    { text: title, size: 54, color: COLORS.text, lines: 3 },
    { text: detail, size: 36, color: COLORS.muted, lines: price ? 1 : 3 },
    { text: price, size: price && price.length > 10 ? 52 : 68, color: COLORS.price, lines: 2 },
  ];
  const width = PICTURE.width - left - MARGIN;
  const blocks = (await Promise.all(paragraphs.map((each) => typeset(each, width)))).flat();
  const gap = MARGIN / 2;
  const height = blocks.reduce((sum, block) => sum + block.height + gap, -gap);
  let top = Math.max(0, Math.round((PICTURE.height - height) / 2));
  for (const block of blocks) {
    layers.push({ input: block.input, left, top });
    top += block.height + gap;
  }

  return sharp({ create: { ...PICTURE, channels: 3, background: COLORS.page } })
    .composite(layers)
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Draws one picture at a time, and each only once while it is in demand. */
export function createPictures(): (preview: Preview) => Promise<Buffer> {
  const inTurn = pLimit(1);
  const drawn = new LRUCache<string, Buffer, Preview>({
    maxSize: 16 * MEGABYTE,
    sizeCalculation: (picture) => picture.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => inTurn(draw, context),
  });
  return (preview) => drawn.forceFetch(pictureKeyOf(preview), { context: preview });
}
