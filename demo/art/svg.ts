/** A fragment of SVG markup. */
export type Svg = string;

/** An SVG element without its paint or closing bracket, so that it can be painted twice. */
type Shape = `<${string}`;

export const WHITE = '#FFFFFF';
export const GOLD = '#E2B866';

export const box = (x: number, y: number, width: number, height: number, radius = 0): Shape =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`;

export const oval = (x: number, y: number, rx: number, ry = rx): Shape =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"`;

export const path = (outline: string): Shape => `<path d="${outline}"`;

export const flat = (shape: Shape, fill: string, opacity = 1): Svg =>
  `${shape} fill="${fill}" opacity="${opacity}"/>`;

export const line = (shape: Shape, colour: string, width: number, opacity = 1): Svg =>
  `${shape} fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

const shadedAs =
  (shade: string) =>
  (shape: Shape, colour: string): Svg =>
    flat(shape, colour) + flat(shape, `url(#${shade})`);

/** Three ways to give a shape volume, all lit from the upper left. */
export const cylinder = shadedAs('cylinder');
export const soft = shadedAs('soft');
export const metal = shadedAs('metal');

export const gleam = (x: number, y: number, height: number): Svg =>
  flat(box(x, y, 9, height, 4.5), WHITE, 0.55);

export const glow = (x: number, y: number, radius: number): Svg =>
  flat(oval(x, y, radius), 'url(#glow)');

export const shadow = (x: number, y: number, radius: number): Svg =>
  flat(oval(x, y, radius, radius * 0.16), 'url(#shadow)');

export const text = (
  words: string,
  x: number,
  y: number,
  size: number,
  colour: string,
  weight = 700,
): Svg =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${colour}" font-family="Noto Sans CJK KR" text-anchor="middle">${words}</text>`;

export const place = (art: Svg, x: number, y: number, scale = 1, degrees = 0): Svg =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">${art}</g>`;

export const repeat = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

type Stop = [offset: number, colour: string, opacity: number];

const stops = (list: Stop[]): Svg =>
  list
    .map(
      ([at, colour, opacity]) =>
        `<stop offset="${at}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
    )
    .join('');

export function verticalBlend(shape: Shape, top: string, bottom: string): Svg {
  const id = `blend${top}${bottom}`.replaceAll('#', '');
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops([
    [0, top, 1],
    [1, bottom, 1],
  ])}</linearGradient>`;
  return gradient + flat(shape, `url(#${id})`);
}

const SHADE = '#2A1420';

const DEFINITIONS = `<defs>
<linearGradient id="cylinder">${stops([
  [0, SHADE, 0.14],
  [0.1, SHADE, 0],
  [0.11, WHITE, 0],
  [0.26, WHITE, 0.34],
  [0.55, WHITE, 0],
  [0.56, SHADE, 0],
  [0.92, SHADE, 0.22],
  [1, SHADE, 0.14],
])}</linearGradient>
<linearGradient id="metal">${stops([
  [0, SHADE, 0.25],
  [0.25, WHITE, 0.75],
  [0.45, WHITE, 0],
  [0.75, SHADE, 0.32],
  [1, WHITE, 0.15],
])}</linearGradient>
<linearGradient id="soft" x2="0.6" y2="1">${stops([
  [0, WHITE, 0.3],
  [0.45, WHITE, 0],
  [0.46, SHADE, 0],
  [1, SHADE, 0.2],
])}</linearGradient>
<radialGradient id="glow">${stops([
  [0, '#FFF3C9', 0.9],
  [0.45, '#FFE29A', 0.35],
  [1, '#FFE29A', 0],
])}</radialGradient>
<radialGradient id="shadow">${stops([
  [0, SHADE, 0.42],
  [0.55, SHADE, 0.2],
  [1, SHADE, 0],
])}</radialGradient>
<filter id="blur" filterUnits="userSpaceOnUse" x="-100" y="-200" width="920" height="1500"><feGaussianBlur stdDeviation="4"/></filter>
</defs>`;

export const blurred = (art: Svg): Svg => `<g filter="url(#blur)">${art}</g>`;

export const svgDocument = (art: Svg, width: number, height = width): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${DEFINITIONS}${art}</svg>`,
  );
