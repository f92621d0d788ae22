import { afterAll, beforeEach, expect, test } from 'vitest';

import { isPostgres, openShop } from '../../../../testing';
import { together } from '../together';

const shop = await openShop();
const { db, transaction } = shop.context;
afterAll(() => shop.close());
await db.execute('create table marks (mark int primary key)');
beforeEach(() => db.execute('delete from marks'));

const mark = (tx, value) => tx.executeSql('insert into marks values ($1)', [value]);
const marks = async () =>
  (await db.execute('select mark from marks order by 1')).rows.map((row) => row.mark);
const broken = async () => {
  throw new Error('Broken');
};

test('the last statements commit with the rest', async () => {
  let isTold = false;
  await transaction(async (tx) => {
    await mark(tx, 1);
    await tx.finishWith(mark(tx, 2), mark(tx, 3));
    tx.afterCommit(() => (isTold = true));
  });
  expect([await marks(), isTold]).toEqual([[1, 2, 3], true]);
});

test.each([
  ['a statement fails', (tx) => mark(tx, 1)],
  ['a step throws', broken],
  ['a step within a step throws', (tx) => together(mark(tx, 3), broken())],
])('nothing is kept if %s', async (_what, step) => {
  await expect(
    transaction((tx) => tx.finishWith(mark(tx, 1), step(tx), mark(tx, 2))),
  ).rejects.toThrow();
  expect(await marks()).toEqual([]);
});

test.runIf(isPostgres)('a statement that comes after the commit is refused', async () => {
  const twoTrips = (tx) => mark(tx, 1).then(() => mark(tx, 2));
  await expect(transaction((tx) => tx.finishWith(twoTrips(tx)))).rejects.toThrow(/had ended/);
  expect(await marks()).not.toContain(2);
});
