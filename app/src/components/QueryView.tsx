import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState, LoadingState, OfflineState } from './states';

type QueryProgress = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };

interface QueryPlaceholderProps {
  query: QueryProgress;
  /** In place of the spinner. */
  skeleton?: ReactElement;
}

/** What to show while a query has no data: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  if (query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <LoadingState />;
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Cached data wins over an error, so a slow or absent server never blanks a screen. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
