import { api } from '@bogosa/contract';
import { ipKeyGenerator } from 'express-rate-limit';

import type { Context } from '../../platform/context';
import { wholeList } from '../../platform/db';
import { route, type Route } from '../../platform/http/route';
import { refuseIfForwarded } from '../../platform/plugins';
import { Refusal } from '../../platform/refusal';
import { recordAgreement } from './agreements';
import type { Channels } from './code-sender';
import { channelFor, sendCode } from './codes';
import { becomeCreator, editProfile, requireMember, setUpSeller } from './members';
import { listPreferenceItems } from './preference-items';
import { hasSavedPreferences, readPreferences, savePreferences } from './preferences';
import {
  block,
  follow,
  listBlocked,
  listReported,
  readProfile,
  unblock,
  unfollow,
  unhideMember,
} from './relations';
import { endSession, refreshSession, signIn } from './sessions';

export function accountRoutes(ctx: Context, channels: Channels): Route[] {
  const { db } = ctx;
  return [
    route(api.requestCode, async ({ body: { contact }, request }) => {
      const channel = channelFor(channels, contact);
      if (channel.isDefault) refuseIfForwarded(request);
      await sendCode(ctx, channel, { contact, network: ipKeyGenerator(request.ip ?? '') });
    }),
    route(api.verifyCode, ({ body }) => signIn(ctx, body)),
    route(api.refreshTokens, ({ body }) => refreshSession(ctx, body.refreshToken)),
    route(api.signOut, ({ body }) => endSession(ctx, body.refreshToken)),

    route(api.getMe, async ({ memberId }) => ({
      ...(await requireMember(db, memberId)),
      isNew: !(await hasSavedPreferences(db, memberId)),
    })),
    route(api.acceptPolicies, async ({ memberId, body }) => {
      if (await recordAgreement(ctx, memberId, body.version)) return;
      throw new Refusal(409, 'policies_changed', {
        en: 'The terms have just changed. Please read them again',
        ko: '약관이 방금 바뀌었어요. 다시 확인해 주세요',
      });
    }),
    route(api.updateMe, ({ memberId, body }) => editProfile(ctx, memberId, body)),
    route(api.becomeCreator, ({ memberId }) => becomeCreator(db, memberId)),
    route(api.setUpSeller, ({ memberId, body }) => setUpSeller(ctx, memberId, body)),

    route(api.getProfile, ({ memberId, params }) => readProfile(db, memberId, params.id)),
    route(api.follow, ({ memberId, params }) => follow(ctx, memberId, params.id)),
    route(api.unfollow, ({ memberId, params }) => unfollow(db, memberId, params.id)),
    route(api.block, ({ memberId, params }) =>
      ctx.transaction((tx) => block(tx, memberId, params.id)),
    ),
    route(api.unblock, ({ memberId, params }) => unblock(db, memberId, params.id)),
    route(api.listBlocked, ({ memberId, query }) => listBlocked(db, memberId, query.cursor)),
    route(api.listReported, ({ memberId, query }) => listReported(db, memberId, query.cursor)),
    route(api.undoReport, ({ memberId, params }) => unhideMember(db, memberId, params.id)),

    route(api.listPreferenceItems, async () => wholeList(await listPreferenceItems(db))),
    route(api.getPreferences, async ({ memberId }) =>
      wholeList(await readPreferences(db, memberId)),
    ),
    route(api.savePreferences, async ({ memberId, body }) =>
      wholeList(await savePreferences(ctx, memberId, body.itemIds)),
    ),
  ];
}
