import { api, type PaydaySchedule, paydayScheduleSchema } from '@bogosa/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chips } from '../../parts/Chips';
import { DialogButton } from '../../parts/Dialog';
import { Field } from '../../parts/Field';
import { Form } from '../../parts/Form';
import { Summary } from '../../parts/Summary';
import { call } from '../../services/api';
import { useTranslator } from '../../text/language';

const INTERVALS = {
  week: { en: 'Every week', ko: '매주' },
  fortnight: { en: 'Every 2 weeks', ko: '격주' },
  month: { en: 'Every month', ko: '매월' },
};

function IntervalChips(): ReactNode {
  const { field } = useController<PaydaySchedule, 'every'>({ name: 'every' });
  return <Chips labels={INTERVALS} chosen={field.value} onChoose={field.onChange} />;
}

export function PaydayCard(): ReactNode {
  const { t } = useTranslator();
  const { data } = useQuery({ queryKey: ['payday'], queryFn: () => call(api.getPayday) });
  if (!data) return null;
  const { schedule, nextDay } = data;
  const hint = t({
    en: 'Members see this day in the app. You still open each run yourself.',
    ko: '회원에게 앱에서 보여 주는 날짜예요. 정산은 직접 시작해야 해요.',
  });
  return (
    <div className="card">
      <Summary
        title={
          nextDay
            ? { en: `Next payout day: ${nextDay}`, ko: `다음 정산일: ${nextDay}` }
            : { en: 'No payout day is set', ko: '정산일이 정해지지 않았어요' }
        }
        detail={schedule ? `${t(INTERVALS[schedule.every])} · ${hint}` : hint}
      >
        <DialogButton label={{ en: 'Set payout day', ko: '정산일 설정' }}>
          {(close) => (
            <Form
              schema={paydayScheduleSchema}
              initial={schedule ?? { firstDay: '', every: 'week' }}
              submit={(body) => call(api.setPayday, { body })}
              onClose={close}
            >
              <Field name="firstDay" type="date" label={{ en: 'Starting on', ko: '시작일' }} />
              <IntervalChips />
            </Form>
          )}
        </DialogButton>
      </Summary>
    </div>
  );
}
