import * as yup from 'yup';

import { shownAddressSchema } from './addresses';
import { cancellationSchema, claimSchema, orderRefundSchema } from './claims';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, integer, shown, text } from './fields';
import { limits } from './limits';
import { shipmentSchema } from './shipments';

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Every way in which an order can move. */
export const ORDER_TRANSITIONS = {
  pay: { from: ['pending_payment'], to: 'paid' },
  fail_payment: { from: ['pending_payment'], to: 'cancelled' },
  give_up: { from: ['pending_payment'], to: 'cancelled' },
  expire: { from: ['pending_payment'], to: 'cancelled' },
  ship: { from: ['paid'], to: 'shipped' },
  cancel: { from: ['paid'], to: 'cancelled' },
  seller_cancel: { from: ['paid'], to: 'cancelled' },
  operator_cancel: { from: ['paid'], to: 'cancelled' },
  receive: { from: ['shipped'], to: 'delivered' },
  auto_deliver: { from: ['shipped'], to: 'delivered' },
  refund: { from: ['cancelled', 'shipped', 'delivered'], to: 'refunded' },
} as const satisfies Record<string, { from: OrderStatus[]; to: OrderStatus }>;
export type OrderTransition = keyof typeof ORDER_TRANSITIONS;

export const ORDER_MOVES = [
  'place',
  ...(Object.keys(ORDER_TRANSITIONS) as OrderTransition[]),
] as const;
export type OrderMove = (typeof ORDER_MOVES)[number];

/** What can happen to an order without moving it. */
export type OrderNews =
  | 'change_address'
  | 'late'
  | 'correct_shipment'
  | 'claim'
  | 'approve'
  | 'decline'
  | 'escalate'
  | 'withdraw'
  | 'reject'
  | 'operator_refund'
  | 'refund_part';

export const orderLineSchema = yup.object({
  productId: shown.id,
  title: shown.text,
  imageUrl: shown.text.nullable(),
  option: shown.text.nullable(),
  qty: shown.integer,
  refundedQty: shown.integer,
  /** The units that are neither refunded nor under a claim. */
  claimableQty: shown.integer,
  unitPriceKrw: shown.integer,
  attributedVideoId: shown.id.nullable(),
});
export type OrderLine = yup.InferType<typeof orderLineSchema>;

export const orderSchema = yup.object({
  id: shown.id,
  /** What people call it by. */
  number: shown.text,
  checkoutId: shown.id,
  buyerId: shown.id,
  sellerId: shown.id,
  shopName: shown.text,
  items: shown.list(orderLineSchema),
  totalKrw: shown.integer,
  /** Null once the buyer has deleted their account. */
  address: shownAddressSchema.nullable(),
  addressChangedAt: shown.time.nullable(),
  attributedVideoId: shown.id.nullable(),
  status: choice(ORDER_STATUSES).required(),
  paymentRef: shown.text.nullable(),
  carrier: shown.text.nullable(),
  trackingNo: shown.text.nullable(),
  /** When an unpaid order expires. */
  expiresAt: shown.time,
  /** It should have shipped by now, and has not. */
  isLate: shown.flag,
  shipmentCorrectedAt: shown.time.nullable(),
  /** When a shipped order counts as delivered without the buyer's word. Null while claimed on. */
  deliversAt: shown.time.nullable(),
  /** For a delivered order: when the buyer can no longer claim. */
  claimableUntil: shown.time.nullable(),
  claims: shown.list(claimSchema),
  refunds: shown.list(orderRefundSchema),
  /** What has been given back, or is on its way. */
  refundedKrw: shown.integer,
  /** Some of that is still on its way. */
  isRefundOwed: shown.flag,
  history: shown.list(
    yup.object({
      move: choice(ORDER_MOVES).required(),
      status: choice(ORDER_STATUSES).required(),
      at: shown.time,
    }),
  ),
  /** For the seller only. */
  proceeds: yup
    .object({ grossKrw: shown.integer, commissionKrw: shown.integer, netKrw: shown.integer })
    .optional()
    .default(undefined),
  createdAt: shown.time,
});
export type Order = yup.InferType<typeof orderSchema>;

/** The lines that are not wholly refunded, each with the units that are left. */
export function keptLines(lines: OrderLine[]): OrderLine[] {
  return lines
    .map((line) => ({ ...line, qty: line.qty - line.refundedQty }))
    .filter(({ qty }) => qty > 0);
}

/** An order's `refundedKrw` as it was seen, for an action that depends on which units are left. */
export const refundedSeenField = integer(0, Number.MAX_SAFE_INTEGER);

export const shipRequestSchema = shipmentSchema.shape({
  addressChangedAt: text(40).nullable(),
  refundedKrw: refundedSeenField,
});

export const orderCalls = {
  listOrders: endpoint({
    summary: 'List what you bought, newest first',
    method: 'get',
    path: '/orders',
    access: 'member',
    query: pageQuery,
    response: page(orderSchema),
  }),
  listSales: endpoint({
    summary:
      "List what you sold, newest first. `status=paid&sort=oldest` is the to-ship list; `q` finds an order's number, recipient, phone, goods or tracking number",
    method: 'get',
    path: '/seller/orders',
    access: 'seller',
    query: pageQuery.shape({
      status: choice(ORDER_STATUSES),
      /** Only those with an undecided claim. */
      claimed: yup.boolean(),
      q: text(limits.search.query),
      sort: choice(['newest', 'oldest']),
    }),
    response: page(orderSchema),
  }),
  getOrder: endpoint({
    summary: 'Read an order, as its buyer or its seller',
    method: 'get',
    path: '/orders/:id',
    access: 'member',
    response: orderSchema,
  }),
  cancelOrder: endpoint({
    summary: 'Cancel a paid order before it ships. Its seller must give a `reason`',
    method: 'post',
    path: '/orders/:id/cancel',
    access: 'member',
    body: cancellationSchema,
    response: orderSchema,
  }),
  receiveOrder: endpoint({
    summary: 'Confirm that your order arrived',
    method: 'post',
    path: '/orders/:id/receive',
    access: 'member',
    response: orderSchema,
  }),
  shipOrder: endpoint({
    summary:
      'Mark an order that you sold as shipped. With the `addressChangedAt` and `refundedKrw` that you saw, 409 `address_changed` or `items_changed` if they have moved',
    method: 'post',
    path: '/orders/:id/ship',
    access: 'member',
    body: shipRequestSchema,
    response: orderSchema,
  }),
  correctShipment: endpoint({
    summary: 'Correct the carrier or tracking number of an order that is not yet delivered',
    method: 'put',
    path: '/orders/:id/shipment',
    access: 'member',
    body: shipmentSchema,
    response: orderSchema,
  }),
};
