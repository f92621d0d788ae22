import { describe, expect, test } from 'vitest';

import { addressSchema, api, contactField, formatPhone, parseWon, phoneField, tidyText } from '..';

const pasted = (value) => `\u202d${value}\u202c`;
const problemOf = (schema, value) => {
  try {
    schema.validateSync(value);
  } catch (error) {
    return error.errors[0].en;
  }
};
const ADDRESS = {
  recipient: '김보고',
  phone: '01055550100',
  postcode: '04524',
  line1: '세종대로 110',
};

test('invisible marks around a pasted value are ignored', () => {
  const typed = { ...ADDRESS, phone: pasted('010-5555-0100'), postcode: pasted('04524') };
  expect(addressSchema.validateSync(typed)).toEqual({ ...ADDRESS, phone: '+821055550100' });
  expect(contactField.validateSync(pasted('010-5555-0100'))).toBe('+821055550100');
  expect(contactField.validateSync('Mi\u200bna@example.test\ufeff')).toBe('mina@example.test');
  const account = {
    bankName: '국민',
    holderName: '김보고',
    accountNumber: pasted('123-456-789012'),
  };
  expect(api.savePayoutAccount.body.validateSync(account).accountNumber).toBe('123456789012');
  expect(parseWon(pasted('12,900원'))).toBe(12_900);
});

test.each(['\u3164', '\u200b', '\u2800', '\ufe0f', ' \u115f\u1160\n\u2060'])(
  'text that shows nothing is empty: %j',
  (nothing) => {
    expect(tidyText(nothing)).toBe('');
    expect(problemOf(addressSchema, { ...ADDRESS, recipient: nothing })).toBe('This is required');
    expect(problemOf(addressSchema, { ...ADDRESS, line1: nothing })).toBe('This is required');
    expect(problemOf(api.updateMe.body, { displayName: nothing })).toBe('Enter a name');
  },
);

test.each(['좋아요 ❤️', '👩‍👩‍👧', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'one\n\n  two'])('%j is kept whole', (typed) => {
  expect(tidyText(typed)).toBe(typed);
});

describe('line breaks', () => {
  const bioOf = (bio) => api.updateMe.body.validateSync({ bio }).bio;

  test('a run of blank lines becomes one', () => {
    expect(bioOf(`a${'\n'.repeat(400)}b`)).toBe('a\n\nb');
    expect(bioOf(`a${'\r\n\u3164 \u2028'.repeat(200)}b`)).toBe('a\n\nb');
  });

  test('lines past those that the field holds run together, and no word is lost', () => {
    const folded = bioOf([...'abcdefgh'].join('\n'));
    expect(folded).toBe('a\nb\nc\nd\ne\nf g h');
    expect(bioOf(folded)).toBe(folded);
    expect(api.updateMe.body.validateSync({ displayName: '김\n보고' }).displayName).toBe('김 보고');
  });
});

describe('phone numbers', () => {
  test('a 010 number has 11 digits', () => {
    expect(problemOf(contactField, '010-1234-567')).toBe('A 010 number has 11 digits');
    expect(problemOf(phoneField, '010-1234-567')).toBe('A 010 number has 11 digits');
  });

  test.each([
    '02-123-4567',
    '070-1234-5678',
    '0504-1234-5678',
    '0505-123-4567',
    '+44 20 7946 0958',
  ])('%s takes a delivery and shows as typed, but cannot sign in', (typed) => {
    expect(formatPhone(phoneField.validateSync(typed))).toBe(typed);
    expect(problemOf(contactField, typed)).toMatch(/mobile numbers only/);
  });

  test('a number stored under looser rules still shows', () => {
    expect(formatPhone('+82101234567')).toBe('010-123-4567');
  });
});
