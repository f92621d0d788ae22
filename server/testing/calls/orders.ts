import { SHIPMENT } from '../orders';
import { BOTH, members, MEMBERS, OK, PARTY } from '../outcomes';
import { at, type Rows } from './rows';

export const orderRows = {
  listOrders: [MEMBERS],
  listSales: [MEMBERS],
  getOrder: [BOTH, (w) => at(w.order())],
  cancelOrder: [members(404, 400, OK), (w) => at(w.order(), { body: {} })],
  receiveOrder: [members(404, 403, OK), (w) => at(w.shippedOrder())],
  shipOrder: [{ ...PARTY, owner: 403 }, (w) => at(w.order(), { body: SHIPMENT })],
  correctShipment: [{ ...PARTY, owner: 403 }, (w) => at(w.shippedOrder(), { body: SHIPMENT })],
} satisfies Rows;
