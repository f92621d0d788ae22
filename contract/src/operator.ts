import * as yup from 'yup';

import { presetInputSchema, presetSchema, recipeInputSchema, recipeSchema } from './edits';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, flag, integer, shown, text } from './fields';
import { limits } from './limits';
import { preferenceItemSchema } from './preferences';

/** Everything that the action log records. */
export const OPERATOR_ACTIONS = [
  'sign_in',
  'resolve_report',
  'remove_video',
  'remove_comment',
  'remove_message',
  'hide_product',
  'edit_preference_item',
  'save_preset',
  'save_recipe',
  'view_payout_account',
  'verify_payout_account',
  'record_payout',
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
  /** Whose account or payout it concerned. */
  payeeHandle: shown.text.nullable(),
  at: shown.time,
});
export type LoggedAction = yup.InferType<typeof loggedActionSchema>;

export const preferenceItemEditSchema = yup.object({
  id: integer(1, limits.preferences.items).required(),
  category: text(40).required(),
  categoryKo: text(40).required(),
  label: text(40).required(),
  labelKo: text(40).required(),
  emoji: text(16).required(),
  active: flag().required(),
});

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
    summary: 'Edit, deactivate or reactivate a preference item',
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
    response: page(presetSchema),
  }),
  createPreset: endpoint({
    summary: 'Publish a new preset',
    method: 'post',
    path: '/admin/api/presets',
    access: 'operator',
    body: presetInputSchema,
    response: presetSchema,
    status: 201,
  }),
  editPreset: endpoint({
    summary: 'Edit a preset',
    method: 'put',
    path: '/admin/api/presets/:id',
    access: 'operator',
    body: presetInputSchema,
    response: presetSchema,
  }),
  reviewRecipes: endpoint({
    summary: 'List the recipes',
    method: 'get',
    path: '/admin/api/recipes',
    access: 'operator',
    response: page(recipeSchema),
  }),
  createRecipe: endpoint({
    summary: 'Publish a new recipe',
    method: 'post',
    path: '/admin/api/recipes',
    access: 'operator',
    body: recipeInputSchema,
    response: recipeSchema,
    status: 201,
  }),
  editRecipe: endpoint({
    summary: 'Edit a recipe',
    method: 'put',
    path: '/admin/api/recipes/:id',
    access: 'operator',
    body: recipeInputSchema,
    response: recipeSchema,
  }),
};
