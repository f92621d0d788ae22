import { expect, test } from 'vitest';

import { subtitleRows } from '../edits';

test.each([
  ['촉촉해요', ['촉촉해요']],
  ['오늘 산 수분 크림, 정말 촉촉해요', ['오늘 산 수분 크림, 정말', '촉촉해요']],
  ['가나다라마바사아자차카타파하', ['가나다라마바사아자차카타', '파하']],
  ['one\r\ntwo', ['one', 'two']],
  ['👍🏽'.repeat(13), ['👍🏽'.repeat(12), '👍🏽']],
  ['가🇰🇷' + '👨‍👩‍👧'.repeat(11), ['가🇰🇷' + '👨‍👩‍👧'.repeat(10), '👨‍👩‍👧']],
])('%j is set as %j', (typed, rows) => {
  expect(subtitleRows(typed)).toEqual(rows);
});
