import { api } from '@bogosa/contract';
import { expect, it } from 'vitest';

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
}
