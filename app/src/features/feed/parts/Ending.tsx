import type { ReactElement } from 'react';
import { EmptyState, QueryPlaceholder, type EmptyStateProps } from '@/components';
import { useMessages } from '@/context';
import { loadMore, type Ranking } from '../hooks/useRanking';
import { messages } from '../messages';

type EndingProps = { ranking: Ranking } & Partial<EmptyStateProps>;

/** The card after the last video: the wait for more, or else the end. */
export function Ending({ ranking, ...closing }: EndingProps): ReactElement {
  const text = useMessages(messages);
  const { start, rest, cursor } = ranking;
  if (!cursor && start.data) {
    return <EmptyState icon="checkmark-done" title={text.caughtUp} {...closing} />;
  }
  const { error, fetchStatus } = rest;
  const nextPage = { error, fetchStatus, refetch: () => loadMore(ranking) };
  return <QueryPlaceholder query={start.isSuccess && !start.isPaused ? nextPage : start} />;
}
