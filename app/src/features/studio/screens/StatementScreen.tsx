import { api, EARNING_STATUS_NAMES, EARNING_STATUSES, type EarningStatus } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Notice, PagedList, Segmented } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { useApiList } from '@/services/api';
import { useStatementExport } from '../export/useStatementExport';
import { usePolling } from '../hooks/useFreshness';
import { useStudio } from '../hooks/useStudio';
import { messages } from '../messages';
import { moneyMessages } from '../moneyMessages';
import { EarningCard } from '../parts/EarningCard';
import { EarningsCard } from '../parts/EarningsCard';
import { ListHeader } from '../parts/ListHeader';
import { StudioFrame } from '../parts/StudioFrame';

export function StatementScreen(): ReactElement {
  const text = useMessages(moneyMessages);
  const { statement } = useMessages(messages);
  const localize = useLocalize();
  const [filter, setFilter] = useState<EarningStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const { totals } = useStudio();
  const earnings = useApiList(api.listEarnings, { query: { status } }, usePolling());
  const exporting = useStatementExport(status);

  const filters = [
    { value: 'all' as const, label: text.all },
    ...EARNING_STATUSES.map((value) => ({ value, label: localize(EARNING_STATUS_NAMES[value]) })),
  ];
  const header = (
    <ListHeader>
      {totals && (
        <EarningsCard totals={totals}>
          <Button
            compact
            variant="outlined"
            icon="download-outline"
            label={text.exportCsv}
            disabled={!earnings.data?.length}
            loading={exporting.isPending}
            onPress={exporting.mutate}
          />
        </EarningsCard>
      )}
      <Segmented label={text.status} options={filters} value={filter} onChange={setFilter} />
      {status === 'voided' && <Notice message={text.voidedLeftOut} />}
    </ListHeader>
  );

  return (
    <StudioFrame title={statement} scroll={false}>
      <PagedList
        query={earnings}
        header={header}
        renderItem={(earning) => <EarningCard earning={earning} />}
        empty={{
          icon: 'receipt-outline',
          tone: 'gold',
          title: status ? text.noneInStatus : text.noEarnings,
          message: status ? undefined : text.noEarningsHint,
        }}
      />
    </StudioFrame>
  );
}
