import { expect, test, vi } from 'vitest';

import { grouped } from '../grouping';

/** Jobs are words, keyed by their first letter. */
function shouting(outcomesOf = async (words) => words.map((word) => word.toUpperCase())) {
  const groups = [];
  const ctx = { log: { warn: vi.fn() } };
  const shout = grouped(
    (word) => word[0],
    (_ctx, words) => (groups.push(words), outcomesOf(words)),
  );
  const shoutAll = (...words) =>
    Promise.all(words.map((word) => shout(ctx, word).catch((error) => error.message)));
  return { groups, shoutAll, warn: ctx.log.warn };
}

test('jobs of one moment run as one group, and each gets its own result', async () => {
  const { groups, shoutAll } = shouting();
  expect(await shoutAll('cat', 'ant', 'bee')).toEqual(['CAT', 'ANT', 'BEE']);
  expect(groups).toEqual([['cat', 'ant', 'bee']]);
});

test('jobs with one key take turns, in the order that they came', async () => {
  const { groups, shoutAll } = shouting();
  await shoutAll('auk', 'ant', 'bee', 'ape');
  expect(groups).toEqual([['auk', 'bee'], ['ant'], ['ape']]);
});

test('a crowd is split into groups of 32', async () => {
  const { groups, shoutAll } = shouting();
  const words = Array.from({ length: 70 }, (_, place) => String.fromCodePoint(0xac00 + place));
  expect(await shoutAll(...words)).toEqual(words);
  expect(groups.map((group) => group.length)).toEqual([32, 32, 6]);
});

test('a refused job costs the others no second run', async () => {
  const { groups, shoutAll } = shouting(async (words) =>
    words.map((word) => (word === 'bee' ? new Error('No bees') : word)),
  );
  expect(await shoutAll('ant', 'bee')).toEqual(['ant', 'No bees']);
  expect(groups).toHaveLength(1);
});

test('a job that breaks its group fails alone, and the log says why', async () => {
  const { shoutAll, warn } = shouting(async (words) => {
    if (words.includes('bee')) throw new Error('Stung');
    return words;
  });
  expect(await shoutAll('ant', 'bee', 'cat')).toEqual(['ant', 'Stung', 'cat']);
  expect(warn.mock.calls).toEqual([['Group split', { error: expect.stringContaining('Stung') }]]);
});

test('a group that splits takes four connections at most, first come first served', async () => {
  const { groups, shoutAll } = shouting((words) =>
    words.length > 1 ? Promise.reject(new Error('Locked')) : new Promise(() => {}),
  );
  void shoutAll('fox', 'elk', 'dog', 'cat', 'bee', 'ant');
  await expect.poll(() => groups.length).toBeGreaterThan(1);
  expect(groups.slice(1)).toEqual([['fox'], ['elk'], ['dog'], ['cat']]);
});

test('a database that is away is not asked again for each job', async () => {
  const away = 'Connection terminated unexpectedly';
  const { groups, shoutAll } = shouting(() => Promise.reject(new Error(away)));
  expect(await shoutAll('ant', 'bee')).toEqual([away, away]);
  expect(groups).toHaveLength(1);
});

test('a group that hangs holds up no later job', async () => {
  const { groups, shoutAll } = shouting(async (words) =>
    words.includes('ant') ? new Promise(() => {}) : words,
  );
  void shoutAll('ant');
  await expect.poll(() => groups).toHaveLength(1);
  expect(await shoutAll('bee')).toEqual(['bee']);
});
