import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { decodeHeic } from './heic';
import { UnusableMediaError } from './problems';

const PHOTO_TYPES = ['jpg', 'png', 'webp', 'gif', 'avif', 'heic'];
const MAX_SOURCE_PIXELS = 110_000_000;
const MAX_SIDE = 1440;

/** Judges by content, never by name, and leaves out SVG, which can refer to other files. */
export async function isPhoto(file: string): Promise<boolean> {
  return PHOTO_TYPES.includes((await fileTypeFromFile(file))?.ext ?? '');
}

/** An upright sRGB JPEG of screen size. sharp writes no metadata, so the location is gone. */
export async function convertPhoto(file: string): Promise<Buffer> {
  const source = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height, compression } = await source.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_SOURCE_PIXELS) throw new UnusableMediaError('too_many_pixels');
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
  throw new UnusableMediaError('cut_short');
}
