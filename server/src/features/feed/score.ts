import { HOUR_MS, RANKING } from '@bogosa/contract';

const {
  match,
  recency: recencyWeight,
  engagement: engagementWeight,
  followed,
  decayHours,
} = RANKING;
const DECAY_MS = decayHours * HOUR_MS;

export function recencyOf(ageMs: number): number {
  return Math.exp(-Math.max(0, ageMs) / DECAY_MS);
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
