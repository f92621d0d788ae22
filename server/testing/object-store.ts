import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

import { superviseChild } from './children';
import { freePort } from './ports';
import { findProgram } from './programs';

export interface ObjectStore {
  /** The settings for an empty place in it. */
  newPlace(): Record<'S3_URL' | 'S3_ACCESS_KEY' | 'S3_SECRET_KEY', string>;
  stop(): Promise<void>;
}

/** In CI a missing SeaweedFS is a failure. Elsewhere, what needs it is left out. */
export const USES_OBJECT_STORE = Boolean(findProgram('weed') || process.env.CI);

const BUCKET = 'shop';
const READY_TRIES = 120;

/** Starts a private, throw-away SeaweedFS on loopback. */
export async function startObjectStore(): Promise<ObjectStore> {
  const weed = findProgram('weed');
  if (!weed) throw new Error('SeaweedFS is missing. Run `npm run setup`.');
  const folder = await mkdtemp(path.join(tmpdir(), 'bogosa-weed-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'shop', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const port of ['port', 'port.grpc']) ports[`${part}.${port}`] = await freePort();
  }
  const options = Object.entries({
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(weed, ['server', ...options], { cwd: folder, env: { HOME: folder } });
  const running = await superviseChild(child, /Start Seaweed S3 API Server/, 'SIGKILL');

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  const write = (): Promise<unknown> =>
    client.send(new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'yes' }));
  // It listens some time before it has a volume to write to.
  for (let tries = 1; ; tries++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: BUCKET })).catch(() => {});
      await write();
      break;
    } catch (error) {
      if (tries === READY_TRIES) throw error;
      await pause(250);
    }
  }
  // The second write waits some 20 s for its other volumes, longer than the server would.
  await write();

  return {
    newPlace: () => ({
      S3_URL: `${endpoint}/${BUCKET}/${randomUUID()}`,
      S3_ACCESS_KEY: accessKey,
      S3_SECRET_KEY: secretKey,
    }),
    async stop() {
      await running.end('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
