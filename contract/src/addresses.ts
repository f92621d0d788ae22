import * as yup from 'yup';

import { phoneField } from './contact';
import { endpoint, page } from './endpoint';
import { digitText, flag, shown, text } from './fields';
import { limits } from './limits';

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
  /** For the courier. */
  note: text(limits.address.note),
});
export type Address = yup.InferType<typeof addressSchema>;

/** As it was stored, perhaps under older rules. */
export const shownAddressSchema = yup.object({
  recipient: shown.text,
  phone: shown.text,
  postcode: shown.text,
  line1: shown.text,
  line2: yup.string(),
  note: yup.string(),
});

const ADDRESS_FIELDS = ['recipient', 'phone', 'postcode', 'line1', 'line2', 'note'] as const;

/** A field that is left out is the same as an empty one. */
export function isSameAddress(one: Address, other: Address): boolean {
  return ADDRESS_FIELDS.every((field) => (one[field] ?? '') === (other[field] ?? ''));
}

const savedAddressSchema = yup.object({
  id: shown.id,
  address: shownAddressSchema,
  isDefault: shown.flag,
});
export type SavedAddress = yup.InferType<typeof savedAddressSchema>;

const addressBookSchema = page(savedAddressSchema);
const entrySchema = yup.object({ address: addressSchema.required(), makeDefault: flag() });

export const addressCalls = {
  listAddresses: endpoint({
    summary: 'List your saved addresses, the default first. Your first order saves its address',
    method: 'get',
    path: '/me/addresses',
    access: 'member',
    response: addressBookSchema,
  }),
  addAddress: endpoint({
    summary: 'Save an address. One that you have already is not saved twice',
    method: 'post',
    path: '/me/addresses',
    access: 'member',
    idempotencyKey: 'optional',
    body: entrySchema,
    response: addressBookSchema,
  }),
  updateAddress: endpoint({
    summary: 'Change fields of a saved address, or make it the default. No order changes with it',
    method: 'patch',
    path: '/me/addresses/:id',
    access: 'member',
    body: entrySchema.shape({ address: addressSchema.partial() }),
    response: addressBookSchema,
  }),
  removeAddress: endpoint({
    summary: 'Forget a saved address',
    method: 'delete',
    path: '/me/addresses/:id',
    access: 'member',
    response: addressBookSchema,
  }),
};
