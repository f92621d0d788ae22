import { api } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { idForCreate } from '../../../platform/request-keys';
import { updatePreferenceItem } from '../../accounts';
import { asOperator } from '../../operators';
import {
  editPreset,
  editRecipe,
  listPresets,
  listRecipes,
  savePreset,
  saveRecipe,
} from '../../videos';

const idOf = ({ id }: { id: string | number }): string => String(id);

/** What operators publish for the app to read. */
export function curationRoutes(ctx: Context): Route[] {
  return [
    route(api.editPreferenceItem, ({ operatorId, body }) =>
      asOperator(ctx, { operatorId, action: 'edit_preference_item', target: idOf }, (tx) =>
        updatePreferenceItem(tx, body),
      ),
    ),

    route(api.reviewPresets, () => listPresets(ctx.db, { withRetired: true })),
    route(api.createPreset, ({ operatorId, body, idempotencyKey }) =>
      asOperator(ctx, { operatorId, action: 'save_preset', target: idOf }, async (tx) => {
        const request = { scope: ['preset', operatorId], idempotencyKey, now: ctx.clock.now() };
        return savePreset(tx, body, (await idForCreate(tx, request)).id);
      }),
    ),
    route(api.editPreset, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'save_preset', target: id }, (tx) =>
        editPreset(tx, id, body),
      ),
    ),

    route(api.reviewRecipes, () => listRecipes(ctx.db, { withRetired: true })),
    route(api.createRecipe, ({ operatorId, body, idempotencyKey }) =>
      asOperator(ctx, { operatorId, action: 'save_recipe', target: idOf }, async (tx) => {
        const request = { scope: ['recipe', operatorId], idempotencyKey, now: ctx.clock.now() };
        return saveRecipe(tx, body, (await idForCreate(tx, request)).id);
      }),
    ),
    route(api.editRecipe, ({ operatorId, params: { id }, body }) =>
      asOperator(ctx, { operatorId, action: 'save_recipe', target: id }, (tx) =>
        editRecipe(tx, id, body),
      ),
    ),
  ];
}
