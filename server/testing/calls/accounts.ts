import { randomUUID } from 'node:crypto';

import { startSession } from '../../src/features/accounts';
import { ANYONE, members, MEMBERS, NOT_ONESELF, OK, withVisitors } from '../outcomes';
import { BUSINESS } from '../payouts';
import { PHOTO } from '../world';
import { at, type Prepare, type Rows, withBody } from './rows';

const refreshToken: Prepare = async (w) => ({
  body: await startSession(w.shop.context, w.owner.id),
});

export const accountRows = {
  getHealth: [ANYONE],
  requestCode: [ANYONE, () => ({ body: { contact: `${randomUUID()}@example.test` } })],
  verifyCode: [ANYONE, async (w) => ({ body: await w.code() })],
  refreshTokens: [ANYONE, refreshToken],
  signOut: [ANYONE, refreshToken],
  getMe: [MEMBERS],
  updateMe: [
    MEMBERS,
    () => ({ body: { handle: randomUUID().slice(0, 8), displayName: '이름', bio: '' } }),
  ],
  setAvatar: [
    members(400, 400, OK),
    async (w) => ({ body: { imageId: (await w.owner.upload(PHOTO)).id } }),
  ],
  becomeCreator: [MEMBERS],
  setUpSeller: [MEMBERS, () => ({ body: { shopName: randomUUID(), business: BUSINESS } })],
  deleteAccount: [MEMBERS],
  getProfile: [withVisitors(MEMBERS, OK), (w) => at(w.owner)],
  follow: [NOT_ONESELF, (w) => at(w.owner)],
  unfollow: [MEMBERS, (w) => at(w.owner)],
  block: [NOT_ONESELF, (w) => at(w.owner)],
  unblock: [MEMBERS, (w) => at(w.owner)],
  listBlocked: [MEMBERS],
  listReported: [MEMBERS],
  undoReport: [MEMBERS, (w) => at(w.owner)],
  listPreferenceItems: [ANYONE],
  getPreferences: [MEMBERS],
  savePreferences: [MEMBERS, withBody({ itemIds: [1, 2, 3] })],
} satisfies Rows;
