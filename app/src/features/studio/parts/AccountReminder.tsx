import { api, formatWon, type EarningTotals } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { messages } from '../messages';

/** Shown while settled money has no account to go to. */
export function AccountReminder({ totals }: { totals: EarningTotals }): ReactElement | null {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const owedKrw = totals.settledKrw - totals.paidOutKrw;
  const { data } = useApiQuery(api.getPayoutAccount, {}, { enabled: owedKrw > 0 });
  if (owedKrw === 0 || data?.account !== null) return null;
  return (
    <Notice
      icon="wallet"
      message={text.needsAccount(formatWon(owedKrw))}
      action={
        <Button
          compact
          variant="plain"
          tone="info"
          label={text.addAccount}
          onPress={() => navigation.navigate('Payouts')}
        />
      }
    />
  );
}
