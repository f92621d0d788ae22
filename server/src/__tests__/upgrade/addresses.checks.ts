import { api } from '@bogosa/contract';
import { expect, it } from 'vitest';

import { ADDRESS } from '../../../testing';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  it("makes a shopper's last address their default", async () => {
    const { items } = await upgraded.members.buyer.call(api.listAddresses);
    expect(items).toMatchObject([{ address: ADDRESS, isDefault: true }]);
  });
}
