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
  // Some ids differ only in how they begin.
  id: fc.oneof(
    fc.uuid(),
    fc.uuid().map((id) => id.slice(0, 24).padEnd(36, '0')),
  ),
  creatorId: fc.constantFrom(...CREATORS),
  audience: fc.constantFrom(EVERYONE, EVERYONE, FOLLOWERS, NOBODY),
  itemIds: fc.oneof(fc.constant([]), fc.uniqueArray(itemId, { maxLength: 6 })),
  ageHours: fc.constantFrom(0, 1, 30, 72, 500),
  views: fc.nat(3),
  reactions: fc.nat(3),
  state: fc.constantFrom('new', 'new', 'new', 'seen', 'reported', 'served'),
});

const weightsOf = (weight) => fc.array(weight, { minLength: 34, maxLength: 34 });

const worldParts = {
  videos: fc.uniqueArray(video, { selector: ({ id }) => id, maxLength: 120, size: 'max' }),
  spacing: fc.constant(9),
  weights: weightsOf(fc.oneof(fc.constant(0), fc.nat(100))),
  inactiveIds: fc.uniqueArray(itemId, { maxLength: 4 }),
  followedIds: fc.subarray(CREATORS.slice(1)),
  hiddenCreatorIds: fc.subarray(CREATORS.slice(1), { maxLength: 1 }),
  tab: fc.constantFrom('for_you', 'following'),
  count: fc.integer({ min: 1, max: 60 }),
};

// Full blocks, mostly too old to place unless they match well, as in a real catalogue.
const catalogue = fc
  .sample(video, { seed: 34, numRuns: 1500, unbiased: true })
  .map((one, place, all) => ({ ...one, ageHours: (all.length - place) * 0.7, views: 10 }));

const rarely = (rare, usual) => fc.oneof(rare, { arbitrary: usual, weight: 6 });
const tastes = {
  none: weightsOf(fc.constant(0)),
  'a few chosen items': weightsOf(rarely(fc.constant(100), fc.constant(0))),
  'chosen and learned items': weightsOf(rarely(fc.constant(100), fc.nat(60))),
  'every item': weightsOf(fc.integer({ min: 50, max: 100 })),
};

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

function indexRanking(world) {
  const { videos, spacing, weights, inactiveIds, followedIds, hiddenCreatorIds, tab, count } =
    world;
  const index = new VideoIndex();
  // Each is put twice, as after a change.
  for (const stale of [{ reactions: 9, ageHours: 2000, itemIds: [7] }, {}]) {
    videos.forEach((current, place) => {
      const one = { ...current, ...stale };
      index.put({
        ...one,
        ordinal: place * spacing,
        itemMask: one.itemIds.reduce((mask, id) => mask + 2 ** (id - 1), 0),
        publishedAtMs: NOW_MS - one.ageHours * HOUR_MS,
      });
    });
  }
  const idsOf = (state) => videos.filter((one) => one.state === state).map(({ id }) => id);
  const active = weights
    .map((weight, place) => [place + 1, weight])
    .filter(([id]) => !inactiveIds.includes(id));
  const viewer = {
    id: 'me',
    taste: new Taste(new Map(active)),
    followedIds,
    seenIds: idsOf('seen'),
    hiddenIds: [...hiddenCreatorIds, ...idsOf('reported')],
  };
  return rank(index, { viewer, tab, nowMs: NOW_MS, count, servedIds: idsOf('served') });
}

function expectPlainRanking(parts, numRuns) {
  fc.assert(
    fc.property(fc.record(parts), (world) => {
      expect(indexRanking(world)).toEqual(plainRanking(world));
    }),
    { seed: 34, numRuns },
  );
}

test('the index ranks as a plain reading of the formula does', () => {
  expectPlainRanking(worldParts, 400);
});

test.each(Object.keys(tastes))('it skips no video that would place, for a taste of %s', (name) => {
  const large = { videos: fc.constant(catalogue), spacing: fc.constant(1) };
  expectPlainRanking({ ...worldParts, ...large, weights: tastes[name] }, 25);
});
