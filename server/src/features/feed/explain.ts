import { HOUR_MS, type RankingTerms } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/db';
import { requireVisibleVideo } from '../videos';
import { readIndexRows, readOrdinal } from './index-rows';
import { engagementOf, recencyOf, scoreOf } from './score';
import { splitMask } from './taste';
import { loadViewer } from './viewer';

/** The terms of a video's score as they stand now, from the same code that ranks. */
export async function explainVideo(
  ctx: Context,
  memberId: string,
  videoId: string,
): Promise<RankingTerms> {
  const { db } = ctx;
  const now = ctx.clock.now();
  await requireVisibleVideo(db, memberId, videoId);
  const { ordinal } = onlyRow(await readOrdinal(db, { videoId }));
  const video = onlyRow(await readIndexRows(db, { ordinals: [ordinal] }));
  const viewer = await loadViewer(db, memberId, now);

  const { views, reactions } = video;
  const ageMs = Math.max(0, now.getTime() - video.publishedAtMs);
  const cosine = viewer.taste.cosine(splitMask(video.itemMask), 0);
  const recency = recencyOf(ageMs);
  const engagement = engagementOf(reactions, views);
  const isFollowed = viewer.followedIds.includes(video.creatorId);
  return {
    score: scoreOf(cosine, recency, engagement, isFollowed),
    cosine,
    matchingItemIds: viewer.taste.itemsIn(video.itemMask),
    recency,
    ageHours: ageMs / HOUR_MS,
    engagement,
    views,
    reactions,
    isFollowed,
    isSeen: viewer.seenIds.includes(videoId),
  };
}
