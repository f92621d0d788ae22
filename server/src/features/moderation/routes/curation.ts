import {
  api,
  type Preset,
  type PresetInput,
  type Recipe,
  type RecipeInput,
} from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { route, type Route } from '../../../platform/http/route';
import { updatePreferenceItem } from '../../accounts';
import { asOperator } from '../../operators';
import { listPresets, listRecipes, savePreset, saveRecipe } from '../../videos';

interface Saving<Body> {
  operatorId: string;
  params: { id?: string };
  body: Body;
}

const idOf = ({ id }: { id: string | number }): string => String(id);

/** What operators publish for the app to read. */
export function curationRoutes(ctx: Context): Route[] {
  const putPreset = ({ operatorId, params, body }: Saving<PresetInput>): Promise<Preset> =>
    asOperator(ctx, { operatorId, action: 'save_preset', target: idOf }, (tx) =>
      savePreset(tx, body, params.id),
    );
  const putRecipe = ({ operatorId, params, body }: Saving<RecipeInput>): Promise<Recipe> =>
    asOperator(ctx, { operatorId, action: 'save_recipe', target: idOf }, (tx) =>
      saveRecipe(tx, body, params.id),
    );

  return [
    route(api.editPreferenceItem, ({ operatorId, body }) =>
      asOperator(ctx, { operatorId, action: 'edit_preference_item', target: idOf }, (tx) =>
        updatePreferenceItem(tx, body.id, body),
      ),
    ),
    route(api.reviewPresets, () => listPresets(ctx.db)),
    route(api.createPreset, putPreset),
    route(api.editPreset, putPreset),
    route(api.reviewRecipes, () => listRecipes(ctx.db)),
    route(api.createRecipe, putRecipe),
    route(api.editRecipe, putRecipe),
  ];
}
