import { api, DAY_MS, type Order } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { refunds } from '../../server/src/features/payments/tables';
import { videos } from '../../server/src/features/videos';
import { later } from '../../server/src/platform/clock';
import { newId } from '../../server/src/platform/ids';
import { publishVideo, type Shop } from '../../server/testing';
import type { Cast } from './cast';

/** What waits for a creator or an operator: a draft, a failed render, a report and a stuck refund. */
export async function stageTrouble(
  shop: Shop,
  { creator, newShopper, video }: Cast,
  { checkoutId }: Order,
): Promise<{ draftId: string; failedId: string }> {
  const { db, clock } = shop.context;
  const demoClip = 'dewy-morning';
  const draft = await publishVideo(shop, creator, {
    caption: '다음 주에 올릴 영상',
    visibility: 'draft',
    demoClip,
  });
  const { id } = await publishVideo(shop, creator, { caption: 'Night routine', demoClip });
  await db.update(videos).set({ status: 'failed' }).where(eq(videos.id, id));

  const reporter = await shop.shopper();
  await reporter.call(api.report, {
    body: { targetType: 'video', targetId: video.id, reason: 'Spam' },
  });
  await reporter.call(api.report, {
    body: { targetType: 'user', targetId: newShopper.id, reason: 'Scam' },
  });
  await db.insert(refunds).values({
    id: newId(),
    checkoutId,
    paymentRef: 'paid-twice',
    amountKrw: 18_000,
    failures: 3,
    lastError: 'The provider did not answer',
    dueAt: later(clock.now(), DAY_MS),
    createdAt: clock.now(),
  });
  return { draftId: draft.id, failedId: id };
}
