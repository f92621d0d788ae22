import { useState, type ReactElement } from 'react';
import { UnderlineTabs } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';
import { StudioFrame } from '../parts/StudioFrame';
import { EarningList } from '../statement/EarningList';
import { statementMessages } from '../statement/messages';
import { MonthStatement } from '../statement/MonthStatement';

const VIEWS = ['earnings', 'months'] as const;

export function StatementScreen(): ReactElement {
  const { views } = useMessages(statementMessages);
  const { statement } = useMessages(messages);
  const [view, setView] = useState<(typeof VIEWS)[number]>('earnings');
  return (
    <StudioFrame title={statement} scroll={false}>
      <UnderlineTabs
        label={statement}
        options={VIEWS.map((value) => ({ value, label: views[value] }))}
        value={view}
        onChange={setView}
      />
      {view === 'earnings' ? <EarningList /> : <MonthStatement role="creator" />}
    </StudioFrame>
  );
}
