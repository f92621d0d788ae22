import * as yup from 'yup';

import {
  lengthProblem,
  presetInputSchema,
  presetParamsSchema,
  presetSchema,
  recipeInputSchema,
  recipeSchema,
  type RecipeSlot,
} from './edits';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, flag, id, integer, shown, text } from './fields';
import { limits, SECOND_MS } from './limits';
import { preferenceItemSchema } from './preferences';

/** Everything that the action log records. */
export const OPERATOR_ACTIONS = [
  'sign_in',
  'resolve_report',
  'remove_video',
  'remove_comment',
  'remove_message',
  'hide_product',
  'suspend_member',
  'lift_suspension',
  'remove_all_comments',
  'refuse_word',
  'allow_word',
  'publish_policies',
  'edit_marketplace',
  'edit_preference_item',
  'save_preset',
  'save_recipe',
  'view_payout_account',
  'verify_payout_account',
  'record_payout',
  'open_payout_run',
  'download_bank_file',
  'mark_run_paid',
  'mark_payout_paid',
  'mark_payout_failed',
  'set_payday',
  'cancel_order',
  'refund_order',
  'uphold_claim',
  'reject_claim',
  'retry_refund',
  'retry_render',
] as const;
export type OperatorAction = (typeof OPERATOR_ACTIONS)[number];

export const operatorSignInSchema = yup.object({
  name: text(limits.operator.name).required(),
  password: text(limits.operator.passwordMax).required(),
});
export type OperatorSignIn = yup.InferType<typeof operatorSignInSchema>;

const operatorSessionSchema = yup.object({ name: shown.text, token: shown.text });
export type OperatorSession = yup.InferType<typeof operatorSessionSchema>;

const loggedActionSchema = yup.object({
  id: shown.id,
  operatorName: shown.text,
  action: choice(OPERATOR_ACTIONS).required(),
  targetId: shown.text.nullable(),
  /** What the target is called now: a caption, a title, a name or an order's number. */
  targetName: shown.text.nullable(),
  /** Whose it was. */
  memberHandle: shown.text.nullable(),
  at: shown.time,
});
export type LoggedAction = yup.InferType<typeof loggedActionSchema>;

export const preferenceItemInputSchema = yup.object({
  id: integer(1, limits.preferences.items).required(),
  category: text(40).required(),
  categoryKo: text(40).required(),
  label: text(40).required(),
  labelKo: text(40).required(),
  emoji: text(16).required(),
  active: flag().required(),
});

/** An edit names only the fields that it changes. */
const preferenceItemEditSchema = preferenceItemInputSchema.partial().shape({
  id: integer(1, limits.preferences.items).required(),
});

const presetEditSchema = presetInputSchema.partial().shape({
  params: presetParamsSchema.partial().default(undefined).optional(),
  active: flag(),
});
export type PresetEdit = yup.InferType<typeof presetEditSchema>;

function fitsOneVideo(
  recipe: { slots?: RecipeSlot[] },
  { createError }: yup.TestContext,
): true | yup.ValidationError {
  if (!Array.isArray(recipe.slots)) return true;
  const seconds = recipe.slots.reduce((sum, slot) => sum + slot?.durationSec, 0);
  // A slot that has no length is told so by its own field.
  const problem = Number.isInteger(seconds) && lengthProblem(seconds * SECOND_MS);
  return problem ? createError({ path: 'slots', message: problem }) : true;
}

export const newRecipeSchema = recipeInputSchema.test('length', fitsOneVideo);

const recipeEditSchema = recipeInputSchema
  .partial()
  .shape({ presetId: id().nullable(), active: flag() })
  .test('length', fitsOneVideo);
export type RecipeEdit = yup.InferType<typeof recipeEditSchema>;

const offeredPresetSchema = presetSchema.shape({ active: shown.flag });
export type OfferedPreset = yup.InferType<typeof offeredPresetSchema>;

const offeredRecipeSchema = recipeSchema.shape({ active: shown.flag });
export type OfferedRecipe = yup.InferType<typeof offeredRecipeSchema>;

export const operatorCalls = {
  signInOperator: endpoint({
    summary: 'Sign in to the console',
    method: 'post',
    path: '/admin/api/session',
    access: 'public',
    body: operatorSignInSchema,
    response: operatorSessionSchema,
  }),
  signOutOperator: endpoint({
    summary: 'End all your console sessions',
    method: 'delete',
    path: '/admin/api/session',
    access: 'operator',
  }),
  listOperatorActions: endpoint({
    summary: 'List what operators have done, newest first',
    method: 'get',
    path: '/admin/api/actions',
    access: 'operator',
    query: pageQuery,
    response: page(loggedActionSchema),
  }),
  editPreferenceItem: endpoint({
    summary: 'Edit, deactivate or reactivate a preference item. 409 `too_few_items` below 3 active',
    method: 'put',
    path: '/admin/api/preference-items',
    access: 'operator',
    body: preferenceItemEditSchema,
    response: preferenceItemSchema,
  }),
  reviewPresets: endpoint({
    summary: 'List the presets',
    method: 'get',
    path: '/admin/api/presets',
    access: 'operator',
    response: page(offeredPresetSchema),
  }),
  createPreset: endpoint({
    summary: 'Publish a new preset',
    method: 'post',
    path: '/admin/api/presets',
    access: 'operator',
    idempotencyKey: 'optional',
    body: presetInputSchema,
    response: offeredPresetSchema,
    status: 201,
  }),
  editPreset: endpoint({
    summary: 'Edit, retire or bring back a preset',
    method: 'put',
    path: '/admin/api/presets/:id',
    access: 'operator',
    body: presetEditSchema,
    response: offeredPresetSchema,
  }),
  reviewRecipes: endpoint({
    summary: 'List the recipes',
    method: 'get',
    path: '/admin/api/recipes',
    access: 'operator',
    response: page(offeredRecipeSchema),
  }),
  createRecipe: endpoint({
    summary: 'Publish a new recipe',
    method: 'post',
    path: '/admin/api/recipes',
    access: 'operator',
    idempotencyKey: 'optional',
    body: newRecipeSchema,
    response: offeredRecipeSchema,
    status: 201,
  }),
  editRecipe: endpoint({
    summary: 'Edit, retire or bring back a recipe',
    method: 'put',
    path: '/admin/api/recipes/:id',
    access: 'operator',
    body: recipeEditSchema,
    response: offeredRecipeSchema,
  }),
};
