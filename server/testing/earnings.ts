import {
  api,
  type Earning,
  type NewProduct,
  type Order,
  type Product,
  type Video,
} from '@bogosa/contract';

import { tap } from './events';
import { listProduct } from './goods';
import type { TestMember } from './members';
import { buy, ship } from './orders';
import type { Shop } from './shop';
import { publishVideo } from './videos';

export interface Scene extends Record<'seller' | 'creator' | 'buyer', TestMember> {
  product: Product;
  video: Video;
  /** The buyer taps the product's chip in the video, now or `ageMs` ago. */
  tapChip(ageMs?: number): Promise<void>;
}

/** A new creator whose video tags a new product, and a shopper who has yet to tap it. */
export async function setScene(shop: Shop, details: Partial<NewProduct> = {}): Promise<Scene> {
  const [seller, creator, buyer] = await Promise.all([
    shop.seller(),
    shop.creator(),
    shop.shopper(),
  ]);
  const product = await listProduct(seller, details);
  const video = await publishVideo(shop, creator, { productIds: [product.id] });
  const tapChip = (ageMs?: number): Promise<void> => tap(buyer, video.id, product.id, ageMs);
  return { seller, creator, buyer, product, video, tapChip };
}

export async function statementOf(creator: TestMember): Promise<Earning[]> {
  return (await creator.call(api.listEarnings)).items;
}

export async function sellAndDeliver(
  { buyer, seller, product, tapChip }: Scene,
  qty = 1,
): Promise<Order> {
  await tapChip();
  const order = await buy(buyer, product, { qty });
  await ship(seller, order);
  return buyer.call(api.receiveOrder, { params: order });
}
