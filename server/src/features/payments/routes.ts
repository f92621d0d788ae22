import { api } from '@bogosa/contract';

import { route, type Route } from '../../platform/http/route';
import { refuseIfForwarded } from '../../platform/plugins';
import { LOCAL } from '../../platform/settings';
import { asOperator } from '../operators';
import { confirmPayment } from './confirming';
import type { PaymentContext } from './context';
import { payLocally } from './local-provider';
import { listStuckRefunds, retryRefund } from './refunds';
import { testPaymentsOff } from './refusals';

export function paymentRoutes(ctx: PaymentContext): Route[] {
  const { settings } = ctx;
  return [
    route(api.payLocally, async ({ memberId, body, request }) => {
      if (settings.paymentProvider === undefined) refuseIfForwarded(request);
      else if (settings.paymentProvider !== LOCAL) throw testPaymentsOff();
      return payLocally(ctx, { buyerId: memberId, ...body });
    }),
    route(api.confirmPayment, async ({ memberId, params, body }) => ({
      orders: await confirmPayment(ctx, memberId, { checkoutId: params.id, ...body }),
    })),

    route(api.listStuckRefunds, async ({ query }) => {
      const page = await listStuckRefunds(ctx.db, query.cursor);
      const items = page.items.map((refund) => {
        const { id, orderId, orderNumber, paymentRef, amountKrw, failures, lastError, dueAt } =
          refund;
        const nextTryAt = dueAt.toISOString();
        return { id, orderId, orderNumber, paymentRef, amountKrw, failures, lastError, nextTryAt };
      });
      return { ...page, items };
    }),
    route(api.retryRefund, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'retry_refund', target: id }, (tx) =>
        retryRefund(ctx, tx, id),
      ),
    ),
  ];
}
