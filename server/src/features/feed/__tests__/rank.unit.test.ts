import { HOUR_MS } from '@bogosa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EVERYONE, FOLLOWERS, NOBODY } from '../../videos';
import { rank } from '../rank';
import { Taste } from '../taste';
import { VideoIndex } from '../video-index';

const NOW_MS = Date.UTC(2027, 0, 1);
const CREATORS = ['me', 'a', 'b', 'c', 'd'];
const itemId = fc.integer({ min: 1, max: 34 });

// Few distinct values, so that ties are common.
const video = fc.record({
  id: fc.uuid(),
  creatorId: fc.constantFrom(...CREATORS),
  audience: fc.constantFrom(EVERYONE, EVERYONE, FOLLOWERS, NOBODY),
  itemIds: fc.oneof(fc.constant([]), fc.uniqueArray(itemId, { maxLength: 6 })),
  ageHours: fc.constantFrom(0, 1, 30, 72, 500),
  views: fc.nat(3),
  reactions: fc.nat(3),
  state: fc.constantFrom('new', 'new', 'new', 'seen', 'reported', 'served'),
});

const world = fc.record({
  videos: fc.uniqueArray(video, { selector: ({ id }) => id, maxLength: 120, size: 'max' }),
  weights: fc.array(fc.oneof(fc.constant(0), fc.nat(100)), { minLength: 34, maxLength: 34 }),
  inactiveIds: fc.uniqueArray(itemId, { maxLength: 4 }),
  followedIds: fc.subarray(CREATORS.slice(1)),
  hiddenCreatorIds: fc.subarray(CREATORS.slice(1), { maxLength: 1 }),
  tab: fc.constantFrom('for_you', 'following'),
  count: fc.integer({ min: 1, max: 60 }),
});

/** The formula and the rules, read plainly. */
function plainRanking({ videos, weights, inactiveIds, followedIds, hiddenCreatorIds, tab, count }) {
  const isActive = (id) => !inactiveIds.includes(id);
  const taste = weights.map((weight, place) => (isActive(place + 1) ? weight / 100 : 0));
  const length = (vector) => Math.sqrt(vector.reduce((sum, value) => sum + value * value, 0));
  const score = ({ itemIds, ageHours, views, reactions, creatorId }) => {
    const vector = taste.map((_, place) =>
      Number(itemIds.includes(place + 1) && isActive(place + 1)),
    );
    const dot = vector.reduce((sum, value, place) => sum + value * taste[place], 0);
    const cosine = dot === 0 ? 0 : dot / (length(taste) * length(vector));
    const sum =
      0.5 * cosine + 0.3 * Math.exp(-ageHours / 72) + 0.2 * (reactions / Math.max(views, 1));
    return sum * (followedIds.includes(creatorId) ? 2 : 1);
  };
  const maySee = ({ audience, creatorId }) =>
    audience === EVERYONE || (audience === FOLLOWERS && ['me', ...followedIds].includes(creatorId));

  return videos
    .filter((one) => maySee(one) && !hiddenCreatorIds.includes(one.creatorId))
    .filter((one) => one.state !== 'reported' && one.state !== 'served')
    .filter((one) => tab === 'for_you' || followedIds.includes(one.creatorId))
    .map((one) => ({ id: one.id, seen: Number(one.state === 'seen'), score: score(one) }))
    .sort((a, b) => a.seen - b.seen || b.score - a.score || (a.id < b.id ? -1 : 1))
    .slice(0, count)
    .map(({ id }) => id);
}

function indexRanking({ videos, weights, inactiveIds, followedIds, hiddenCreatorIds, tab, count }) {
  const index = new VideoIndex();
  // Spread over several blocks, and each put twice, as after a change.
  const ordinalAt = (place) => place * 9;
  for (const stale of [{ reactions: 9, ageHours: 900 }, {}]) {
    videos.forEach((current, place) => {
      const one = { ...current, ...stale };
      index.put({
        ...one,
        ordinal: ordinalAt(place),
        itemMask: one.itemIds.reduce((mask, id) => mask + 2 ** (id - 1), 0),
        publishedAtMs: NOW_MS - one.ageHours * HOUR_MS,
      });
    });
  }
  const ordinalsOf = (state) =>
    videos.flatMap((one, at) => (one.state === state ? [ordinalAt(at)] : []));
  const active = weights
    .map((weight, place) => [place + 1, weight])
    .filter(([id]) => !inactiveIds.includes(id));
  const viewer = {
    id: 'me',
    taste: new Taste(new Map(active)),
    followedIds,
    hiddenCreatorIds,
    seenOrdinals: new Set(ordinalsOf('seen')),
    hiddenOrdinals: ordinalsOf('reported'),
  };
  return rank(index, { viewer, tab, nowMs: NOW_MS, count, served: ordinalsOf('served') });
}

test('the index ranks as a plain reading of the formula does', () => {
  fc.assert(
    fc.property(world, (given) => {
      expect(indexRanking(given)).toEqual(plainRanking(given));
    }),
    { seed: 34, numRuns: 400 },
  );
});
