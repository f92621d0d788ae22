import * as yup from 'yup';

import { endpoint } from './endpoint';
import { choice, shown, text } from './fields';

export const MEDIA_KINDS = ['video', 'image'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const mediaSchema = yup.object({
  id: shown.id,
  kind: choice(MEDIA_KINDS).required(),
  url: shown.text,
  durationMs: shown.integer.optional(),
});
export type Media = yup.InferType<typeof mediaSchema>;

export interface PictureSize {
  width: number;
  height: number;
}

const MAX_SIDE = 1440;
const LONG_RATIO = 3;
/** Android draws no bitmap over 100 MB. */
const MAX_LONG_PIXELS = 24_000_000;
/** A JPEG can be little taller. */
const MAX_LONG_HEIGHT = 65_000;

/** A page of product details in one picture, made to be scrolled through. */
export function isLongPicture({ width, height }: PictureSize): boolean {
  return height > width * LONG_RATIO;
}

/** The size at which a picture is kept. A long one is limited by its width, so that it stays legible. */
export function storedSizeOf(picture: PictureSize): PictureSize {
  const { width, height } = picture;
  const scale = isLongPicture(picture)
    ? Math.min(
        1,
        MAX_SIDE / width,
        MAX_LONG_HEIGHT / height,
        Math.sqrt(MAX_LONG_PIXELS / (width * height)),
      )
    : Math.min(1, MAX_SIDE / Math.max(width, height));
  const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Media that is not public carries a signature for one viewer in its address. */
export const signedQuery = yup.object({ signature: text(500) });

export const mediaCalls = {
  uploadMedia: endpoint({
    summary: 'Upload a clip or a photo, as the multipart field `file`',
    method: 'post',
    path: '/media/upload',
    access: 'member',
    consumes: 'multipart/form-data',
    response: mediaSchema,
    status: 201,
  }),
  getMedia: endpoint({
    summary: 'Load a photo, or a raw clip of your own',
    method: 'get',
    path: '/media/:id',
    access: 'public',
    query: signedQuery,
    produces: '*/*',
  }),
};
