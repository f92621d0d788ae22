import * as yup from 'yup';

import { codePoints, plainText, text } from './fields';
import { parsePhoneNumberFromString } from './phone-library';

const emailAddress = yup
  .string()
  .email()
  .matches(/\.[^.@]+$/);

// The library allows a 010 number with a digit missing.
const SHORT_010 = /^\+8210\d{7}$/;
// It also takes 050 for the whole prefix of a safe number, which Koreans write as 0504 or 0507.
const SAFE_NUMBER = /^\+82(50\d)(\d{3,4})(\d{4})$/;

/** A phone number in E.164, however it was spaced; numbers with no country code are Korean. */
export function normalizePhone(typed: string): string | null {
  const number = parsePhoneNumberFromString(plainText(typed), {
    defaultCountry: 'KR',
    extract: false,
  });
  return number?.isValid() ? number.number : null;
}

/** The one spelling of a phone number or e-mail address that names an account. */
export function normalizeContact(typed: string): string | null {
  const contact = plainText(typed).toLowerCase();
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
  // What cannot be read becomes empty, which `required` refuses.
  return text(max)
    .transform((typed: unknown) =>
      typeof typed === 'string' && codePoints(typed) <= max ? (normalize(typed) ?? '') : typed,
    )
    .required(message)
    .test(
      'whole',
      { en: 'A 010 number has 11 digits', ko: '010 번호는 11자리예요' },
      (value) => !SHORT_010.test(value),
    );
}

function cannotTakeTexts(contact: string): boolean {
  const type = parsePhoneNumberFromString(contact, { extract: false })?.getType();
  return type !== undefined && type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE';
}

export const contactField = normalized(normalizeContact, 254, {
  en: 'Enter a phone number or an e-mail address',
  ko: '휴대폰 번호나 이메일 주소를 입력해 주세요',
}).test(
  'mobile',
  {
    en: 'Codes go to mobile numbers only. Enter one, or an e-mail address',
    ko: '인증번호는 휴대폰으로만 보낼 수 있어요. 휴대폰 번호나 이메일 주소를 입력해 주세요',
  },
  (contact) => typeof contact !== 'string' || !cannotTakeTexts(contact),
);

export const phoneField = normalized(normalizePhone, 40, {
  en: 'Enter a phone number, such as 010-1234-5678',
  ko: '010-1234-5678처럼 전화번호를 입력해 주세요',
});

/** A stored number as people write it: `010-1234-5678`, or with its country code from abroad. */
export function formatPhone(stored: string): string {
  if (SAFE_NUMBER.test(stored)) return stored.replace(SAFE_NUMBER, '0$1-$2-$3');
  const number = parsePhoneNumberFromString(stored);
  if (!number) return stored;
  return number.country === 'KR' ? number.formatNational() : number.formatInternational();
}
