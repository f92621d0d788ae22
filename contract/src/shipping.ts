import * as yup from 'yup';

import { endpoint, XLSX } from './endpoint';
import { id, list, shown, text } from './fields';
import { limits } from './limits';
import { shipRequestSchema } from './orders';

const workloadSchema = yup.object({
  toShip: shown.integer,
  late: shown.integer,
  /** Orders with a claim that waits for the seller's answer. */
  claims: shown.integer,
  /** What the orders to ship hold, by product and option. */
  units: shown.list(
    yup.object({
      productId: shown.id,
      title: shown.text,
      option: shown.text.nullable(),
      qty: shown.integer,
    }),
  ),
  lastCarrier: shown.text.nullable(),
});
export type Workload = yup.InferType<typeof workloadSchema>;

const parcelSchema = shipRequestSchema.shape({ orderId: id().required() });
export type Parcel = yup.InferType<typeof parcelSchema>;

const rowProblemSchema = yup.object({
  /** The row's number in the spreadsheet. */
  row: shown.integer,
  number: shown.text,
  code: shown.text,
  message: shown.text,
});
export type RowProblem = yup.InferType<typeof rowProblemSchema>;

const readyRowSchema = yup.object({
  row: shown.integer,
  number: shown.text,
  orderId: shown.id,
  carrier: shown.text,
  trackingNo: shown.text,
  addressChangedAt: shown.time.nullable(),
  refundedKrw: shown.integer,
});
export type ReadyRow = yup.InferType<typeof readyRowSchema>;

const previewSchema = yup.object({
  ready: shown.list(readyRowSchema),
  problems: shown.list(rowProblemSchema),
  /** Orders that have shipped with their row's very number. */
  shippedCount: shown.integer,
  /** Rows with no tracking number yet. */
  blankCount: shown.integer,
});
export type ShippingPreview = yup.InferType<typeof previewSchema>;

export const shippingCalls = {
  getWorkload: endpoint({
    summary: 'Count what you have to ship and to answer',
    method: 'get',
    path: '/seller/workload',
    access: 'seller',
    response: workloadSchema,
  }),
  exportToShip: endpoint({
    summary: 'Download your orders to ship as a spreadsheet, oldest first',
    method: 'get',
    path: '/seller/to-ship.xlsx',
    access: 'seller',
    produces: XLSX,
  }),
  previewShipping: endpoint({
    summary:
      'Check a spreadsheet of tracking numbers, changing nothing. `carrier` stands for rows that name none',
    method: 'post',
    path: '/seller/shipments/preview',
    access: 'seller',
    query: yup.object({ carrier: text(40) }),
    consumes: XLSX,
    response: previewSchema,
  }),
  shipOrders: endpoint({
    summary: 'Ship several orders, each on its own. The answer names those that were refused',
    method: 'post',
    path: '/seller/shipments',
    access: 'seller',
    body: yup.object({ parcels: list(parcelSchema, limits.shippingSheet.batch).required().min(1) }),
    response: yup.object({
      refused: shown.list(yup.object({ orderId: shown.id, code: shown.text, message: shown.text })),
    }),
  }),
};
