import type { EarningStatus, Metrics } from '@bogosa/contract';
import type { IconName } from '@/components';
import type { Tone } from '@/constants';

export type MetricName = Exclude<keyof Metrics, 'visitorViews'>;

interface Look {
  icon: IconName;
  tone: Tone;
}

export const METRIC_LOOKS: Record<MetricName, Look> = {
  views: { icon: 'eye', tone: 'info' },
  avgWatchMs: { icon: 'time', tone: 'info' },
  productClicks: { icon: 'pricetag', tone: 'warning' },
  orders: { icon: 'bag-check', tone: 'primary' },
  salesKrw: { icon: 'cart', tone: 'primary' },
  earnedKrw: { icon: 'sparkles', tone: 'gold' },
};

export const STATUS_LOOKS: Record<EarningStatus, Look> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  settled: { icon: 'checkmark-circle', tone: 'primary' },
  voided: { icon: 'close-circle', tone: 'danger' },
};
