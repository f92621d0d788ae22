import { api } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { BUSINESS, publishVideo, type Shop, type TestOperator } from '../../server/testing';
import type { Cast } from './cast';

/** The operator's texts, and a suspended member. Staged last, so that all but one member agree. */
export async function stageOrder(shop: Shop, operator: TestOperator, { shopper }: Cast) {
  const text = (title: string): string =>
    `${title}\n\n${'운영자가 콘솔에서 쓴 글이 여기에 보여요. The operator writes this in the console.\n\n'.repeat(12)}`;
  const texts = { terms: text('제1조 (목적)'), privacy: text('1. 수집하는 항목') };
  const { version } = await operator.call(api.publishPolicies, { body: texts });
  await operator.call(api.editMarketplace, {
    body: {
      supportContact: 'help@example.com',
      business: { ...BUSINESS, name: '주식회사 보고사' },
    },
  });
  await operator.call(api.addRefusedWord, { body: { word: '카지노' } });

  const suspended = await shop.creator('watch_deals');
  const params = { id: suspended.id };
  const video = await publishVideo(shop, suspended, { caption: '명품 시계 90% 할인' });
  await shopper.call(api.report, {
    body: { targetType: 'user', targetId: suspended.id, reason: 'Spam' },
  });
  await operator.call(api.takeDownVideo, {
    params: { id: video.id },
    body: { reason: '가품 판매' },
  });
  await operator.call(api.suspendMember, { params, body: { reason: '반복적인 광고 댓글' } });

  await shop.context.db.execute(
    sql`insert into agreements select id, ${version}, created_at from users where deleted_at is null`,
  );
  return { suspended, yetToAgree: await shop.shopper() };
}
