import { randomUUID } from 'node:crypto';

import { BOTH, MEMBERS, OK, withVisitors } from '../outcomes';
import { at, type Rows, withQuery } from './rows';

export const feedRows = {
  getFeed: [withVisitors(MEMBERS, OK), withQuery({ tab: 'for_you' })],
  explainVideo: [BOTH, (w) => at(w.video())],
  sendEvents: [
    MEMBERS,
    async (w) => ({
      body: {
        events: [
          { id: randomUUID(), type: 'watch', videoId: (await w.video()).id, watchMs: 1, ageMs: 1 },
        ],
      },
    }),
  ],
  sendVisitorViews: [
    withVisitors(MEMBERS, OK),
    async (w) => ({ body: { videoIds: [(await w.video('public')).id] } }),
  ],
  getVideoCreator: [withVisitors(MEMBERS, OK), (w) => at(w.video())],
  shareVideo: [BOTH, (w) => at(w.video())],
  unlikeVideo: [MEMBERS, (w) => at(w.video())],
} satisfies Rows;
