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
