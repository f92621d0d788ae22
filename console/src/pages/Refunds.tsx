import { api, formatWon, SECOND_MS } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { Action } from '../parts/Action';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Summary } from '../parts/Summary';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';

export function Refunds(): ReactNode {
  const { time } = useTranslator();
  return (
    <>
      <Intro
        hint={{
          en: 'The payment provider has failed these. The server keeps trying; Retry skips the wait.',
          ko: '결제사에서 실패한 환불이에요. 서버가 계속 시도하고, 다시 시도를 누르면 기다리지 않고 요청해요.',
        }}
      />
      <PagedList
        queryKey={['refunds']}
        load={(cursor) => call(api.listStuckRefunds, { query: { cursor } })}
        refreshMs={2 * SECOND_MS}
        empty={{ en: 'No refund is stuck.', ko: '지연된 환불이 없어요.' }}
      >
        {({ id, orderNumber, amountKrw, paymentRef, failures, nextTryAt, lastError }) => (
          <>
            <Summary
              title={[orderNumber, formatWon(amountKrw), paymentRef].filter(Boolean).join(' · ')}
              detail={{
                en: `Failed tries: ${failures} · Next: ${time(nextTryAt)}`,
                ko: `${failures}번 실패 · 다음 시도: ${time(nextTryAt)}`,
              }}
            >
              <Action label={common.retry} run={() => call(api.retryRefund, { params: { id } })} />
            </Summary>
            <p className="inset typed">{lastError}</p>
          </>
        )}
      </PagedList>
    </>
  );
}
