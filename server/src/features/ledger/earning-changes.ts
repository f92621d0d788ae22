import type { EarningChange, EarningStatus } from '@bogosa/contract';

import type { SaleChange } from './entries';
import { sharesOf } from './sale';

/** What became of how much of a sale's earning. A refund voids the part that it takes away. */
function changeOf({ before, after }: SaleChange): [EarningStatus, number] {
  const nowKrw = sharesOf(after).creatorKrw;
  if (!before) return ['pending', nowKrw];
  if (before.earningStatus === 'pending' && after.earningStatus === 'settled') {
    return ['settled', nowKrw];
  }
  return ['voided', sharesOf(before).creatorKrw - nowKrw];
}

/** What to tell a creator of one event: a change for each of their videos whose earnings it moved. */
export function earningChangesOf(
  creatorId: string,
  changes: SaleChange[],
  captions: Map<string, string>,
): EarningChange[] {
  const byVideo = new Map<string, EarningChange>();
  for (const change of changes) {
    const { videoId, creatorId: earner, refundReason, tapSecond } = change.after;
    if (earner !== creatorId || !videoId) continue;
    const [status, amountKrw] = changeOf(change);
    if (amountKrw === 0) continue;
    const earlier = byVideo.get(videoId);
    const isOneSecond = !earlier || earlier.tapSecond === tapSecond;
    byVideo.set(videoId, {
      status,
      amountKrw: amountKrw + (earlier?.amountKrw ?? 0),
      videoId,
      caption: captions.get(videoId) ?? '',
      tapSecond: isOneSecond ? (tapSecond ?? undefined) : undefined,
      reason: (status === 'voided' && refundReason) || undefined,
    });
  }
  return [...byVideo.values()];
}
