import type { FeedTab } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { QueryPlaceholder, type EmptyStateProps } from '@/components';
import { useMessages } from '@/context';
import { openTab, useAppNavigation } from '@/navigation';
import type { Feed } from '../hooks/useFeed';
import { messages } from '../messages';
import { Ending } from './Ending';
import { Reel } from './Reel';

export function FeedBody({ tab, feed }: { tab: FeedTab; feed: Feed }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { videos, ranking } = feed;
  if (feed.isPending) return <QueryPlaceholder query={ranking.start} />;

  const widen =
    tab === 'following'
      ? { label: text.findCreators, onPress: () => openTab('Search') }
      : { label: text.editPreferences, onPress: () => navigation.push('Preferences') };
  const closing: Partial<EmptyStateProps> =
    videos.length > 0
      ? { message: text.caughtUpHint, action: { label: text.refresh, onPress: feed.refresh } }
      : { icon: 'film-outline', title: text.empty, action: widen };
  return (
    <Reel
      videos={videos}
      index={feed.index}
      onIndexChange={feed.goTo}
      refreshing={feed}
      ending={<Ending ranking={ranking} {...closing} />}
    />
  );
}
