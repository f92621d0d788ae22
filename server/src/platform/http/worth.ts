import { api, type Endpoint } from '@bogosa/contract';
import type { Request } from 'express';

import type { Worth } from '../admission';

/** Null for a call that never waits its turn. */
type Valuation = Worth | null | ((request: Request) => Worth);

function hasTap({ body }: Request): boolean {
  const { events } = (body ?? {}) as { events?: ({ type?: unknown } | null)[] };
  return Array.isArray(events) && events.some((event) => event?.type === 'product_click');
}

const each = (valuation: Valuation, ...calls: Endpoint[]): [Endpoint, Valuation][] =>
  calls.map((call) => [call, valuation]);

const VALUATIONS = new Map([
  ...each(null, api.getHealth),
  ...each('payment', api.confirmPayment, api.receivePaymentCallback, api.payLocally),
  ...each('payment', api.returnFromPayment, api.returnFromPaymentByForm),
  ...each(
    'ordering',
    api.beginPayment,
    api.abandonCheckout,
    api.getPaymentMethod,
    api.listAddresses,
  ),
  ...each('ordering', api.placeOrder, api.getCheckout, api.getCheckoutDetails, api.refreshTokens),
  // A tap decides who earns, and the app places no order until it is stored.
  ...each((request) => (hasTap(request) ? 'ordering' : 'browsing'), api.sendEvents),
  ...each(({ query }) => (query.cursor ? 'ordinary' : 'browsing'), api.getFeed),
  ...each('browsing', api.sendVisitorViews),
]);

/** The calls of the feed and of buying, which are most of the traffic. */
export function isValued(endpoint: Endpoint): boolean {
  return VALUATIONS.has(endpoint);
}

/** What a call is worth when not all can be served. */
export function valuationOf(endpoint: Endpoint): Valuation {
  const valuation = VALUATIONS.get(endpoint);
  return valuation === undefined ? 'ordinary' : valuation;
}
