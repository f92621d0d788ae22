import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const { resolve } = createRequire(import.meta.url);

interface Job {
  /** The source of an async function of the packages and the input. As text, it needs no file. */
  source: string;
  packages: string[];
  heapMb: number;
  /** The part for new objects. A small one is cleared more often, which trades time for memory. */
  youngHeapMb?: number;
  timeoutMs: number;
}

/** Runs a library that would block the event loop, in a thread whose memory goes when it ends. */
export async function runInWorker<Result>(job: Job, input: unknown): Promise<Result> {
  const script = `
    const { parentPort, workerData: { packages, input } } = require('node:worker_threads');
    (${job.source})(packages.map(require), input).then((result) => parentPort.postMessage(result));`;
  const worker = new Worker(script, {
    eval: true,
    execArgv: [],
    workerData: { packages: job.packages.map((name) => resolve(name)), input },
    resourceLimits: {
      maxOldGenerationSizeMb: job.heapMb,
      maxYoungGenerationSizeMb: job.youngHeapMb,
    },
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(job.timeoutMs) });
    return result as Result;
  } finally {
    await worker.terminate();
  }
}
