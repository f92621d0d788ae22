import { expect, test } from 'vitest';

import { trackChanges, trackListChanges } from '..';

test('a form sends what was changed in it, and what an earlier try may have saved', () => {
  const opened = { name: 'Mina', bio: '', slots: [{ label: 'Open', seconds: 5 }] };
  const changesIn = trackChanges(opened);
  expect(changesIn({ ...opened, slots: [{ seconds: 5, label: 'Open' }] })).toEqual({});
  expect(changesIn({ ...opened, name: 'Min' })).toEqual({ name: 'Min' });
  expect(changesIn({ ...opened, bio: 'Hi' })).toEqual({ name: 'Mina', bio: 'Hi' });
});

test('a list keeps what was added and removed elsewhere, but not what an earlier try added', () => {
  const merge = trackListChanges(['a', 'b', 'c']);
  expect(merge(['new', 'b', 'c'], ['a', 'b', 'theirs'])).toEqual(['new', 'b', 'theirs']);
  expect(merge(['b', 'c'], ['new', 'b', 'theirs'])).toEqual(['b', 'theirs']);
});
