import {
  api,
  type Localized,
  NEUTRAL_PRESET,
  type Preset,
  presetInputSchema,
  type PresetParams,
  trackChanges,
} from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { DialogButton } from '../parts/Dialog';
import { Field, NameFields } from '../parts/Field';
import { Form } from '../parts/Form';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Retirement } from '../parts/Retirement';
import { Summary } from '../parts/Summary';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';

const PARAMS: [keyof PresetParams, Localized][] = [
  ['speed', { en: 'Speed', ko: '속도' }],
  ['brightness', { en: 'Brightness', ko: '밝기' }],
  ['contrast', { en: 'Contrast', ko: '대비' }],
  ['saturation', { en: 'Saturation', ko: '채도' }],
  ['warmth', { en: 'Warmth', ko: '색온도' }],
];

function PresetForm({ preset, onClose }: { preset?: Preset; onClose(): void }): ReactNode {
  const [changedParams] = useState(() => trackChanges<PresetParams>(preset?.params ?? {}));
  return (
    <Form
      schema={presetInputSchema}
      initial={preset ?? { name: '', nameKo: '', params: NEUTRAL_PRESET }}
      submit={(body, { changes, idempotencyKey }) =>
        preset
          ? call(api.editPreset, {
              params: { id: preset.id },
              body: { ...changes, params: changedParams(body.params) },
            })
          : call(api.createPreset, { body, idempotencyKey })
      }
      onClose={onClose}
    >
      <NameFields name="name" />
      <div className="columns">
        {PARAMS.map(([param, label]) => (
          <Field key={param} name={`params.${param}`} label={label} type="number" step={0.05} />
        ))}
      </div>
    </Form>
  );
}

export function Presets(): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <Intro
        hint={{
          en: 'The editor offers a preset as soon as it is saved. Published videos stay as they are.',
          ko: '저장하면 바로 편집기에 보여요. 이미 게시된 영상은 바뀌지 않아요.',
        }}
      >
        <DialogButton label={{ en: 'New preset', ko: '새 프리셋' }} look="primary">
          {(close) => <PresetForm onClose={close} />}
        </DialogButton>
      </Intro>
      <PagedList queryKey={['presets']} load={() => call(api.reviewPresets)} empty={common.none}>
        {(preset) => (
          <Summary
            title={`${preset.name} · ${preset.nameKo}`}
            detail={PARAMS.map(([param, label]) => `${t(label)} ${preset.params[param]}`).join(
              ' · ',
            )}
          >
            <Retirement
              active={preset.active}
              setActive={(active) =>
                call(api.editPreset, { params: { id: preset.id }, body: { active } })
              }
            />
            <DialogButton label={common.edit} title={{ en: preset.name, ko: preset.nameKo }}>
              {(close) => <PresetForm preset={preset} onClose={close} />}
            </DialogButton>
          </Summary>
        )}
      </PagedList>
    </>
  );
}
