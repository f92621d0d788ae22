import { api, type PreferenceItem, preferenceItemInputSchema } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { DialogButton } from '../parts/Dialog';
import { Checkbox, Field, NameFields } from '../parts/Field';
import { Form } from '../parts/Form';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Summary } from '../parts/Summary';
import { Tag } from '../parts/Tag';
import { call } from '../services/api';
import { common } from '../text/common';

function ItemForm({ item, onClose }: { item: PreferenceItem; onClose(): void }): ReactNode {
  return (
    <Form
      schema={preferenceItemInputSchema}
      initial={item}
      submit={({ id }, { changes }) => call(api.editPreferenceItem, { body: { ...changes, id } })}
      onClose={onClose}
    >
      <NameFields name="label" />
      <div className="columns">
        <Field name="category" label={{ en: 'Category in English', ko: '영어 분류' }} />
        <Field name="categoryKo" label={{ en: 'Category in Korean', ko: '한국어 분류' }} />
      </div>
      <Field name="emoji" label={{ en: 'Emoji', ko: '이모지' }} />
      <Checkbox name="active" label={{ en: 'Active', ko: '사용' }} />
    </Form>
  );
}

export function Preferences(): ReactNode {
  return (
    <>
      <Intro
        hint={{
          en: 'An inactive item is not offered in the app, and plays no part in ranking.',
          ko: '사용하지 않는 항목은 앱에 보이지 않고 추천에도 쓰이지 않아요.',
        }}
      />
      <PagedList
        queryKey={['preference items']}
        load={() => call(api.listPreferenceItems)}
        empty={common.none}
      >
        {(item) => (
          <Summary
            title={`${item.emoji} ${item.label} · ${item.labelKo}`}
            detail={{ en: item.category, ko: item.categoryKo }}
          >
            {!item.active && <Tag label={{ en: 'Inactive', ko: '사용 안 함' }} tone="waiting" />}
            <DialogButton label={common.edit} title={{ en: item.label, ko: item.labelKo }}>
              {(close) => <ItemForm item={item} onClose={close} />}
            </DialogButton>
          </Summary>
        )}
      </PagedList>
    </>
  );
}
