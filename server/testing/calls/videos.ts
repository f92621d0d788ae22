import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';

import { BOTH, members, MEMBERS, OK, OPERATORS, OWNER, withVisitors } from '../outcomes';
import { at, type Rows } from './rows';

export const videoRows = {
  createVideo: [
    members(400, 400, OK),
    async (w) => ({
      body: {
        caption: '',
        visibility: 'public',
        productIds: [(await w.wares()).id],
        coverMs: 0,
        edit: await w.edit(),
      },
    }),
  ],
  getSentVideo: [
    OWNER,
    async (w) => {
      const [key, edit] = [randomUUID(), await w.edit()];
      const body = { caption: '', visibility: 'draft' as const, productIds: [], edit };
      await w.owner.call(api.createVideo, { body, idempotencyKey: key });
      return { query: { key } };
    },
  ],
  getVideo: [withVisitors(BOTH, 404), (w) => at(w.video())],
  updateVideo: [
    OWNER,
    async (w) => at(w.video(), { body: { caption: 'New', productIds: [(await w.wares()).id] } }),
  ],
  removeVideo: [OWNER, (w) => at(w.video())],
  retryVideo: [OWNER, (w) => at(w.failedVideo(), { body: {} })],
  listMemberVideos: [withVisitors(MEMBERS, OK), (w) => at(w.owner)],
  listProductVideos: [withVisitors(MEMBERS, OK), (w) => at(w.product())],
  listPresets: [MEMBERS],
  listRecipes: [MEMBERS],
  // The owner gets as far as the transcriber, which has no Korean model.
  draftSubtitles: [
    members(400, 400, 409),
    async (w) => ({ body: { edit: await w.edit(), language: 'ko' } }),
  ],
  listFailedRenders: [OPERATORS],
  retryRender: [OPERATORS, (w) => at(w.failedVideo())],
} satisfies Rows;
