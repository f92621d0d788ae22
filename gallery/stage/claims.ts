import { api } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { orders } from '../../server/src/features/orders';
import {
  approve,
  BUSINESS,
  buy,
  claim,
  decline,
  exportToShip,
  fileOf,
  lineOf,
  pay,
  placeOrder,
  ship,
  type Shop,
  withTrackingNumbers,
} from '../../server/testing';
import { PHOTO } from '../../server/testing/world';
import type { Cast } from './cast';

/** Orders that have gone wrong in each way, and a spreadsheet with rows that cannot ship. */
export async function stageClaims(shop: Shop, { seller, products: { cream, lipstick } }: Cast) {
  const buyer = await shop.shopper();
  const { shopName } = await seller.call(api.getMe);
  await seller.call(api.setUpSeller, { body: { shopName: String(shopName), business: BUSINESS } });
  const shipped = async () => ship(seller, await buy(buyer, cream, { qty: 2 }));

  const lines = [lineOf(cream, { qty: 3 }), lineOf(lipstick, { option: lipstick.options[0] })];
  const [claimable] = await pay(buyer, await placeOrder(buyer, lines));
  if (!claimable) throw new Error('The checkout has no order');
  await buyer.call(api.receiveOrder, { params: await ship(seller, claimable) });

  const complain = async () =>
    claim(buyer, await shipped(), 1, {
      reason: 'wrong_or_faulty',
      note: '뚜껑이 깨진 채로 왔어요. The lid was cracked.',
      photoIds: [(await buyer.upload(PHOTO)).id],
    });
  const open = await complain();
  const disputed = await decline(seller, await complain(), '출고 영상에는 이상이 없어요.');
  const refunded = await approve(seller, await complain(), true);

  const late = await buy(buyer, cream);
  await shop.context.db
    .update(orders)
    .set({ lateAt: shop.clock.now() })
    .where(eq(orders.id, late.id));
  const rows = withTrackingNumbers(await exportToShip(seller));
  const sheet = await fileOf([
    ...rows,
    [claimable.number, 'CJ', '6.01235E+11'],
    ['1234', 'CJ', '689100001111'],
  ]);
  await shop.sweep();
  return { buyer, claimable, open, disputed, refunded, late, sheet };
}
