import { STUDIO_PERIODS, type StudioPeriod } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Segmented } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';

interface PeriodPickerProps {
  value: StudioPeriod;
  onChange: (days: StudioPeriod) => void;
}

export function PeriodPicker(props: PeriodPickerProps): ReactElement {
  const text = useMessages(messages);
  const options = STUDIO_PERIODS.map((days) => ({ value: days, label: text.days(days) }));
  return <Segmented label={text.period} options={options} {...props} />;
}
