import { api } from '@bogosa/contract';
import { expect, it } from 'vitest';

import { searchKey } from '../../platform/db';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  it('keeps options shared, and counts what the stored orders bought and hold', async () => {
    const { members, products } = upgraded;
    const beans = await members.otherSeller.call(api.getProduct, {
      params: { id: products.beans.id },
    });
    expect(beans).toMatchObject({ variants: [], held: [{ option: null, units: 1 }] });
    expect(beans.soldCount).toBe(50 - beans.stock - 1);
  });

  it.each(['moisturecream', '크림 수분', '수분크림을', 'ㅅㅂㅋㄹ', 'tnqnszmfla'])(
    'finds a stored product, and the video that tags it, by %j',
    async (q) => {
      const { members, products, videos } = upgraded;
      const find = async (type) =>
        (await members.buyer.call(api.search, { query: { q, type } })).items;
      expect(await find('products')).toMatchObject([{ id: products.cream.id }]);
      expect(await find('videos')).toContainEqual(expect.objectContaining({ id: videos.open.id }));
    },
  );

  it('folds stored text as new text is folded', async () => {
    const { db } = upgraded.shop.context.database;
    const { rows } = await db.executeSql(`
      select array[title] as parts, search_text as key from products union all
      select array[caption], search_text from videos where status <> 'removed' union all
      select array[handle, display_name], search_text from users where deleted_at is null union all
      select array[shop_name], shop_key from users where shop_name is not null`);
    expect(rows.map(({ key }) => key)).toEqual(rows.map(({ parts }) => searchKey(...parts)));
  });

  it('finds a stored shop by its name, and keeps that name from other shops', async () => {
    const { seller, buyer } = upgraded.members;
    const { shopName } = await seller.call(api.getProfile, { params: seller });
    const query = { q: shopName, type: 'creators' } as const;
    expect((await buyer.call(api.search, { query })).items).toMatchObject([{ id: seller.id }]);
    expect(await buyer.refusal(api.setUpSeller, { body: { shopName } })).toMatchObject({
      code: 'shop_name_taken',
    });
  });
}
