import { api } from '@bogosa/contract';
import { expect, it } from 'vitest';

import { createOperator } from '../../../testing';
import type { Upgraded } from './stored';

export default function (upgraded: Upgraded) {
  it("ranks by 3 of one member's 5 comments, and their like", async () => {
    const params = { id: upgraded.videos.open.id };
    expect(await upgraded.members.seller.call(api.explainVideo, { params })).toMatchObject({
      reactions: 4,
    });
  });

  it('has no blocked member among the followers', async () => {
    const { creator, otherSeller } = upgraded.members;
    expect(await otherSeller.call(api.getProfile, { params: { id: creator.id } })).toMatchObject({
      isFollowed: false,
    });
  });

  it('knows whom each report was against', async () => {
    const operator = await createOperator(upgraded.shop);
    const query = { memberId: upgraded.members.buyer.id };
    expect((await operator.call(api.listReports, { query })).items).toMatchObject([
      { reason: 'Spam' },
    ]);
  });
}
