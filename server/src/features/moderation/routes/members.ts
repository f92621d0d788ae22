import { api } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { requireMember } from '../../accounts';
import { removeCommentsOf } from '../../comments';
import { asOperator } from '../../operators';
import { reviewMembers, setSuspension } from '../members';
import { resolveReportsOn } from '../reports';
import { dismissRemovals, readStanding } from '../standing';

export function memberRoutes(ctx: Context): Route[] {
  return [
    route(api.getStanding, ({ memberId }) => readStanding(ctx.db, memberId)),
    route(api.dismissRemoval, ({ memberId, params }) =>
      dismissRemovals(ctx.db, memberId, params.id),
    ),

    route(api.reviewMembers, ({ query }) => reviewMembers(ctx.db, query)),
    route(api.suspendMember, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'suspend_member', target: id }, (tx) =>
        setSuspension(ctx, tx, id, body.reason),
      ),
    ),
    route(api.liftSuspension, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'lift_suspension', target: id }, (tx) =>
        setSuspension(ctx, tx, id, null),
      ),
    ),
    route(api.takeDownCommentsOf, ({ operatorId, params: { id } }) =>
      asOperator(ctx, { operatorId, action: 'remove_all_comments', target: id }, async (tx) => {
        await requireMember(tx, id);
        await resolveReportsOn(tx, await removeCommentsOf(tx, id));
      }),
    ),
  ];
}
