import { api, pathOf, type Video } from '@bogosa/contract';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { prepared, type Placeholders } from '../../platform/db';
import { mediaKey, type StoredFile } from '../../platform/store';
import { placeFiles, removeStored, signedQueryFor, signedViewer } from '../media';
import { OUTPUT, SMALL } from './render/plan';
import { videos } from './tables';
import {
  type Audience,
  audience,
  EVERYONE,
  requireVisibleVideo,
  videoNotFound,
  type VideoRow,
} from './visibility';

const PARTS = {
  video: { extension: '.mp4', contentType: 'video/mp4' },
  small: { extension: '.small.mp4', contentType: 'video/mp4' },
  cover: { extension: '.jpg', contentType: 'image/jpeg' },
};
type Part = keyof typeof PARTS;

/** Stands for the viewer in an address made for the operators' console. */
const OPERATOR = 'operator';
const DELETE_BATCH = 200;

export interface VideoUrls {
  url: string;
  coverUrl: string;
}

function urlsOf(id: string, query: string): VideoUrls {
  return {
    url: pathOf(api.getVideoFile, { id }) + query,
    coverUrl: pathOf(api.getVideoCover, { id }) + query,
  };
}

/** A public video's addresses never change, because iOS caches by the whole address. */
export function videoUrls(
  ctx: Context,
  viewerId: string,
  video: Pick<VideoRow, 'id' | 'status'> & { audience: Audience },
): VideoUrls | { url: null; coverUrl: null } {
  if (video.status !== 'published') return { url: null, coverUrl: null };
  return urlsOf(
    video.id,
    video.audience === EVERYONE ? '' : signedQueryFor(ctx, video.id, viewerId),
  );
}

/** The small one's address carries the same signature as the video's own. */
export function renditionsOf({ url }: Pick<Video, 'url'>, hasSmall: boolean): Video['renditions'] {
  if (!url) return [];
  const small = { height: SMALL.height, url: url.replace('/video.mp4', '/small.mp4') };
  return [{ height: OUTPUT.height, url }, ...(hasSmall ? [small] : [])];
}

/** Lets an operator watch a published video, whatever its visibility. */
export function operatorVideoUrls(ctx: Context, videoId: string): VideoUrls {
  return urlsOf(videoId, signedQueryFor(ctx, videoId, OPERATOR));
}

const findState = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({ status: videos.status, audience, mediaId: videos.mediaId })
    .from(videos)
    .where(eq(videos.id, id)),
);

/** A signature only says who is asking; the video's present state decides. */
export async function findVideoPart(
  ctx: Context,
  id: string,
  part: Part,
  signature?: string,
): Promise<StoredFile> {
  const [video] = await findState(ctx.db, { id });
  if (video?.status !== 'published' || !video.mediaId) throw videoNotFound();
  if (video.audience !== EVERYONE) {
    const viewerId = signedViewer(ctx, id, signature);
    if (!viewerId) throw videoNotFound();
    if (viewerId !== OPERATOR) await requireVisibleVideo(ctx.db, viewerId, id);
  }
  const { extension, contentType } = PARTS[part];
  const reach = video.audience === EVERYONE ? 'public video' : 'private';
  return { key: mediaKey(video.mediaId, extension), contentType, reach };
}

export async function keepVideoFiles(
  ctx: Context,
  mediaId: string,
  scratchFiles: Partial<Record<Part, string>>,
): Promise<void> {
  const byExtension = Object.entries(scratchFiles).map(([part, file]) => [
    PARTS[part as Part].extension,
    file,
  ]);
  await placeFiles(ctx, mediaId, Object.fromEntries(byExtension));
}

export function videoFileOf(ctx: Context, mediaId: string, scratchFolder: string): Promise<string> {
  return ctx.store.localPath(mediaKey(mediaId, PARTS.video.extension), scratchFolder);
}

export async function deleteVideoFiles(ctx: Context, mediaId: string): Promise<void> {
  const extensions = Object.values(PARTS).map((part) => part.extension);
  await removeStored(ctx, mediaId, extensions);
}

export async function deleteRemovedVideoFiles(ctx: Context): Promise<void> {
  const removed = await ctx.db
    .select({ id: videos.id, mediaId: sql<string>`${videos.mediaId}` })
    .from(videos)
    .where(sql`${videos.status} = 'removed' and ${videos.mediaId} is not null`)
    .limit(DELETE_BATCH);
  for (const { id, mediaId } of removed) {
    await deleteVideoFiles(ctx, mediaId);
    await ctx.db.update(videos).set({ mediaId: null }).where(eq(videos.id, id));
  }
}
