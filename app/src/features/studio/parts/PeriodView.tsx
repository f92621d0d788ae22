import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Column, QueryPlaceholder } from '@/components';

interface PeriodViewProps {
  query: Pick<UseQueryResult, 'isPlaceholderData' | 'fetchStatus' | 'error' | 'refetch'>;
  children: ReactNode;
}

const FADED = { opacity: 0.5 };

/** The last period's figures stay, faded, while the next load. They never pass for the new ones. */
export function PeriodView({ query, children }: PeriodViewProps): ReactElement {
  const isStandIn = query.isPlaceholderData;
  if (isStandIn && query.fetchStatus === 'paused') return <QueryPlaceholder query={query} />;
  return (
    <Column gap="lg" aria-busy={isStandIn} style={isStandIn && FADED}>
      {children}
    </Column>
  );
}
