import { expect, test } from 'vitest';

import { businessInputSchema } from '..';

const read = (registrationNo: string) =>
  businessInputSchema.validateSyncAt('registrationNo', { registrationNo });

test.each(['124-81-00998', '1248100998', ' 124 81 00998', '１２４－８１－００９９８'])(
  '%s is one registration number',
  (typed) => expect(read(typed)).toBe('124-81-00998'),
);

test('any one mistyped digit of it is caught', () => {
  const digits = [...'2208162517'];
  expect(read(digits.join(''))).toBe('220-81-62517');
  for (const place of digits.keys()) {
    for (const wrong of [...'0123456789'].filter((digit) => digit !== digits[place])) {
      expect(() => read(digits.with(place, wrong).join(''))).toThrow();
    }
  }
});

test.each(['124-81-0099', '124-81-009988', '사업자'])('%s is not 10 digits', (typed) => {
  expect(() => read(typed)).toThrow();
});
