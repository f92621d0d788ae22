import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components';
import { useMessages } from '@/context';
import { openTab, useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { messages } from '../messages';

/** In place of a video that the viewer may not see. One for followers offers its creator's page. */
export function Unavailable({ videoId }: { videoId: string }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const query = useApiQuery(api.getVideoCreator, { params: { id: videoId } });
  const creator = !query.isError && query.data;
  if (query.isLoading) return <LoadingState />;
  if (!creator) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="muted"
        title={text.unavailable}
        message={text.unavailableHint}
        action={{ label: text.backToFeed, onPress: () => openTab('Feed') }}
      />
    );
  }
  const openCreator = (): void => navigation.push('Member', { id: creator.id });
  return (
    <EmptyState
      icon="people-outline"
      title={text.forFollowers}
      message={text.followToWatch(creator.handle)}
      action={{ label: text.visit(creator.handle), onPress: openCreator }}
    />
  );
}
