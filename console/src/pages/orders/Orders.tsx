import { api, type Localized, ORDER_STATES, type OrderState, tidyText } from '@bogosa/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useId, useState } from 'react';

import { Button } from '../../parts/Button';
import { PagedList } from '../../parts/PagedList';
import { SearchBox } from '../../parts/SearchBox';
import { call } from '../../services/api';
import { useTranslator } from '../../text/language';
import { OrderCard } from './OrderCard';
import { STATES } from './words';

const COUNT_EVERY_MS = 5000;

/** How many orders wait for an operator, kept current on every page. */
export function UrgentCount(): ReactNode {
  const { t } = useTranslator();
  const { data: { disputed = 0, late = 0 } = {} } = useQuery({
    queryKey: ['urgent orders'],
    queryFn: () => call(api.countUrgentOrders),
    refetchInterval: COUNT_EVERY_MS,
  });
  if (disputed + late === 0) return null;
  const title = t({
    en: `${disputed} disputed, ${late} late`,
    ko: `분쟁 ${disputed}건, 발송 지연 ${late}건`,
  });
  return (
    <span className="count" title={title}>
      {disputed + late}
    </span>
  );
}

interface OrderListProps {
  title?: Localized;
  q?: string;
  state?: OrderState;
  empty: Localized;
}

function OrderList({ title, q, state, empty }: OrderListProps): ReactNode {
  const { t } = useTranslator();
  return (
    <section className="stack orders" aria-label={title && t(title)}>
      {title && <h2>{t(title)}</h2>}
      <PagedList
        queryKey={['orders', q, state]}
        load={(cursor) => call(api.reviewOrders, { query: { q, state, cursor } })}
        empty={empty}
      >
        {(order) => <OrderCard order={order} />}
      </PagedList>
    </section>
  );
}

export function Orders(): ReactNode {
  const { t } = useTranslator();
  const queries = useQueryClient();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<OrderState>();
  const stateId = useId();
  const q = tidyText(typed);
  return (
    <>
      <SearchBox
        label={{ en: 'Order number, buyer or seller', ko: '주문번호, 구매자, 판매자' }}
        value={typed}
        onChange={setTyped}
      />
      <div className="row bottom">
        <div className="field">
          <label htmlFor={stateId}>{t({ en: 'State', ko: '상태' })}</label>
          <select
            id={stateId}
            value={state ?? ''}
            onChange={({ target }) => setState(ORDER_STATES.find((each) => each === target.value))}
          >
            <option value="">{t({ en: 'Any', ko: '전체' })}</option>
            {ORDER_STATES.map((each) => (
              <option key={each} value={each}>
                {t(STATES[each])}
              </option>
            ))}
          </select>
        </div>
        <Button
          label={{ en: 'Refresh', ko: '새로 고침' }}
          onClick={() => void queries.invalidateQueries()}
        />
      </div>
      {q || state ? (
        <OrderList
          q={q}
          state={state}
          empty={{ en: 'No order matches.', ko: '찾는 주문이 없어요.' }}
        />
      ) : (
        <>
          <OrderList
            title={{ en: 'Disputes', ko: '분쟁' }}
            state="disputed"
            empty={{ en: 'No dispute is waiting.', ko: '결정할 분쟁이 없어요.' }}
          />
          <OrderList
            title={{ en: 'Late orders', ko: '발송 지연' }}
            state="late"
            empty={{ en: 'No order is late.', ko: '발송이 늦은 주문이 없어요.' }}
          />
          <OrderList
            title={{ en: 'All orders', ko: '전체 주문' }}
            empty={{ en: 'Nobody has ordered yet.', ko: '아직 주문이 없어요.' }}
          />
        </>
      )}
    </>
  );
}
