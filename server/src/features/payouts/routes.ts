import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { findPayoutAccount, savePayoutAccount } from './payout-accounts';
import { listPayouts } from './reading';

export function payoutRoutes(ctx: Context): Route[] {
  return [
    route(api.getPayoutAccount, async ({ memberId }) => ({
      account: await findPayoutAccount(ctx.db, memberId),
    })),
    route(api.savePayoutAccount, ({ memberId, body }) => savePayoutAccount(ctx, memberId, body)),
    route(api.listPayouts, ({ memberId, query }) => listPayouts(ctx.db, memberId, query.cursor)),
  ];
}
