import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { api, limits, type Video } from '@bogosa/contract';

import { INTERRUPTED } from '../server/src/features/videos/render/failures';
import { readSettings } from '../server/src/platform/settings';
import { startServer } from '../server/src/server';
import type { ServerEnvironment } from '../server/testing/process';
import { CLIP } from '../server/testing/world';
import { type Caller, unlessRefused } from './caller';
import type { World } from './world';

/** Two renditions and a cover. */
const FILES_PER_VIDEO = 3;

export async function upload(call: Caller, file: string): Promise<string> {
  const body = new FormData();
  body.set('file', await openAsBlob(file), path.basename(file));
  return (await call(api.uploadMedia, { body })).id;
}

/** Resolves once the video is accepted, while its render has yet to be done. */
export async function publish(world: World, creatorId: string): Promise<void> {
  const call = world.as(creatorId);
  const clips = [{ mediaId: await upload(call, CLIP), startMs: 0, endMs: limits.video.minMs }];
  const { id } = await call(api.createVideo, {
    idempotencyKey: randomUUID(),
    body: { caption: 'Made under fire', visibility: 'public', productIds: [], edit: { clips } },
  });
  world.acknowledged.videos.push({ id, creatorId });
}

/** Every server must serve every acknowledged file, whichever of them took it. */
export async function findMediaProblems(world: World, videos: Video[]): Promise<string[]> {
  const problems = videos
    .filter(({ failure }) => failure && failure.en !== INTERRUPTED.en)
    .map(({ id, failure }) => `Video ${id} failed: ${failure?.en}`);
  const addresses = videos.flatMap(({ coverUrl, renditions }) =>
    coverUrl ? [coverUrl, ...renditions.map(({ url }) => url)] : [],
  );
  for (const { id, buyerId, photoCount } of world.acknowledged.claims) {
    if (photoCount === 0) continue;
    const { photoUrls } = await world.as(buyerId)(api.getClaim, { params: { id } });
    if (photoUrls.length !== photoCount) problems.push(`Claim ${id} has lost its photo`);
    addresses.push(...photoUrls);
  }
  for (const address of addresses) {
    for (const url of world.urls) {
      const file = await unlessRefused(['not_found'], world.download(address, [url]));
      if (!file) problems.push(`${url} does not serve ${address}`);
    }
  }
  return problems;
}

/** With the fleet stopped: once the sweeps have run, kills have left no file that nothing names. */
export async function findStrayFiles(
  { town, clock, acknowledged }: World,
  videos: Video[],
  env: ServerEnvironment,
): Promise<string[]> {
  const settings = readSettings({ ...env, PORT: '0', LOG_LEVEL: 'error' });
  const server = await startServer(settings, { clock });
  // One run finds the orphans, and the next deletes them.
  await server.sweep();
  await server.sweep();
  const keys: string[] = [];
  for await (const key of server.context.store.keys()) keys.push(key);
  await server.stop();

  const published = videos.filter(({ status }) => status === 'published');
  const photos = acknowledged.claims.filter(({ photoCount }) => photoCount > 0);
  const expected = FILES_PER_VIDEO * (town.stalls.length + published.length) + photos.length;
  return keys.length === expected
    ? []
    : [`Stored files: found ${keys.length}, expected ${expected}`];
}
