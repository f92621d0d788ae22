import { eq } from 'drizzle-orm';

import { lockByName, searchKey, type Tx } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { users } from './tables';

/**
 * Gives the name's key, unless another shop has it. No constraint can say so, since shops that
 * shared a name before this rule keep it.
 */
export async function claimShopName(tx: Tx, memberId: string, shopName: string): Promise<string> {
  const shopKey = searchKey(shopName);
  await lockByName(tx, `shop name ${shopKey}`);
  const holders = await tx.select({ id: users.id }).from(users).where(eq(users.shopKey, shopKey));
  if (holders.length === 0 || holders.some(({ id }) => id === memberId)) return shopKey;
  const text = { en: 'Another shop has that name', ko: '다른 상점이 쓰고 있는 이름이에요' };
  throw new Refusal(409, 'shop_name_taken', text, { field: 'shopName' });
}
