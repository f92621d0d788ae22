import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { asOperator } from '../operators';
import { listPayees } from './payees';
import { revealPayoutAccount, verifyPayoutAccount } from './payout-accounts';
import { recordPayout } from './payouts';

export function consoleRoutes(ctx: Context): Route[] {
  return [
    route(api.listPayees, ({ query }) => listPayees(ctx.db, query)),
    route(api.revealPayoutAccount, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'view_payout_account', target: id }, (tx) =>
        revealPayoutAccount(ctx, tx, id),
      ),
    ),
    route(api.verifyPayoutAccount, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'verify_payout_account', target: id }, (tx) =>
        verifyPayoutAccount(tx, id, body.revision),
      ),
    ),
    route(api.recordPayout, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'record_payout', target: id }, (tx) =>
        recordPayout(ctx, tx, { ...body, creatorId: id, operatorId }),
      ),
    ),
  ];
}
