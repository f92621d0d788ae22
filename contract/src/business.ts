import * as yup from 'yup';

import { phoneField } from './contact';
import { digitText, shown, text } from './fields';
import { limits } from './limits';

const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];
const REGISTRATION_NO = /^\d{3}-\d{2}-\d{5}$/;

/** The last digit of a business registration number, from the nine before it. */
export function registrationCheckDigit(registrationNo: string): number {
  const digits = [...registrationNo.replaceAll('-', '')];
  const products = CHECK_WEIGHTS.map((weight, place) => weight * Number(digits[place]));
  // The tens of the ninth product count too.
  const sum = products.reduce((total, each) => total + each, Math.floor(Number(digits[8]) / 2));
  return (10 - (sum % 10)) % 10;
}

const registrationNoField = digitText(20, /[\s\p{Dash}]/gu)
  .transform((typed: unknown) =>
    typeof typed === 'string' ? typed.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3') : typed,
  )
  .required()
  .matches(REGISTRATION_NO, {
    excludeEmptyString: true,
    message: {
      en: 'Enter the 10 digits of the business registration number',
      ko: '사업자등록번호 10자리를 입력해 주세요',
    },
  })
  .test(
    'check digit',
    {
      en: 'This is not a business registration number. Check it for a mistyped digit',
      ko: '올바른 사업자등록번호가 아니에요. 잘못 입력한 숫자가 없는지 확인해 주세요',
    },
    (value) => !REGISTRATION_NO.test(value) || value.endsWith(`${registrationCheckDigit(value)}`),
  );

export const businessInputSchema = yup.object({
  name: text(limits.business.name).required(),
  representative: text(limits.business.name).required(),
  registrationNo: registrationNoField,
  mailOrderNo: text(limits.business.name),
  address: text(limits.business.address).required(),
  phone: phoneField,
});

/** Shown to buyers before they pay. Returned goods go to its address. */
export const businessSchema = yup.object({
  name: shown.text,
  representative: shown.text,
  registrationNo: shown.text,
  mailOrderNo: yup.string(),
  address: shown.text,
  phone: shown.text,
});
export type Business = yup.InferType<typeof businessSchema>;
