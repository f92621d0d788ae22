import type { Page, Preset, PresetInput, Recipe, RecipeInput } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { type Db, wholeList } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal } from '../../platform/refusal';
import { STARTER_PRESETS, STARTER_RECIPES } from './starter-templates';
import { presets, recipes } from './tables';

/** Adds what is missing, and leaves an operator's edits alone. */
export async function seedTemplates(db: Db): Promise<void> {
  await db.insert(presets).values(STARTER_PRESETS).onConflictDoNothing();
  await db.insert(recipes).values(STARTER_RECIPES).onConflictDoNothing();
}

export async function listPresets(db: Db): Promise<Page<Preset>> {
  return wholeList(await db.select().from(presets).orderBy(presets.id));
}

export async function listRecipes(db: Db): Promise<Page<Recipe>> {
  return wholeList(await db.select().from(recipes).orderBy(recipes.id));
}

export async function requirePreset(db: Db, id: string): Promise<Preset> {
  const [preset] = await db.select().from(presets).where(eq(presets.id, id));
  if (preset) return preset;
  throw new Refusal(400, 'unknown_preset', {
    en: "That preset doesn't exist",
    ko: '없는 프리셋이에요',
  });
}

export async function requireRecipe(db: Db, id: string): Promise<Recipe> {
  const [recipe] = await db.select().from(recipes).where(eq(recipes.id, id));
  if (recipe) return recipe;
  throw new Refusal(400, 'unknown_recipe', {
    en: "That recipe doesn't exist",
    ko: '없는 레시피예요',
  });
}

/** Edits the preset with that id, or without one creates it. */
export async function savePreset(db: Db, input: PresetInput, id?: string): Promise<Preset> {
  const [saved] = await (id
    ? db.update(presets).set(input).where(eq(presets.id, id)).returning()
    : db
        .insert(presets)
        .values({ ...input, id: newId() })
        .returning());
  if (!saved) throw notFound();
  return saved;
}

/** Edits the recipe with that id, or without one creates it. */
export async function saveRecipe(db: Db, input: RecipeInput, id?: string): Promise<Recipe> {
  if (input.presetId) await requirePreset(db, input.presetId);
  const [saved] = await (id
    ? db.update(recipes).set(input).where(eq(recipes.id, id)).returning()
    : db
        .insert(recipes)
        .values({ ...input, id: newId() })
        .returning());
  if (!saved) throw notFound();
  return saved;
}
