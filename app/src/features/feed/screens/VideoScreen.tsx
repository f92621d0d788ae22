import type { ReactElement } from 'react';
import { BackButton, EmptyState, QueryPlaceholder } from '@/components';
import { useMessages } from '@/context';
import { openTab, type ScreenProps } from '@/navigation';
import { isNotFound } from '@/services/api';
import { latest, useLatestVideos } from '@/services/latest';
import { useFreshVideo } from '../hooks/useFreshVideo';
import { messages } from '../messages';
import { Glass } from '../parts/Glass';
import { Reel } from '../parts/Reel';
import { MuteButton, TopBar } from '../parts/TopBar';
import { Unfinished } from '../parts/Unfinished';

const stayPut = (): void => undefined;

export function VideoScreen({ route, navigation }: ScreenProps<'Video'>): ReactElement {
  const text = useMessages(messages);
  const query = useFreshVideo(route.params.id);
  // Whichever list the video was opened from has told of it already.
  const copy = query.data ?? latest.videos.lastAnswer(route.params.id);
  const [video] = useLatestVideos(copy ? [copy] : []);

  const body = (): ReactElement => {
    if (isNotFound(query.error) || (copy && !video)) {
      const action = { label: text.backToFeed, onPress: () => openTab('Feed') };
      return (
        <EmptyState
          icon="eye-off-outline"
          tone="muted"
          title={text.unavailable}
          message={text.unavailableHint}
          action={action}
        />
      );
    }
    if (!video) return <QueryPlaceholder query={query} />;
    if (video.status !== 'published')
      return <Unfinished video={video} onRemoved={navigation.goBack} />;
    return (
      <Reel videos={[video]} index={0} onIndexChange={stayPut} onRemoved={navigation.goBack} />
    );
  };

  return (
    <>
      <TopBar>
        <Glass>
          <BackButton tone="onMedia" />
        </Glass>
        {video?.url && <MuteButton />}
      </TopBar>
      {body()}
    </>
  );
}
