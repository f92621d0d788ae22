import { SECOND_MS, type Recipe, type RecipeSlot } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Card,
  Chip,
  Column,
  ProgressBar,
  QueryView,
  Row,
  SectionTitle,
  Text,
  toast,
} from '@/components';
import { useLocalize, useMessages } from '@/context';
import type { Draft } from '../drafts/draft';
import { changeDraft } from '../drafts/store';
import { formatSeconds, offsetOf } from '../drafts/timeline';
import { usePresets, useRecipes } from '../hooks/useTemplates';
import { messages } from '../messages';

/** A recipe guides: it names each clip and its length, and never cuts anything. */
export function RecipeGuide({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const localize = useLocalize();
  const [recipes, presets] = [useRecipes(), usePresets()];

  const choose = (recipe: Recipe | null): void => {
    changeDraft(draft.id, { recipe });
    const preset = presets.data?.items.find(({ id }) => id === recipe?.presetId);
    const isCreatorsOwn = draft.preset && draft.preset.id !== draft.recipe?.presetId;
    if (!preset || isCreatorsOwn || preset.id === draft.preset?.id) return;
    changeDraft(draft.id, { preset });
    toast.info(text.presetApplied(localize({ en: preset.name, ko: preset.nameKo })));
  };

  return (
    <Column gap="sm">
      <SectionTitle icon="list" title={text.recipe} />
      <Text variant="secondary" tone="muted">
        {text.recipeHint}
      </Text>
      <QueryView query={recipes}>
        {({ items }) => (
          <Row wrap role="radiogroup" aria-label={text.recipe} style={{ rowGap: 0 }}>
            <Chip
              role="radio"
              label={text.noRecipe}
              selected={!draft.recipe}
              onPress={() => choose(null)}
            />
            {items.map((recipe) => (
              <Chip
                key={recipe.id}
                role="radio"
                label={localize({ en: recipe.name, ko: recipe.nameKo })}
                selected={recipe.id === draft.recipe?.id}
                onPress={() => choose(recipe)}
              />
            ))}
          </Row>
        )}
      </QueryView>
      {draft.recipe && (
        <Card>
          {draft.recipe.slots.map((slot, index) => (
            <SlotGuide
              key={index}
              slot={slot}
              number={index + 1}
              filledMs={offsetOf(draft, index + 1) - offsetOf(draft, index)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}

function SlotGuide({
  slot,
  number,
  filledMs,
}: {
  slot: RecipeSlot;
  number: number;
  filledMs: number;
}): ReactElement {
  const text = useMessages(messages);
  const label = `${number}. ${useLocalize()({ en: slot.label, ko: slot.labelKo })}`;
  const targetMs = slot.durationSec * SECOND_MS;
  const isOver = filledMs > targetMs + SECOND_MS / 2;
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="secondary" tone={isOver ? 'warning' : 'muted'}>
          {text.slotFill(formatSeconds(filledMs), slot.durationSec)}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        value={filledMs / targetMs}
        tone={isOver ? 'warning' : 'primary'}
      />
    </Column>
  );
}
