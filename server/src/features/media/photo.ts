import sharp from 'sharp';

import { decodeHeic } from './heic';
import { unusable } from './problems';

/** SVG is left out, since it can refer to other files. */
export const PHOTO_TYPES = ['jpeg', 'png', 'webp', 'gif', 'avif', 'heic', 'heif'].map(
  (format) => `image/${format}`,
);
const MAX_SOURCE_PIXELS = 110_000_000;
const MAX_SIDE = 1440;

/** An upright sRGB JPEG of screen size. sharp writes no metadata, so the location is gone. */
export async function convertPhoto(file: string): Promise<Buffer> {
  const source = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height, compression } = await source.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_SOURCE_PIXELS) throw unusable('too_many_pixels');
  const picture =
    compression === 'hevc' ? await decodeHeic(file).catch(refuseAsDamaged) : source.autoOrient();
  return picture
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toBuffer()
    .catch(refuseAsDamaged);
}

function refuseAsDamaged(): never {
  throw unusable('cut_short');
}
