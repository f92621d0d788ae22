import { api, type Localized, type Recipe } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { DialogButton } from '../parts/Dialog';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Retirement } from '../parts/Retirement';
import { Summary } from '../parts/Summary';
import { call } from '../services/api';
import { common } from '../text/common';
import { RecipeForm } from './RecipeForm';

function outline({ slots }: Recipe): Localized {
  return {
    en: slots.map((slot) => `${slot.label} ${slot.durationSec} s`).join(' → '),
    ko: slots.map((slot) => `${slot.labelKo} ${slot.durationSec}초`).join(' → '),
  };
}

export function Recipes(): ReactNode {
  return (
    <>
      <Intro
        hint={{
          en: 'A recipe suggests what to film and for how long. It never cuts a clip.',
          ko: '레시피는 무엇을 얼마나 찍을지 안내만 하고, 클립을 자르지는 않아요.',
        }}
      >
        <DialogButton label={{ en: 'New recipe', ko: '새 레시피' }} look="primary">
          {(close) => <RecipeForm onClose={close} />}
        </DialogButton>
      </Intro>
      <PagedList queryKey={['recipes']} load={() => call(api.reviewRecipes)} empty={common.none}>
        {(recipe) => (
          <Summary title={`${recipe.name} · ${recipe.nameKo}`} detail={outline(recipe)}>
            <Retirement
              active={recipe.active}
              setActive={(active) =>
                call(api.editRecipe, { params: { id: recipe.id }, body: { active } })
              }
            />
            <DialogButton label={common.edit} title={{ en: recipe.name, ko: recipe.nameKo }}>
              {(close) => <RecipeForm recipe={recipe} onClose={close} />}
            </DialogButton>
          </Summary>
        )}
      </PagedList>
    </>
  );
}
