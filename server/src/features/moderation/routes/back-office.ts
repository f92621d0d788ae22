import { api } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { listStuckRefunds, retryRefund } from '../../checkout';
import { recordPayout, revealPayoutAccount, verifyPayoutAccount } from '../../earnings';
import { asOperator } from '../../operators';
import { retryRender } from '../../videos';
import { listFailedRenders } from '../failed-renders';
import { listPayees } from '../payees';

export function backOfficeRoutes(ctx: Context): Route[] {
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

    route(api.listStuckRefunds, async ({ query }) => {
      const page = await listStuckRefunds(ctx.db, query.cursor);
      const items = page.items.map((refund) => {
        const { id, orderId, paymentRef, amountKrw, failures, lastError, dueAt } = refund;
        const nextTryAt = dueAt.toISOString();
        return { id, orderId, paymentRef, amountKrw, failures, lastError, nextTryAt };
      });
      return { ...page, items };
    }),
    route(api.retryRefund, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'retry_refund', target: id }, (tx) =>
        retryRefund(ctx, tx, id),
      ),
    ),
    route(api.listFailedRenders, ({ query }) => listFailedRenders(ctx.db, query.cursor)),
    route(api.retryRender, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'retry_render', target: id }, (tx) =>
        retryRender(ctx, tx, id),
      ),
    ),
  ];
}
