import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '@/components';
import { useLanguage } from '@/context';
import { haptics } from '@/services/haptics';
import { useSocketEvent } from '@/services/socket';
import { describeMove, describeUpdate, type EarningNews } from '../describeUpdate';
import { useLiveTotals } from '../liveTotals';
import { METRIC_LOOKS } from '../looks';

function announce(news: EarningNews | null): void {
  if (!news) return;
  const { status, title, detail } = news;
  // At the top it would cover the very total that it is about.
  const options = { detail, position: 'bottom' } as const;
  if (status === 'voided') {
    haptics.warning();
    toast.info(title, options);
  } else {
    const icon = status === 'pending' ? METRIC_LOOKS.earnedKrw.icon : undefined;
    toast.success(title, { ...options, icon });
  }
}

/** Only the screen in front speaks. Outside the studio, the notifier's banner does. */
export function useEarningToasts(): void {
  const isFocused = useIsFocused();
  const language = useLanguage();

  useSocketEvent('earning:update', (update) => {
    if (isFocused) announce(describeUpdate(update, language));
  });

  // What the socket missed comes with the next answer, which has only the totals.
  useEffect(() => {
    if (!isFocused) return undefined;
    return useLiveTotals.subscribe(({ totals, source }, { totals: before }) => {
      if (source === 'answer' && before && totals) announce(describeMove(before, totals, language));
    });
  }, [isFocused, language]);
}
