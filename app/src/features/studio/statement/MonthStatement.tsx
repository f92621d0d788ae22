import {
  api,
  REFUND_REASON_TEXTS,
  STATEMENT_KIND_NAMES,
  type Role,
  type StatementKind,
  type StatementLine,
} from '@bogosa/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Card,
  Column,
  IconDisc,
  PagedList,
  QueryView,
  Row,
  Text,
  type IconName,
} from '@/components';
import { space, type Tone } from '@/constants';
import { useLocalize, useMessages } from '@/context';
import { useApiList, useApiQuery } from '@/services/api';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { usePolling } from '../hooks/useFreshness';
import { useSeoulTime } from '../hooks/useSeoulTime';
import { ListHeader } from '../parts/ListHeader';
import { PeriodView } from '../parts/PeriodView';
import { payoutMessages } from '../payouts/messages';
import { statementMessages } from './messages';
import { formatChange, MonthCard } from './MonthCard';

const KIND_LOOKS: Record<StatementKind, { name: IconName; tone: Tone }> = {
  sale: { name: 'bag-check', tone: 'gold' },
  refund: { name: 'arrow-undo', tone: 'danger' },
  payout: { name: 'wallet', tone: 'primary' },
};

interface MonthStatementProps {
  role: Role;
  /** Scrolls with it, above the month. */
  children?: ReactNode;
}

export function MonthStatement({ role, children }: MonthStatementProps): ReactElement {
  const text = useMessages(statementMessages);
  // The server knows which month it is in Seoul.
  const [month, setMonth] = useState<string>();
  const input = { query: { role, month } };
  const polling = usePolling();
  const figures = useApiQuery(api.getMonth, input, {
    ...polling,
    placeholderData: keepPreviousData,
  });
  const lines = useApiList(api.listMonthLines, input, polling);

  const header = (
    <ListHeader>
      {children}
      {(figures.data || lines.data) && (
        <QueryView query={figures}>
          {(data) => (
            <PeriodView query={figures}>
              <MonthCard role={role} figures={data} onPick={setMonth} />
            </PeriodView>
          )}
        </QueryView>
      )}
    </ListHeader>
  );
  return (
    <PagedList
      query={lines}
      header={header}
      gap={space.sm}
      onRefresh={refetchStudio}
      renderItem={(line) => <LineCard line={line} />}
      empty={{
        icon: 'calendar-outline',
        tone: 'gold',
        title: text.emptyMonth,
        message: text.emptyMonthHint,
      }}
    />
  );
}

function LineCard({ line }: { line: StatementLine }): ReactElement {
  const text = useMessages(statementMessages);
  const payoutText = useMessages(payoutMessages);
  const seoul = useSeoulTime();
  const localize = useLocalize();
  const { kind, productTitle, orderNumber, reason, reference } = line;
  const name = localize(STATEMENT_KIND_NAMES[kind]);
  const source = orderNumber ? text.order(orderNumber) : payoutText.reference(reference ?? '');
  return (
    <Card role="article" aria-label={name} style={{ padding: space.md }}>
      <Row gap="md">
        <IconDisc size={36} {...KIND_LOOKS[kind]} />
        <Column grow gap="none">
          <Row align="baseline">
            <Text variant="label" numberOfLines={1} style={{ flex: 1 }}>
              {productTitle ?? name}
            </Text>
            <Text variant="strong" weight="800" tone={kind === 'sale' ? 'gold' : 'text'}>
              {formatChange(line.amountKrw)}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {[seoul.dayAndTime(line.at), source, line.units && text.units(line.units)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {reason && <Text variant="caption">{localize(REFUND_REASON_TEXTS[reason])}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
