import { HOUR_MS, RANKING } from '@bogosa/contract';

const {
  match,
  recency: recencyWeight,
  engagement: engagementWeight,
  followed,
  decayHours,
} = RANKING;
const DECAY_MS = decayHours * HOUR_MS;
const ROUNDING = 1e-9;

export function recencyOf(ageMs: number): number {
  return Math.exp(-Math.max(0, ageMs) / DECAY_MS);
}

const RECENCY_BY_HOUR = Float64Array.from({ length: 10 * decayHours }, (_, hours) =>
  recencyOf(hours * HOUR_MS),
);

/** A little over `recencyOf`, at a fraction of its cost. */
export function recencyAtMost(ageMs: number): number {
  const hours = Math.floor(Math.max(0, ageMs) / HOUR_MS);
  return RECENCY_BY_HOUR[Math.min(hours, RECENCY_BY_HOUR.length - 1)] ?? 1;
}

export function engagementOf(reactions: number, views: number): number {
  return reactions / Math.max(views, 1);
}

export function scoreOf(
  cosine: number,
  recency: number,
  engagement: number,
  isFollowed: boolean,
): number {
  const sum = match * cosine + recencyWeight * recency + engagementWeight * engagement;
  return isFollowed ? sum * followed : sum;
}

/** Errs low, so that rounding never rules out a video that ties. */
export function cosineNeededFor(
  score: number,
  recency: number,
  engagement: number,
  isFollowed: boolean,
): number {
  const sum = isFollowed ? score / followed : score;
  return (sum - scoreOf(0, recency, engagement, false)) / match - ROUNDING;
}
