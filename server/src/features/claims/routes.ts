import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { cancelOrder } from './cancelling';
import { presentCase, readCase, requireCaseOf } from './cases';
import { decideAs, decline, refund, reject, withdraw } from './deciding';
import { findReturnAddress, openClaim } from './opening';
import { cancelAsOperator, decideAsOperator, refundAsOperator } from './operator-actions';
import { countUrgentOrders, reviewOrders } from './reviewing';

export function memberRoutes(ctx: Context): Route[] {
  return [
    route(api.cancelOrder, ({ memberId, params, body }) =>
      cancelOrder(ctx, memberId, params.id, body),
    ),
    route(api.openClaim, ({ memberId, params, idempotencyKey, body }) =>
      openClaim(ctx, { ...body, buyerId: memberId, orderId: params.id, idempotencyKey }),
    ),
    route(api.getClaim, async ({ memberId, params }) =>
      presentCase(ctx, requireCaseOf(memberId, await readCase(ctx.db, params.id)), memberId),
    ),
    route(api.getReturnAddress, async ({ memberId, params }) => ({
      returnTo: await findReturnAddress(ctx.db, memberId, params.id),
    })),
    route(api.approveClaim, ({ memberId, params, body }) =>
      decideAs(
        ctx,
        { memberId, party: 'seller', claimId: params.id },
        refund({ cause: 'claim', isRestocked: body.restock ?? false }),
      ),
    ),
    route(api.declineClaim, ({ memberId, params, body }) =>
      decideAs(ctx, { memberId, party: 'seller', claimId: params.id }, decline(body.note)),
    ),
    route(api.withdrawClaim, ({ memberId, params }) =>
      decideAs(ctx, { memberId, party: 'buyer', claimId: params.id }, withdraw),
    ),
  ];
}

export function consoleRoutes(ctx: Context): Route[] {
  return [
    route(api.reviewOrders, ({ operatorId, query }) => reviewOrders(ctx, operatorId, query)),
    route(api.countUrgentOrders, () => countUrgentOrders(ctx.db)),
    route(api.refundOrder, ({ operatorId, params, idempotencyKey, body }) =>
      refundAsOperator(ctx, operatorId, params.id, { ...body, idempotencyKey }),
    ),
    route(api.cancelOrderAsOperator, ({ operatorId, params, body }) =>
      cancelAsOperator(ctx, operatorId, params.id, body),
    ),
    route(api.upholdClaim, ({ operatorId, params, body }) =>
      decideAsOperator(
        ctx,
        { operatorId, action: 'uphold_claim', claimId: params.id },
        refund({ cause: 'operator', isRestocked: false, note: body.note }),
      ),
    ),
    route(api.rejectClaim, ({ operatorId, params, body }) =>
      decideAsOperator(
        ctx,
        { operatorId, action: 'reject_claim', claimId: params.id },
        reject(body.note),
      ),
    ),
  ];
}
