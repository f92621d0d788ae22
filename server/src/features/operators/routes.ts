import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { endSessionsOf, signIn } from './sessions';

export function operatorRoutes(ctx: Context): Route[] {
  return [
    route(api.signInOperator, ({ body, request }) => signIn(ctx, body, String(request.ip))),
    route(api.signOutOperator, ({ operatorId }) => endSessionsOf(ctx.db, operatorId)),
  ];
}
