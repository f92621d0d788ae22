import * as yup from 'yup';

import { endpoint, page } from './endpoint';
import { integer, list, shown, withoutRepeats } from './fields';
import { limits } from './limits';

export const preferenceItemSchema = yup.object({
  id: shown.integer,
  category: shown.text,
  categoryKo: shown.text,
  label: shown.text,
  labelKo: shown.text,
  emoji: shown.text,
  active: shown.flag,
});
export type PreferenceItem = yup.InferType<typeof preferenceItemSchema>;

const preferenceSchema = yup.object({
  itemId: shown.integer,
  weight: shown.decimal,
  chosen: shown.flag,
});
export type Preference = yup.InferType<typeof preferenceSchema>;

export const preferenceItemIdsField = list(
  integer(1, limits.preferences.items).required(),
  2 * limits.preferences.items,
).transform(withoutRepeats);

export const PICK_AT_LEAST = {
  en: `Pick at least ${limits.preferences.minChosen}`,
  ko: `${limits.preferences.minChosen}개 이상 골라 주세요`,
};

export const preferenceCalls = {
  listPreferenceItems: endpoint({
    summary: 'List all preference items',
    method: 'get',
    path: '/preference-items',
    access: 'public',
    response: page(preferenceItemSchema),
  }),
  getPreferences: endpoint({
    summary: 'Read your preference weights',
    method: 'get',
    path: '/preferences',
    access: 'member',
    response: page(preferenceSchema),
  }),
  savePreferences: endpoint({
    summary: 'Choose your preference items',
    method: 'put',
    path: '/preferences',
    access: 'member',
    body: yup.object({
      itemIds: preferenceItemIdsField.required().min(limits.preferences.minChosen, PICK_AT_LEAST),
    }),
    response: page(preferenceSchema),
  }),
};
