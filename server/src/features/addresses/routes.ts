import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { wholeList } from '../../platform/db';
import { route, type Route } from '../../platform/http/route';
import { addAddress, listAddresses, removeAddress, updateAddress } from './address-book';

export function addressRoutes(ctx: Context): Route[] {
  return [
    route(api.listAddresses, ({ memberId }) => listAddresses(ctx.db, memberId).then(wholeList)),
    route(api.addAddress, ({ memberId, body, idempotencyKey }) =>
      addAddress(ctx, memberId, body, idempotencyKey).then(wholeList),
    ),
    route(api.updateAddress, ({ memberId, params, body }) =>
      updateAddress(ctx, memberId, params.id, body).then(wholeList),
    ),
    route(api.removeAddress, ({ memberId, params }) =>
      removeAddress(ctx, memberId, params.id).then(wholeList),
    ),
  ];
}
