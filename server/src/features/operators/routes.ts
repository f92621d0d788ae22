import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { listActions } from './action-log';
import { endSessionsOf, signIn } from './sessions';

export function operatorRoutes(ctx: Context): Route[] {
  return [
    route(api.signInOperator, ({ body, request }) => signIn(ctx, body, String(request.ip))),
    route(api.signOutOperator, ({ operatorId }) => endSessionsOf(ctx.db, operatorId)),
    route(api.listOperatorActions, ({ query }) => listActions(ctx.db, query.cursor)),
  ];
}
