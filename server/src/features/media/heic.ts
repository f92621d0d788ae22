import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import type { PictureSize } from '@bogosa/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// Source text rather than a file, so that the server still bundles into one.
const DECODE_IN_WORKER = `
  const { readFileSync } = require('node:fs');
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoder)({ buffer: readFileSync(workerData.file) })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]));
`;

/** What one JPEG segment holds. A phone's profile takes under 1 kB. */
const MAX_PROFILE_BYTES = 65_519;

const decoder = createRequire(import.meta.url).resolve('heic-decode');
const oneAtATime = pLimit(1);

/** sharp cannot decode an iPhone's HEIC, and the decoder that can would block for seconds. */
function decodePixels(file: string): Promise<Pixels> {
  return oneAtATime(async () => {
    const worker = new Worker(DECODE_IN_WORKER, {
      eval: true,
      execArgv: [],
      workerData: { decoder, file },
    });
    try {
      return ((await once(worker, 'message')) as [Pixels])[0];
    } finally {
      await worker.terminate();
    }
  });
}

/** Puts an ICC profile in the segment that a JPEG has for it, straight after the file's marker. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from('\xFF\xE2..ICC_PROFILE\0\x01\x01', 'latin1');
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

/** The picture at that size. sharp converts colours only by a profile that it finds in a file. */
export async function decodeHeic(
  file: string,
  size: PictureSize,
  profile?: Buffer,
): Promise<Sharp> {
  const { width, height, data } = await decodePixels(file);
  const picture = sharp(data, { raw: { width, height, channels: 4 } }).resize(size);
  if (!profile || profile.length > MAX_PROFILE_BYTES) return picture;
  const unconverted = picture
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' });
  return sharp(withProfile(await unconverted.toBuffer(), profile));
}
