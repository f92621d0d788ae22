import { api, NEUTRAL_PRESET } from '@bogosa/contract';

import { createOperator } from '../operator';
import { ANYONE, members, OK, OPERATORS } from '../outcomes';
import { type World } from '../world';
import { at, type Rows, withBody, withQuery } from './rows';

const first = async (w: World, call: typeof api.reviewPresets | typeof api.reviewRecipes) =>
  (await w.operator.call(call)).items[0];
const PRESET = { name: 'Plain', nameKo: '기본', params: NEUTRAL_PRESET };
const RECIPE = {
  name: 'One',
  nameKo: '하나',
  slots: [{ label: 'All', labelKo: '전부', durationSec: 5 }],
};
const ITEM = {
  id: 34,
  category: 'Life',
  categoryKo: '생활',
  label: 'Value',
  labelKo: '가성비',
  emoji: '🏷️',
  active: true,
};

export const moderationRows = {
  report: [
    members(404, OK, 400),
    async (w) => ({
      body: { targetType: 'message', targetId: (await w.message()).id, reason: 'Spam' },
    }),
  ],
  signInOperator: [ANYONE, ({ operator: { name, password } }) => ({ body: { name, password } })],
  signOutOperator: [OPERATORS, async (w) => void (w.operator = await createOperator(w.shop))],
  listOperatorActions: [OPERATORS],
  editPreferenceItem: [OPERATORS, withBody(ITEM)],
  reviewPresets: [OPERATORS],
  createPreset: [OPERATORS, withBody(PRESET)],
  editPreset: [OPERATORS, (w) => at(first(w, api.reviewPresets), { body: PRESET })],
  reviewRecipes: [OPERATORS],
  createRecipe: [OPERATORS, withBody(RECIPE)],
  editRecipe: [OPERATORS, (w) => at(first(w, api.reviewRecipes), { body: RECIPE })],
  listReports: [OPERATORS, withQuery({ status: 'open' })],
  resolveReport: [
    OPERATORS,
    (w) =>
      at(
        w.party.call(api.report, {
          body: { targetType: 'user', targetId: w.owner.id, reason: 'Spam' },
        }),
      ),
  ],
  takeDownVideo: [OPERATORS, (w) => at(w.video())],
  takeDownComment: [OPERATORS, (w) => at(w.comment())],
  takeDownMessage: [OPERATORS, (w) => at(w.message())],
  reviewProducts: [OPERATORS],
  takeDownProduct: [OPERATORS, (w) => at(w.product())],
} satisfies Rows;
