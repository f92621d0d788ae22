import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { api, limits, type Media, MEGABYTE, MINUTE_MS, pathOf } from '@bogosa/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';

import { takeAllowance } from '../../platform/allowance';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Db, lockByName } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal, refusalOf } from '../../platform/refusal';
import { mediaKey, type StoredFile } from '../../platform/store';
import { imageUrl, isKept } from './claim';
import { adoptFiles, placeFiles } from './orphans';
import { convertPhoto, PHOTO_TYPES } from './photo';
import { probeClip } from './probe';
import { signedQueryFor, signedViewer } from './signatures';
import { removeStored, withScratchFolder } from './store';
import { mediaFiles } from './tables';

/** Writes at most `maxBytes` into the folder and gives the file's path, or null if there was more. */
export type Receiver = (folder: string, maxBytes: number) => Promise<string | null>;

type NewMedia = Pick<typeof mediaFiles.$inferSelect, 'kind' | 'contentType' | 'clip'>;

function tooLarge(maxBytes: number): Refusal {
  const size = `${(maxBytes / MEGABYTE).toLocaleString('en-US')} MB`;
  return new Refusal(413, 'too_large', {
    en: `This file is too large. The limit is ${size}`,
    ko: `파일이 너무 커요. ${size}까지 올릴 수 있어요`,
  });
}

function quotaFull(): Refusal {
  return new Refusal(413, 'quota_full', {
    en: 'Your upload space is full. Clips are cleared a day after they are published or left unused',
    ko: '업로드 공간이 가득 찼어요. 게시했거나 쓰지 않은 클립은 하루 뒤에 정리돼요',
  });
}

async function roomLeft(ctx: Context, db: Db, ownerId: string): Promise<number> {
  const [held] = await db
    .select({ bytes: sql`coalesce(sum(${mediaFiles.bytes}), 0)`.mapWith(Number) })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.ownerId, ownerId), isKept(ctx.clock.now())));
  return Math.max(0, ctx.settings.memberQuotaBytes - (held?.bytes ?? 0));
}

async function keep(ctx: Context, ownerId: string, file: string, media: NewMedia): Promise<string> {
  const id = newId();
  const { size: bytes } = await stat(file);
  await placeFiles(ctx, id, { '': file });
  try {
    await ctx.transaction(async (tx) => {
      await lockByName(tx, `uploads ${ownerId}`);
      if (bytes > (await roomLeft(ctx, tx, ownerId))) throw quotaFull();
      const createdAt = ctx.clock.now();
      const expiresAt = later(createdAt, limits.upload.unusedForMs);
      await tx.insert(mediaFiles).values({ ...media, id, ownerId, bytes, createdAt, expiresAt });
      await adoptFiles(tx, id);
    });
  } catch (error) {
    // After any other failure the commit may yet have happened, so the file is left to the sweep.
    if (refusalOf(error)) await removeStored(ctx, id);
    throw error;
  }
  return id;
}

async function keepPhoto(
  ctx: Context,
  ownerId: string,
  file: string,
  folder: string,
): Promise<Media> {
  if ((await stat(file)).size > limits.upload.photoBytes) throw tooLarge(limits.upload.photoBytes);
  const jpeg = path.join(folder, 'photo.jpg');
  await writeFile(jpeg, await convertPhoto(file));
  const id = await keep(ctx, ownerId, jpeg, {
    kind: 'image',
    contentType: 'image/jpeg',
    clip: null,
  });
  return { id, kind: 'image', url: imageUrl(id) };
}

/** Stores a photo that is already on this machine as an upload. */
export function addPhoto(ctx: Context, ownerId: string, file: string): Promise<Media> {
  return withScratchFolder(ctx.settings, (folder) => keepPhoto(ctx, ownerId, file, folder));
}

export async function acceptUpload(
  ctx: Context,
  ownerId: string,
  receive: Receiver,
): Promise<Media> {
  await takeAllowance(ctx.db, ctx.clock.now(), {
    key: `upload ${ownerId}`,
    limit: limits.upload.perTenMinutes,
    windowMs: 10 * MINUTE_MS,
  });
  const room = await roomLeft(ctx, ctx.db, ownerId);
  const { maxUploadBytes } = ctx.settings;

  return withScratchFolder(ctx.settings, async (folder) => {
    const file = await receive(folder, Math.min(room, maxUploadBytes));
    if (!file) throw room < maxUploadBytes ? quotaFull() : tooLarge(maxUploadBytes);
    // By content: the name and type that came with it are only the sender's word.
    const { mime = '' } = (await fileTypeFromFile(file).catch(() => undefined)) ?? {};
    if (PHOTO_TYPES.includes(mime)) return keepPhoto(ctx, ownerId, file, folder);

    const clip = await probeClip(ctx.settings, file);
    const contentType = mime.startsWith('video/') ? mime : 'video/mp4';
    const id = await keep(ctx, ownerId, file, { kind: 'video', contentType, clip });
    const url = pathOf(api.getMedia, { id }) + signedQueryFor(ctx, id, ownerId);
    return { id, kind: 'video', url, durationMs: clip.durationMs };
  });
}

/** The caller has checked that this viewer may see it. */
export function privatePhotoUrl(ctx: Context, id: string, viewerId: string): string {
  return imageUrl(id) + signedQueryFor(ctx, id, viewerId);
}

/** Photos are public unless made private. A raw clip is its owner's alone. */
export async function findUpload(
  ctx: Context,
  id: string,
  signature?: string,
): Promise<StoredFile> {
  const [media] = await ctx.db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.id, id), not(mediaFiles.isReleased), isKept(ctx.clock.now())));
  const isPhoto = media?.kind === 'image';
  const viewerId = signedViewer(ctx, id, signature);
  const isAllowed =
    media?.kind === 'private_image' ? viewerId !== null : viewerId === media?.ownerId;
  if (!media || !(isPhoto || isAllowed)) throw notFound();
  return {
    key: mediaKey(id),
    contentType: media.contentType,
    reach: isPhoto ? 'public photo' : 'private',
  };
}
