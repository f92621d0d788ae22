import { api } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Action } from '../parts/Action';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Summary } from '../parts/Summary';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';

export function Renders(): ReactNode {
  const { t, time } = useTranslator();
  return (
    <>
      <Intro
        hint={{
          en: "Retry renders the creator's edit again, and publishes it as they asked.",
          ko: '다시 시도하면 크리에이터가 편집한 그대로 처리해서 게시해요.',
        }}
      />
      <PagedList
        queryKey={['renders']}
        load={(cursor) => call(api.listFailedRenders, { query: { cursor } })}
        empty={{ en: 'No render has failed.', ko: '처리에 실패한 영상이 없어요.' }}
      >
        {({ id, caption, creatorHandle, createdAt, failure }) => (
          <>
            <Summary title={caption || id} detail={`@${creatorHandle} · ${time(createdAt)}`}>
              <Action label={common.retry} run={() => call(api.retryRender, { params: { id } })} />
            </Summary>
            {failure && <p className="inset">{t(failure)}</p>}
          </>
        )}
      </PagedList>
    </>
  );
}
