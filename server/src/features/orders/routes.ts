import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { correctShipment, receiveOrder, shipOrder } from './fulfilment';
import { listPurchases, listSales } from './listing';
import { changeAddress } from './readdressing';
import { readCheckout, readCheckoutDetails, readOrder } from './reading';

export function orderRoutes(ctx: Context): Route[] {
  const { db } = ctx;
  return [
    route(api.getCheckoutDetails, ({ memberId }) => readCheckoutDetails(db, memberId)),
    route(api.getCheckout, ({ memberId, params }) => readCheckout(db, memberId, params.id)),
    route(api.listOrders, ({ memberId, query }) => listPurchases(db, memberId, query.cursor)),
    route(api.listSales, ({ memberId, query }) => listSales(db, memberId, query)),
    route(api.getOrder, ({ memberId, params }) => readOrder(db, memberId, params.id)),

    route(api.changeOrderAddress, ({ memberId, params, body }) =>
      changeAddress(ctx, memberId, params.id, body),
    ),
    route(api.receiveOrder, ({ memberId, params }) => receiveOrder(ctx, memberId, params.id)),
    route(api.shipOrder, ({ memberId, params, body }) => shipOrder(ctx, memberId, params.id, body)),
    route(api.correctShipment, ({ memberId, params, body }) =>
      correctShipment(ctx, memberId, params.id, body),
    ),
  ];
}
