import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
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

const decoder = createRequire(import.meta.url).resolve('heic-decode');
const oneAtATime = pLimit(1);

/** sharp cannot decode an iPhone's HEIC, and the decoder that can would block for seconds. */
export function decodeHeic(file: string): Promise<Sharp> {
  return oneAtATime(async () => {
    const worker = new Worker(DECODE_IN_WORKER, {
      eval: true,
      execArgv: [],
      workerData: { decoder, file },
    });
    try {
      const [{ width, height, data }] = (await once(worker, 'message')) as [Pixels];
      return sharp(data, { raw: { width, height, channels: 4 } });
    } finally {
      await worker.terminate();
    }
  });
}
