import { api } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { PagedList, QueryPlaceholder, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { useApiList, useApiQuery } from '@/services/api';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { usePolling } from '../hooks/useFreshness';
import { messages } from '../messages';
import { ListHeader } from '../parts/ListHeader';
import { StudioFrame } from '../parts/StudioFrame';
import { AccountCard } from '../payouts/AccountCard';
import { AccountForm } from '../payouts/AccountForm';
import { payoutMessages } from '../payouts/messages';
import { PayoutCard } from '../payouts/PayoutCard';

export function PayoutsScreen(): ReactElement {
  const text = useMessages(payoutMessages);
  const { payouts: title } = useMessages(messages);
  const [isChanging, setChanging] = useState(false);
  const polling = usePolling();
  const saved = useApiQuery(api.getPayoutAccount, {}, polling);
  const payouts = useApiList(api.listPayouts, {}, polling);

  if (!saved.data) {
    return (
      <StudioFrame title={title}>
        <QueryPlaceholder query={saved} />
      </StudioFrame>
    );
  }
  const { account } = saved.data;
  if (!account || isChanging) {
    return <AccountForm current={account} onDone={() => setChanging(false)} />;
  }

  const header = (
    <ListHeader>
      <AccountCard account={account} onChange={() => setChanging(true)} />
      <SectionTitle icon="time" tone="info" title={text.history} />
    </ListHeader>
  );

  return (
    <StudioFrame title={title} scroll={false}>
      <PagedList
        query={payouts}
        header={header}
        onRefresh={refetchStudio}
        renderItem={(payout) => <PayoutCard payout={payout} />}
        empty={{
          icon: 'wallet-outline',
          tone: 'gold',
          title: text.noPayouts,
          message: text.noPayoutsHint,
        }}
      />
    </StudioFrame>
  );
}
