import { api, formatWon, type Localized, type Takings as Day } from '@bogosa/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '../parts/Button';
import { Intro } from '../parts/Intro';
import { Problem } from '../parts/Problem';
import { call } from '../services/api';
import { common } from '../text/common';
import { useTranslator } from '../text/language';

type Line = [label: Localized, amountKrw: number];

interface SumProps {
  lines: Line[];
  total: Localized;
  /** How the total divides. */
  parts: Line[];
}

function Sum({ lines, total, parts }: SumProps): ReactNode {
  const { t } = useTranslator();
  const totalKrw = lines.reduce((sum, [, amountKrw]) => sum + amountKrw, 0);
  const show = ([label, amountKrw]: Line, look = ''): ReactNode => (
    <div key={label.en} className={`row ${look}`}>
      <dt className="grow">{t(label)}</dt>
      <dd>{formatWon(amountKrw)}</dd>
    </div>
  );
  return (
    <dl className="card stack sum">
      {lines.map((line) => show(line))}
      {show([total, totalKrw], 'total')}
      {parts.map((part) => show(part, 'muted'))}
    </dl>
  );
}

function Sums({ day }: { day: Day }): ReactNode {
  const kept = { en: 'Net takings', ko: '순매출' };
  const forfeited = { en: 'Of these, given up by deleted accounts', ko: '그중 탈퇴로 포기한 금액' };
  return (
    <>
      <Sum
        lines={[
          [{ en: `Taken (orders: ${day.orders})`, ko: `결제(주문 ${day.orders}건)` }, day.takenKrw],
          [{ en: 'Refunded', ko: '환불' }, -day.refundedKrw],
        ]}
        total={kept}
        parts={[
          [{ en: "Sellers' shares", ko: '판매자 몫' }, day.sellersKrw],
          [{ en: "Creators' commissions", ko: '크리에이터 수수료' }, day.commissionsKrw],
        ]}
      />
      <Sum
        lines={[
          [{ en: 'Owed as the day began', ko: '전날까지 미지급' }, day.openingKrw],
          [kept, day.takenKrw - day.refundedKrw],
          [{ en: 'Paid out', ko: '지급 완료' }, -day.paidOutKrw],
        ]}
        total={
          day.day === day.today
            ? { en: 'Owed now', ko: '현재 미지급' }
            : { en: 'Owed as the day ended', ko: '마감 시 미지급' }
        }
        parts={[
          [{ en: 'To sellers', ko: '판매자' }, day.owedToSellersKrw],
          [{ en: 'To creators', ko: '크리에이터' }, day.owedToCreatorsKrw],
          ...(day.forfeitedKrw ? [[forfeited, day.forfeitedKrw] satisfies Line] : []),
        ]}
      />
    </>
  );
}

export function Takings(): ReactNode {
  const { t } = useTranslator();
  const [day, setDay] = useState<string>();
  const takings = useQuery({
    queryKey: ['takings', day],
    queryFn: () => call(api.getTakings, { query: { day: day || undefined } }),
    placeholderData: keepPreviousData,
  });
  const { data, error } = takings;
  return (
    <>
      <Intro
        hint={{
          en: 'A day in Seoul, from the ledger. A refund counts on the day on which it was granted.',
          ko: '한국 시간 하루치 장부예요. 환불은 결정된 날에 들어가요.',
        }}
      >
        <div className="field">
          <input
            type="date"
            aria-label={t({ en: 'Day', ko: '날짜' })}
            value={day ?? data?.day ?? ''}
            max={data?.today}
            onChange={(event) => setDay(event.target.value)}
          />
        </div>
      </Intro>
      {error ? (
        <div className="card state stack">
          <Problem error={error} />
          <Button label={common.retry} look="primary" onClick={() => void takings.refetch()} />
        </div>
      ) : data && !takings.isPlaceholderData ? (
        <Sums day={data} />
      ) : (
        <p className="card state" role="status">
          {t(common.loading)}
        </p>
      )}
    </>
  );
}
