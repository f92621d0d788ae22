import { sparkle } from './motifs';
import { BASELINE, PRODUCT_SIZE, productArt, productShadow } from './products';
import { FRAME } from './scenes';
import { blurred, line, path, place, repeat, WHITE, type Svg } from './svg';

/** A square picture, moved by ffmpeg expressions in the time `t` that repeat with the clip. */
export interface Sprite {
  art: Svg;
  size: number;
  centreX: string;
  centreY: string;
  radians?: string;
  /** Fades in and out over these seconds, and is hidden outside them. */
  visible?: { from: number; to: number };
}

const CENTRE = FRAME.width / 2;
const STAGE_Y = 806;
const HOT_PRODUCTS = ['ramyeon-pot', 'ceramic-mug', 'drip-kettle'];

type Spot = [x: number, y: number, scale: number];

const PAIR: Spot[] = [
  [250, 790, 1],
  [476, 818, 0.84],
];
const GROUP: Spot[] = [
  [360, 834, 0.66],
  [262, 776, 0.95],
  [452, 776, 0.9],
  [160, 812, 0.8],
  [546, 818, 0.62],
];

const wave = (period: number, phase = 0): string => `sin(2*PI*t/${period}+${phase})`;

function steam(x: string, y: number, seconds: number): Sprite[] {
  const wisps = repeat(3, (i) =>
    line(path(`M${60 + i * 40} 170q-22-34 0-66t0-66`), WHITE, 10, 0.75),
  );
  return [0, 0.25, 0.5].map((share) => ({
    art: blurred(wisps),
    size: 200,
    centreX: `${x}+8*${wave(2)}`,
    centreY: `${y}-30*(t-${share * seconds})`,
    visible: { from: share * seconds, to: (share + 0.5) * seconds },
  }));
}

function product(
  slug: string,
  [x, y, scale]: [string, number, number],
  lift: string,
  seconds: number,
  radians?: string,
): Sprite[] {
  const size = Math.round(PRODUCT_SIZE * scale);
  const centreY = `${y - BASELINE * scale + size / 2}-${lift}`;
  return [
    { art: productShadow(size / 2, size / 2, scale), size, centreX: x, centreY: `${y}` },
    { art: place(productArt(slug), 0, 0, scale), size, centreX: x, centreY, radians },
    ...(HOT_PRODUCTS.includes(slug) ? steam(x, y - 290 * scale, seconds) : []),
  ];
}

const float = (slug: string, seconds: number): Sprite[] =>
  product(
    slug,
    [`${CENTRE}`, STAGE_Y, 1.2],
    `18*(1-cos(4*PI*t/${seconds}))`,
    seconds,
    `0.06*${wave(seconds)}`,
  );

/** Each product holds the middle, then slides aside for the next. */
function carousel(slugs: string[], seconds: number): Sprite[] {
  const count = slugs.length;
  const turn = seconds / count;
  const step = `(floor(t/${turn})+(1-cos(PI*clip((mod(t,${turn})-${turn - 0.6})/0.6,0,1)))/2)`;
  return slugs.flatMap((slug, i) => {
    const x = `${CENTRE}+400*(mod(${i + count * 1.5}-${step},${count})-${count / 2})`;
    return product(slug, [x, STAGE_Y, 1.08], `8*(1-cos(2*PI*t/${turn}))`, seconds);
  });
}

/** The products stand together and hop in turn. */
function lineUp(slugs: string[], spots: Spot[], seconds: number): Sprite[] {
  const round = seconds / 2;
  return spots
    .flatMap(([x, y, scale], i) =>
      slugs
        .slice(i, i + 1)
        .map((slug) => ({ slug, x, y, scale, start: (i * (round - 0.6)) / slugs.length })),
    )
    .sort((a, b) => a.y - b.y)
    .flatMap(({ slug, x, y, scale, start }) =>
      product(
        slug,
        [`${x}`, y, scale],
        `20*(1-cos(2*PI*clip(mod(t,${round})-${start},0,1)))`,
        seconds,
      ),
    );
}

function staging(slugs: string[], seconds: number): Sprite[] {
  if (slugs.length === 1) return slugs.flatMap((slug) => float(slug, seconds));
  if (slugs.length === 3) return carousel(slugs, seconds);
  return lineUp(slugs, slugs.length === 2 ? PAIR : GROUP, seconds);
}

const ORNAMENT_SPOTS: Spot[] = [
  [128, 420, 0.9],
  [590, 400, 0.7],
  [186, 540, 0.5],
  [604, 570, 1],
];

const drifting = (motif: Svg, seconds: number): Sprite[] =>
  ORNAMENT_SPOTS.map(([x, y, scale], i) => ({
    art: place(motif, 40, 40, scale, i * 25 - 30),
    size: 80,
    centreX: `${x}+22*${wave(seconds, i * 2)}`,
    centreY: `${y}+26*${wave(seconds / 2, i)}`,
    radians: `0.5*${wave(seconds, i)}`,
  }));

const twinkling = (): Sprite[] =>
  [
    [250, 470],
    [480, 600],
    [226, 680],
    [462, 440],
  ].map(([x, y], i) => ({
    art: place(sparkle(), 30, 30, 0.9),
    size: 60,
    centreX: `${x}`,
    centreY: `${y}`,
    visible: { from: 0.2 + i * 1.2, to: 1.4 + i * 1.2 },
  }));

/** Everything that moves in a clip, back to front. */
export const choreograph = (slugs: string[], motif: Svg, seconds: number): Sprite[] => [
  ...drifting(motif, seconds),
  ...staging(slugs, seconds),
  ...twinkling(),
];
