import { api, EARNING_STATUS_NAMES, EARNING_STATUSES, type EarningStatus } from '@bogosa/contract';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Notice, PagedList, Segmented } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { download, useApiList } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { useStudio } from '../hooks/useStudio';
import { EarningsCard } from '../parts/EarningsCard';
import { ListHeader } from '../parts/ListHeader';
import { EarningCard } from './EarningCard';
import { ExportButton } from './ExportButton';
import { statementMessages } from './messages';

export function EarningList(): ReactElement {
  const text = useMessages(statementMessages);
  const localize = useLocalize();
  const [filter, setFilter] = useState<EarningStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const { totals } = useStudio();
  const earnings = useApiList(api.listEarnings, { query: { status } }, usePolling());

  const filters = [
    { value: 'all' as const, label: text.all },
    ...EARNING_STATUSES.map((value) => ({ value, label: localize(EARNING_STATUS_NAMES[value]) })),
  ];
  const header = (
    <ListHeader>
      {totals && (
        <EarningsCard totals={totals}>
          <ExportButton
            name={`${filter}-earnings-${dayjs().format('YYYY-MM-DD')}`}
            disabled={!earnings.data?.length}
            load={(options) => download(api.exportEarnings, { query: { status } }, options)}
          />
        </EarningsCard>
      )}
      <Segmented label={text.status} options={filters} value={filter} onChange={setFilter} />
      {status === 'voided' && <Notice message={text.voidedLeftOut} />}
    </ListHeader>
  );

  return (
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
  );
}
