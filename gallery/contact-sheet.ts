import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { Shot } from './photograph';

const COLUMNS = 4;
const GAP = 12;
const background = 'grey';

export async function saveContactSheet(file: string, shots: Shot[]): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  const pictures = shots.map(({ picture }) => picture);
  const grid = sharp(pictures, {
    join: { across: Math.min(COLUMNS, pictures.length), shim: GAP, background },
  });
  await sharp(await grid.png().toBuffer())
    .trim({ background, threshold: 0 })
    .toFile(file);
}
