import { claim, claimInput, decline, refundInput } from '../claims';
import { SHIPMENT } from '../orders';
import { BOTH, members, MEMBERS, OK, OPERATORS } from '../outcomes';
import { fileOf } from '../spreadsheets';
import type { World } from '../world';
import { at, type Rows } from './rows';

const BUYER = members(404, 403, OK);
const SELLER = members(404, OK, 403);
const NOTE = { body: { note: 'Because' } };

const open = async (w: World) => claim(w.owner, await w.shippedOrder());

export const claimRows = {
  openClaim: [BUYER, async (w) => claimInput(await w.shippedOrder(), 1, { note: 'Too big' })],
  getClaim: [BOTH, (w) => at(open(w))],
  getReturnAddress: [BOTH, (w) => at(w.shippedOrder())],
  approveClaim: [SELLER, (w) => at(open(w), { body: { restock: true } })],
  declineClaim: [SELLER, (w) => at(open(w), NOTE)],
  withdrawClaim: [BUYER, (w) => at(open(w))],

  reviewOrders: [OPERATORS, () => ({ query: { q: 'Shop', state: 'paid' } })],
  countUrgentOrders: [OPERATORS],
  refundOrder: [OPERATORS, async (w) => refundInput(await w.shippedOrder())],
  cancelOrderAsOperator: [OPERATORS, (w) => at(w.order(), { body: { reason: 'other' } })],
  upholdClaim: [OPERATORS, (w) => at(open(w), NOTE)],
  rejectClaim: [OPERATORS, async (w) => at(decline(w.party, await open(w)), NOTE)],

  getWorkload: [MEMBERS],
  exportToShip: [MEMBERS],
  previewShipping: [
    MEMBERS,
    async () => ({ body: await fileOf([['Order number', 'Tracking number']]) }),
  ],
  // Another's order is named among the refused.
  shipOrders: [
    MEMBERS,
    async (w) => ({ body: { parcels: [{ ...SHIPMENT, orderId: (await w.order()).id }] } }),
  ],
} satisfies Rows;
