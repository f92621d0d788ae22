import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as yup from 'yup';

import { text } from './fields';

const emailAddress = yup
  .string()
  .email()
  .matches(/\.[^.@]+$/);

/** A phone number in E.164, however it was spaced; numbers with no country code are Korean. */
export function normalizePhone(typed: string): string | null {
  const number = parsePhoneNumberFromString(typed.normalize('NFKC').trim(), {
    defaultCountry: 'KR',
    extract: false,
  });
  return number?.isValid() ? number.number : null;
}

/** The one spelling of a phone number or e-mail address that names an account. */
export function normalizeContact(typed: string): string | null {
  const contact = typed.normalize('NFKC').trim().toLowerCase();
  if (!contact.includes('@')) return normalizePhone(contact);
  return emailAddress.isValidSync(contact) ? contact : null;
}

export function channelOf(contact: string): 'email' | 'phone' {
  return contact.includes('@') ? 'email' : 'phone';
}

function normalized(
  normalize: (typed: string) => string | null,
  max: number,
  message: { en: string; ko: string },
): yup.StringSchema<string> {
  return text(max)
    .transform((typed: unknown) =>
      typeof typed === 'string' && typed.length <= max ? (normalize(typed) ?? typed) : typed,
    )
    .required(message)
    .test('readable', message, (value) => value?.length <= max && normalize(value) === value);
}

export const contactField = normalized(normalizeContact, 254, {
  en: 'Enter a phone number or an e-mail address',
  ko: '휴대폰 번호나 이메일 주소를 입력해 주세요',
});

export const phoneField = normalized(normalizePhone, 40, {
  en: 'Enter a phone number, such as 010-1234-5678',
  ko: '010-1234-5678처럼 전화번호를 입력해 주세요',
});

/** A stored number as people write it: `010-1234-5678`, or with its country code from abroad. */
export function formatPhone(stored: string): string {
  const number = parsePhoneNumberFromString(stored);
  if (!number) return stored;
  return number.country === 'KR' ? number.formatNational() : number.formatInternational();
}
