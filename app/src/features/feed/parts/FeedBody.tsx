import type { FeedTab } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { EmptyState, QueryPlaceholder } from '@/components';
import { useMessages } from '@/context';
import { openTab, useAppNavigation } from '@/navigation';
import type { Feed } from '../hooks/useFeed';
import { useFreshVideo } from '../hooks/useFreshVideo';
import { loadMore } from '../hooks/useRanking';
import { messages } from '../messages';
import { Reel } from './Reel';

export function FeedBody({ tab, feed }: { tab: FeedTab; feed: Feed }): ReactElement {
  const { videos, index } = feed;
  if (feed.isPending) return <QueryPlaceholder query={feed.ranking.start} />;
  const current = videos[index];
  return (
    <>
      <Reel
        videos={videos}
        index={index}
        onIndexChange={feed.goTo}
        refreshing={feed}
        ending={<Ending tab={tab} feed={feed} />}
      />
      {current && <Reread id={current.id} />}
    </>
  );
}

/** A page may be an hour old, so the card on screen is read again for its price, stock and counts. */
function Reread({ id }: { id: string }): null {
  useFreshVideo(id);
  return null;
}

function Ending({ tab, feed }: { tab: FeedTab; feed: Feed }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { ranking, videos } = feed;
  const { start, rest, cursor } = ranking;

  if (cursor) {
    const { error, fetchStatus } = rest;
    const nextPage = { error, fetchStatus, refetch: () => loadMore(ranking) };
    return <QueryPlaceholder query={start.isSuccess && !start.isPaused ? nextPage : start} />;
  }
  if (videos.length > 0) {
    const action = { label: text.refresh, onPress: feed.refresh };
    return (
      <EmptyState
        icon="checkmark-done"
        title={text.caughtUp}
        message={text.caughtUpHint}
        action={action}
      />
    );
  }
  const action =
    tab === 'following'
      ? { label: text.findCreators, onPress: () => openTab('Search') }
      : { label: text.editPreferences, onPress: () => navigation.push('Preferences') };
  return <EmptyState icon="film-outline" title={text.empty} action={action} />;
}
