import { promisify } from 'node:util';

import { api, limits } from '@bogosa/contract';
import express from 'express';

import { route, type Route } from '../../platform/http/route';
import { refuseIfForwarded } from '../../platform/plugins';
import { LOCAL } from '../../platform/settings';
import { putCartItem, readCart, removeCartItem } from './cart';
import type { CheckoutContext } from './context';
import { cancelOrder, receiveOrder, shipOrder } from './fulfilment';
import { confirmPayment, receiveCallback } from './payments/confirming';
import { payLocally } from './payments/local-provider';
import { placeOrder } from './placing';
import { listPurchases, listSales, readCheckout, readCheckoutDetails, readOrder } from './reading';
import { testPaymentsOff } from './refusals';

const readRawBody = promisify(express.raw({ type: () => true, limit: limits.request.bodyBytes }));

export function checkoutRoutes(ctx: CheckoutContext): Route[] {
  const { db, settings } = ctx;
  return [
    route(api.placeOrder, ({ memberId, idempotencyKey, body }) =>
      placeOrder(ctx, { ...body, buyerId: memberId, idempotencyKey }),
    ),
    route(api.payLocally, async ({ memberId, body, request }) => {
      if (settings.paymentProvider === undefined) refuseIfForwarded(request);
      else if (settings.paymentProvider !== LOCAL) throw testPaymentsOff();
      return payLocally(ctx, memberId, body);
    }),
    route(api.confirmPayment, async ({ memberId, params, body }) => ({
      orders: await confirmPayment(ctx, memberId, { ...body, checkoutId: params.id }),
    })),
    route(api.receivePaymentCallback, async ({ request, response }) => {
      await readRawBody(request, response);
      const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      await receiveCallback(ctx, { body, headers: request.headers });
    }),

    route(api.getCheckoutDetails, ({ memberId }) => readCheckoutDetails(db, memberId)),
    route(api.getCheckout, ({ memberId, params }) => readCheckout(db, memberId, params.id)),
    route(api.listOrders, ({ memberId, query }) => listPurchases(db, memberId, query.cursor)),
    route(api.listSales, ({ memberId, query }) => listSales(db, memberId, query)),
    route(api.getOrder, ({ memberId, params }) => readOrder(db, memberId, params.id)),

    route(api.cancelOrder, ({ memberId, params }) => cancelOrder(ctx, memberId, params.id)),
    route(api.receiveOrder, ({ memberId, params }) => receiveOrder(ctx, memberId, params.id)),
    route(api.shipOrder, ({ memberId, params, body }) => shipOrder(ctx, memberId, params.id, body)),

    route(api.getCart, ({ memberId }) => readCart(db, memberId)),
    route(api.putCartItem, ({ memberId, body }) => putCartItem(ctx, memberId, body)),
    route(api.removeCartItem, ({ memberId, params }) => removeCartItem(ctx, memberId, params.id)),
  ];
}
