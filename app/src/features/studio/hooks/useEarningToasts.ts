import { useIsFocused } from '@react-navigation/native';
import { toast } from '@/components';
import { useLanguage } from '@/context';
import { haptics } from '@/services/haptics';
import { useSocketEvent } from '@/services/socket';
import { describeUpdate } from '../describeUpdate';
import { METRIC_LOOKS } from '../looks';

/** Only the screen in front speaks. Outside the studio, the notifier's banner does. */
export function useEarningToasts(): void {
  const isFocused = useIsFocused();
  const language = useLanguage();

  useSocketEvent('earning:update', (update) => {
    const news = isFocused && describeUpdate(update, language);
    if (!news) return;
    const { status, title, detail } = news;
    if (status === 'voided') {
      haptics.warning();
      toast.info(title, { detail });
    } else {
      const icon = status === 'pending' ? METRIC_LOOKS.earnedKrw.icon : undefined;
      toast.success(title, { detail, icon });
    }
  });
}
