import { api, limits, newRecipeSchema, type Recipe, type RecipeInput } from '@bogosa/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import { useController, useFieldArray } from 'react-hook-form';

import { Button } from '../parts/Button';
import { Field, FieldProblem, NameFields } from '../parts/Field';
import { Form } from '../parts/Form';
import { Problem } from '../parts/Problem';
import { call } from '../services/api';
import { useTranslator } from '../text/language';

const NEW_SLOT = { label: '', labelKo: '', durationSec: 5 };

function PresetChoice(): ReactNode {
  const { t } = useTranslator();
  const id = useId();
  const { field } = useController<RecipeInput, 'presetId'>({ name: 'presetId' });
  const presets = useQuery({
    queryKey: ['preset choices'],
    queryFn: () => call(api.reviewPresets),
  });
  return (
    <div className="field">
      <label htmlFor={id}>{t({ en: 'Preset', ko: '프리셋' })}</label>
      <select
        id={id}
        value={field.value ?? ''}
        onChange={(event) => field.onChange(event.target.value || null)}
      >
        <option value="">{t({ en: 'None', ko: '없음' })}</option>
        {presets.data?.items
          .filter((preset) => preset.active || preset.id === field.value)
          .map((preset) => (
            <option key={preset.id} value={preset.id}>
              {t({ en: preset.name, ko: preset.nameKo })}
            </option>
          ))}
      </select>
      <Problem error={presets.error} />
    </div>
  );
}

function Slots(): ReactNode {
  const { t } = useTranslator();
  const { fields, append, remove } = useFieldArray<RecipeInput, 'slots'>({ name: 'slots' });
  return (
    <>
      {fields.map((slot, index) => (
        <fieldset key={slot.id} className="card stack">
          <legend>{t({ en: `Slot ${index + 1}`, ko: `${index + 1}번 장면` })}</legend>
          <NameFields name={`slots.${index}.label`} />
          <div className="columns bottom">
            <Field
              name={`slots.${index}.durationSec`}
              label={{ en: 'Seconds', ko: '길이(초)' }}
              type="number"
            />
            <Button
              label={{ en: 'Remove slot', ko: '장면 빼기' }}
              disabled={fields.length === 1}
              onClick={() => remove(index)}
            />
          </div>
        </fieldset>
      ))}
      <FieldProblem name="slots" />
      <Button
        label={{ en: 'Add a slot', ko: '장면 추가' }}
        look="plain"
        disabled={fields.length === limits.video.clips}
        onClick={() => append(NEW_SLOT)}
      />
    </>
  );
}

export function RecipeForm({ recipe, onClose }: { recipe?: Recipe; onClose(): void }): ReactNode {
  return (
    <Form
      schema={newRecipeSchema}
      initial={recipe ?? { name: '', nameKo: '', presetId: null, slots: [NEW_SLOT] }}
      submit={(body, { changes, idempotencyKey }) =>
        recipe
          ? call(api.editRecipe, { params: { id: recipe.id }, body: changes })
          : call(api.createRecipe, { body, idempotencyKey })
      }
      onClose={onClose}
    >
      <NameFields name="name" />
      <PresetChoice />
      <Slots />
    </Form>
  );
}
