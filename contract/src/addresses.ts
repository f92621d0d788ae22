import * as yup from 'yup';

import { phoneField } from './contact';
import { digitText, text } from './fields';

export const addressSchema = yup.object({
  recipient: text(40).required(),
  phone: phoneField,
  postcode: digitText(20, /\s/g)
    .required()
    .matches(/^\d{5}$/, {
      message: { en: 'Enter the 5-digit postcode', ko: '우편번호 5자리를 입력해 주세요' },
    }),
  line1: text(120).required(),
  line2: text(120),
});
export type Address = yup.InferType<typeof addressSchema>;
