import { api, formatWon, MONTH_FIGURE_NAMES, type Month, type Role } from '@bogosa/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Card, Divider, IconButton, Row, Text } from '@/components';
import { useLanguage, useLocalize, useMessages } from '@/context';
import { download } from '@/services/api';
import { MoneyRow } from '../parts/MoneyRow';
import { ExportButton } from './ExportButton';
import { statementMessages } from './messages';

interface MonthCardProps {
  role: Role;
  figures: Month;
  onPick: (month: string) => void;
}

export function formatChange(amountKrw: number): string {
  return `${amountKrw > 0 ? '+' : ''}${formatWon(amountKrw)}`;
}

export function MonthCard({ role, figures, onPick }: MonthCardProps): ReactElement {
  const text = useMessages(statementMessages);
  const language = useLanguage();
  const localize = useLocalize();
  const { month, firstMonth, currentMonth } = figures;
  const step = (months: number) => () =>
    onPick(dayjs(month).add(months, 'month').format('YYYY-MM'));
  const moves = [
    ['earnedKrw', figures.earnedKrw],
    ['returnedKrw', -figures.returnedKrw],
    ['paidOutKrw', -figures.paidOutKrw],
  ] as const;

  return (
    <Card>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={text.previousMonth}
          disabled={month <= firstMonth}
          onPress={step(-1)}
        />
        <Text variant="section" role="heading" aria-live="polite">
          {dayjs(month).locale(language).format(text.monthPattern)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={text.nextMonth}
          disabled={month >= currentMonth}
          onPress={step(1)}
        />
      </Row>
      <MoneyRow
        label={localize(MONTH_FIGURE_NAMES.openingKrw)}
        amount={formatWon(figures.openingKrw)}
      />
      {moves.map(([name, amountKrw]) => (
        <MoneyRow
          key={name}
          label={localize(MONTH_FIGURE_NAMES[name])}
          amount={formatChange(amountKrw)}
          tone={amountKrw === 0 ? 'muted' : 'text'}
        />
      ))}
      <Divider />
      <MoneyRow
        isTotal
        label={month === currentMonth ? text.soFar : localize(MONTH_FIGURE_NAMES.closingKrw)}
        amount={formatWon(figures.closingKrw)}
        tone="gold"
        hint={text.monthHint}
      />
      <ExportButton
        name={`${role}-statement-${month}`}
        load={(options) => download(api.exportMonth, { query: { role, month } }, options)}
      />
    </Card>
  );
}
