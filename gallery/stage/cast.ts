import { api, type Product } from '@bogosa/contract';

import { contactOf, shopperHandle } from '../../server/src/demo/cast';
import type { Shop } from '../../server/testing';
import { ACCOUNT } from '../../server/testing/world';

export type Cast = Awaited<ReturnType<typeof meetCast>>;

export function first<Item>({ items: [item] }: { items: Item[] }): Item {
  if (!item) throw new Error('The demo shop lacks something that the gallery shows');
  return item;
}

export async function meetCast(shop: Shop) {
  const shopper = await shop.member(contactOf(shopperHandle(1)));
  const creator = await shop.member(contactOf('glow_diary'));
  await creator.call(api.savePayoutAccount, { body: ACCOUNT });
  const find = async (q: string): Promise<Product> =>
    first(await shopper.call(api.listProducts, { query: { q } }));
  const videos = await shopper.call(api.listMemberVideos, { params: { id: creator.id } });

  return {
    shopper,
    creator,
    seller: await shop.member(contactOf('dewy_lab')),
    outfitter: await shop.member(contactOf('daily_gear')),
    newcomer: await shop.member(),
    newShopper: await shop.shopper(),
    newCreator: await shop.creator('first_day'),
    publisher: await shop.creator('busy_day'),
    newSeller: await shop.seller('새 가게'),
    video: first(videos),
    manyTagged: first({ items: videos.items.filter(({ products }) => products.length > 2) }),
    products: {
      cream: await find('수분크림'),
      lipstick: await find('립스틱'),
      perfume: await find('향수'),
      shampoo: await find('샴푸'),
      hoodie: await find('후드티'),
      mug: await find('Mug'),
    },
  };
}
