import { limits, storedSizeOf } from '@bogosa/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { decodeHeic } from './heic';
import { unusable } from './problems';

/** SVG is left out, since it can refer to other files. */
export const PHOTO_TYPES = ['jpeg', 'png', 'webp', 'gif', 'avif', 'heic', 'heif'].map(
  (format) => `image/${format}`,
);
/** Some formats can only be decoded whole, so photos larger than this take turns. */
const LARGE_PIXELS = 16_000_000;
const oneAtATime = pLimit(1);

// No photo is read twice, and the cache would keep each one's decoder with all its memory.
sharp.cache(false);

/** An upright sRGB JPEG of screen size. sharp writes no metadata, so the location is gone. */
export async function convertPhoto(file: string): Promise<Buffer> {
  const source = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { autoOrient: upright, compression, icc } = await source.metadata().catch(refuseAsDamaged);
  const pixels = upright.width * upright.height;
  if (pixels > limits.upload.photoPixels) throw unusable('too_many_pixels');
  const size = storedSizeOf(upright);
  const convert = async (): Promise<Buffer> =>
    (compression === 'hevc' ? await decodeHeic(file, size, icc) : source.autoOrient().resize(size))
      .flatten({ background: 'white' })
      .jpeg({ quality: 84 })
      .toBuffer();
  return (pixels > LARGE_PIXELS ? oneAtATime(convert) : convert()).catch(refuseAsDamaged);
}

function refuseAsDamaged(): never {
  throw unusable('cut_short');
}
