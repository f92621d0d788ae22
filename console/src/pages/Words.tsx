import { api, wordInputSchema } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Action } from '../parts/Action';
import { DialogButton } from '../parts/Dialog';
import { Field } from '../parts/Field';
import { Form } from '../parts/Form';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { call } from '../services/api';
import { common } from '../text/common';

export function Words(): ReactNode {
  return (
    <>
      <Intro
        hint={{
          en: 'New captions, comments, profiles and live chat refuse these, also inside a longer word, and whatever the case, width or spacing.',
          ko: '새로 쓰는 영상 설명, 댓글, 프로필, 라이브 채팅에 쓸 수 없어요. 다른 단어 안에 있거나 대소문자, 전각 문자, 띄어쓰기가 달라도 걸러요.',
        }}
      >
        <DialogButton label={{ en: 'Add a word', ko: '금칙어 추가' }} look="primary">
          {(close) => (
            <Form
              schema={wordInputSchema}
              initial={{ word: '' }}
              submit={(body) => call(api.addRefusedWord, { body })}
              onClose={close}
            >
              <Field name="word" label={{ en: 'Word or phrase', ko: '단어나 문구' }} />
            </Form>
          )}
        </DialogButton>
      </Intro>
      <PagedList
        queryKey={['words']}
        load={(cursor) => call(api.listRefusedWords, { query: { cursor } })}
        empty={common.none}
      >
        {({ id, word }) => (
          <div className="row">
            <strong className="grow">{word}</strong>
            <Action
              label={{ en: 'Allow', ko: '해제' }}
              run={() => call(api.removeRefusedWord, { params: { id } })}
            />
          </div>
        )}
      </PagedList>
    </>
  );
}
