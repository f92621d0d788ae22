import { formatWon, SECOND_MS } from '@bogosa/contract';
import { useFormats, useMessages } from '@/context';
import type { MetricName } from '../looks';
import { messages } from '../messages';

export interface MetricText {
  name: string;
  exact: (value: number) => string;
  /** For axes and tight rows. */
  short: (value: number) => string;
}

export function useMetricText(): (metric: MetricName) => MetricText {
  const text = useMessages(messages);
  const { number, count } = useFormats();
  const seconds = (ms: number): string => text.seconds(Math.round((ms * 10) / SECOND_MS) / 10);

  return (metric) => {
    const name = text.metrics[metric];
    if (metric === 'avgWatchMs') return { name, exact: seconds, short: seconds };
    if (metric === 'salesKrw' || metric === 'earnedKrw') {
      return { name, exact: formatWon, short: (won) => `₩${count(won)}` };
    }
    return { name, exact: number, short: count };
  };
}
