import { MINUTE_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { openChannels } from './code-sender';
import { forgetExpiredCodes } from './codes';
import { seedPreferenceItems } from './preference-items';
import { accountRoutes } from './routes';
import { forgetExpiredSessions } from './sessions';

export { createAccessCheck } from './access';
export { versionToAccept } from './agreements';
export { eraseAccountOf } from './erase';
export {
  findOrCreateMember,
  lockMember,
  presentUser,
  requireMember,
  setAvatarUrl,
  userSummaryColumns,
} from './members';
export { byShopName, idsOfMembersNamed, searchMembers } from './member-search';
export { updatePreferenceItem } from './preference-items';
export { learnFrom } from './preferences';
export {
  hasBlocked,
  hideFromMember,
  isBlockedByAny,
  isFollowing,
  isHiddenFrom,
  isShownTo,
  listFollows,
  reportedMember,
  readProfile,
} from './relations';
export { issueAccessToken, startSession } from './sessions';
export {
  isSuspended,
  presentSuspension,
  requireMayPost,
  saveSuspension,
  suspensionOf,
} from './suspensions';
export { hiddenItems, preferenceItems, suspensions, users } from './tables';

export const accounts: Feature = async (ctx) => {
  await seedPreferenceItems(ctx.db);
  return {
    routes: accountRoutes(ctx, await openChannels(ctx.settings)),
    sweeps: [
      { name: 'expired codes', everyMs: MINUTE_MS, run: () => forgetExpiredCodes(ctx) },
      { name: 'expired sessions', everyMs: MINUTE_MS, run: () => forgetExpiredSessions(ctx) },
    ],
  };
};
