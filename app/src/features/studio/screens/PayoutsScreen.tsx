import { api } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Card, PagedList, QueryPlaceholder, Row, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { useApiList, useApiQuery } from '@/services/api';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { usePolling } from '../hooks/useFreshness';
import { useStudio } from '../hooks/useStudio';
import { messages } from '../messages';
import { moneyMessages } from '../moneyMessages';
import { AccountCard } from '../parts/AccountCard';
import { AccountForm } from '../parts/AccountForm';
import { Amount } from '../parts/Amount';
import { ListHeader } from '../parts/ListHeader';
import { PayoutCard } from '../parts/PayoutCard';
import { StudioFrame } from '../parts/StudioFrame';

export function PayoutsScreen(): ReactElement {
  const text = useMessages(moneyMessages);
  const { payouts: title } = useMessages(messages);
  const [isChanging, setChanging] = useState(false);
  const polling = usePolling();
  const { totals } = useStudio();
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
      {totals && (
        <Card>
          <Row>
            <Amount
              label={text.owed}
              amountKrw={totals.settledKrw - totals.paidOutKrw}
              tone="primary"
            />
            <Amount label={text.paidOut} amountKrw={totals.paidOutKrw} tone="muted" />
          </Row>
        </Card>
      )}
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
