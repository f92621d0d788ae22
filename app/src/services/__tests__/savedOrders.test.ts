import { orderSchema } from '@bogosa/contract';
import { aCheckout, aProduct } from '@testing';
import { reviveOrder } from '../api/savedOrders';

const ADDED =
  /^(number|addressChangedAt|isLate|shipmentCorrectedAt|claim\w+|refund(s|edKrw|edQty))$/;

test("an order that version 0.1 saved is read in today's shape, and today's is left alone", () => {
  const checkout = aCheckout(aProduct(), { status: 'refunded' });
  const older = JSON.stringify(checkout, (key, value) => (ADDED.test(key) ? undefined : value));
  const [order] = JSON.parse(older, reviveOrder).orders;
  expect(orderSchema.validateSync(order, { strict: true }).refundedKrw).toBe(checkout.totalKrw);
  expect(JSON.parse(JSON.stringify(checkout), reviveOrder)).toEqual(checkout);
});
