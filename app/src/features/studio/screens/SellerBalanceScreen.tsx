import { api, formatWon } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, QueryPlaceholder } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { StudioFrame } from '../parts/StudioFrame';
import { payoutMessages } from '../payouts/messages';
import { OutlookCard } from '../payouts/OutlookCard';
import { MonthStatement } from '../statement/MonthStatement';

export function SellerBalanceScreen({ navigation }: ScreenProps<'SellerBalance'>): ReactElement {
  const text = useMessages(payoutMessages);
  const balance = useApiQuery(api.getSellerBalance, {}, { ...usePolling(), persist: true });
  return (
    <StudioFrame title={text.balance} subtitle={text.balanceHint} scroll={!balance.data}>
      {balance.data ? (
        <MonthStatement role="seller">
          <OutlookCard role="seller" balance={balance.data}>
            <Button
              compact
              variant="outlined"
              icon="wallet-outline"
              label={text.payoutsSoFar(formatWon(balance.data.paidOutKrw))}
              onPress={() => navigation.navigate('Payouts')}
            />
          </OutlookCard>
        </MonthStatement>
      ) : (
        <QueryPlaceholder query={balance} />
      )}
    </StudioFrame>
  );
}
