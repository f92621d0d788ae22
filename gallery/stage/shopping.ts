import { api, type Order, type Product } from '@bogosa/contract';

import { buy, lineOf, listProduct, placeOrder, ship, type Shop, tap } from '../../server/testing';
import type { Cast } from './cast';

/** An order in each state, a cart, and a second cart whose lines have gone stale. */
export async function stageShopping(shop: Shop, { shopper, seller, video, products }: Cast) {
  const { cream, lipstick, perfume, shampoo, mug } = products;
  const act = (action: typeof api.cancelOrder | typeof api.receiveOrder, { id }: Order) =>
    shopper.call(action, { params: { id } });
  const change = (
    { id }: Product,
    body: { priceKrw?: number; stock?: number; stockSeen?: number },
  ) => seller.call(api.updateProduct, { params: { id }, body });

  for (const { id } of video.products) await tap(shopper, video.id, id);
  const orders = {
    failed: await buy(shopper, cream, { outcome: 'failure' }),
    refunded: await act(api.cancelOrder, await buy(shopper, cream)),
    delivered: await act(api.receiveOrder, await ship(seller, await buy(shopper, cream))),
    shipped: await ship(seller, await buy(shopper, cream, { qty: 2 })),
    paid: await buy(shopper, lipstick, { option: lipstick.options[0] }),
  };
  const leaver = await shop.seller();
  const fromClosedShop = await buy(shopper, await listProduct(leaver));
  await act(api.cancelOrder, fromClosedShop);
  await shop.sweep();
  await leaver.call(api.deleteAccount, { query: {} });

  const lines = [
    lineOf(cream, { qty: 2 }),
    lineOf(lipstick, { option: lipstick.options[1] }),
    lineOf(mug),
  ];
  const pruner = await shop.shopper();
  for (const member of [shopper, pruner])
    for (const body of lines) await member.call(api.putCartItem, { body });

  const dawdler = await shop.shopper();
  for (const product of [perfume, shampoo])
    await dawdler.call(api.putCartItem, { body: lineOf(product) });
  await change(perfume, { priceKrw: perfume.priceKrw + 4000 });
  await change(shampoo, { stock: 0, stockSeen: shampoo.stock });
  const unpaid = await placeOrder(dawdler, [lineOf(cream), lineOf(mug)]);

  await placeOrder(await shop.shopper(), products.hoodie, { option: products.hoodie.options[0] });

  for (const params of [mug, cream, products.hoodie]) {
    await shopper.call(api.saveProduct, { params });
    await shopper.call(api.noteViewedProduct, { params });
  }
  for (const text of ['크림', 'camping lantern'])
    await shopper.call(api.saveSearch, { body: { text } });
  return { orders, fromClosedShop, pruner, dawdler, unpaid };
}
