import type {
  OfferedPreset,
  OfferedRecipe,
  Page,
  Preset,
  PresetEdit,
  PresetInput,
  Recipe,
  RecipeEdit,
  RecipeInput,
} from '@bogosa/contract';
import { eq, sql } from 'drizzle-orm';

import { type Db, onlyRow, wholeList } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal } from '../../platform/refusal';
import { STARTER_PRESETS, STARTER_RECIPES } from './starter-templates';
import { presets, recipes } from './tables';

/** Adds what is missing, and leaves an operator's edits alone. */
export async function seedTemplates(db: Db): Promise<void> {
  await db.insert(presets).values(STARTER_PRESETS).onConflictDoNothing();
  await db.insert(recipes).values(STARTER_RECIPES).onConflictDoNothing();
}

export async function listPresets(
  db: Db,
  { withRetired = false } = {},
): Promise<Page<OfferedPreset>> {
  const all = await db.select().from(presets).orderBy(presets.id);
  return wholeList(all.filter(({ active }) => active || withRetired));
}

export async function listRecipes(
  db: Db,
  { withRetired = false } = {},
): Promise<Page<OfferedRecipe>> {
  const all = await db.select().from(recipes).orderBy(recipes.id);
  return wholeList(all.filter(({ active }) => active || withRetired));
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

/** Creates the preset with that id, or replaces it. */
export async function savePreset(db: Db, input: PresetInput, id = newId()): Promise<OfferedPreset> {
  return onlyRow(
    await db
      .insert(presets)
      .values({ ...input, id })
      .onConflictDoUpdate({ target: presets.id, set: input })
      .returning(),
  );
}

export async function editPreset(db: Db, id: string, edit: PresetEdit): Promise<OfferedPreset> {
  const params = sql`${presets.params} || ${JSON.stringify(edit.params ?? {})}::text::jsonb`;
  const [saved] = await db
    .update(presets)
    .set({ ...edit, params })
    .where(eq(presets.id, id))
    .returning();
  if (!saved) throw notFound();
  return saved;
}

/** Creates the recipe with that id, or replaces it. */
export async function saveRecipe(db: Db, input: RecipeInput, id = newId()): Promise<OfferedRecipe> {
  if (input.presetId) await requirePreset(db, input.presetId);
  return onlyRow(
    await db
      .insert(recipes)
      .values({ ...input, id })
      .onConflictDoUpdate({ target: recipes.id, set: input })
      .returning(),
  );
}

export async function editRecipe(db: Db, id: string, edit: RecipeEdit): Promise<OfferedRecipe> {
  if (edit.presetId) await requirePreset(db, edit.presetId);
  const [saved] = await db
    .update(recipes)
    .set({ ...edit, id })
    .where(eq(recipes.id, id))
    .returning();
  if (!saved) throw notFound();
  return saved;
}
