import type { Video } from '@bogosa/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { BackButton, QueryPlaceholder } from '@/components';
import { useMessages } from '@/context';
import { openTab, useAppNavigation, type ScreenProps } from '@/navigation';
import { isNotFound } from '@/services/api';
import { latest, useLatestVideos } from '@/services/latest';
import { openingVideo } from '@/services/openingVideo';
import { useFreshVideo } from '../hooks/useFreshVideo';
import { useOnward } from '../hooks/useOnward';
import { messages } from '../messages';
import { OpeningContext } from '../opening';
import { Ending } from '../parts/Ending';
import { Glass } from '../parts/Glass';
import { Reel } from '../parts/Reel';
import { MuteButton, TopBar } from '../parts/TopBar';
import { Unavailable } from '../parts/Unavailable';
import { Unfinished } from '../parts/Unfinished';

export function VideoScreen({ route: { params, path } }: ScreenProps<'Video'>): ReactElement {
  const { id, startMs } = params;
  // The navigator gives a path only to the screen that a link opened.
  const viaLink = path !== undefined || undefined;
  const opening = useMemo(() => ({ videoId: id, startMs, viaLink }), [id, startMs, viaLink]);
  return (
    <OpeningContext value={opening}>
      <OpenedVideo key={id} id={id} />
    </OpeningContext>
  );
}

function OpenedVideo({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useFreshVideo(id);
  // Whichever list or page the video was opened from has told of it already.
  const copy = query.data ?? latest.videos.lastAnswer(id) ?? openingVideo.cardOf(id);
  const [video] = useLatestVideos(copy ? [copy] : []);
  const [hasMovedOn, setMovedOn] = useState(false);

  const isGone = copy ? !video : isNotFound(query.error);
  useEffect(() => void ((isGone || hasMovedOn) && openingVideo.dismiss()), [isGone, hasMovedOn]);

  const body = (): ReactElement => {
    if (isGone && !hasMovedOn) return <Unavailable videoId={id} />;
    if (!copy) return <QueryPlaceholder query={query} />;
    if (video && video.status !== 'published')
      return <Unfinished video={video} onRemoved={navigation.goBack} />;
    return <Onward first={video ?? copy} onMove={() => setMovedOn(true)} />;
  };

  return (
    <>
      <TopBar>
        <Glass>
          <BackButton tone="onMedia" />
        </Glass>
        {(video?.url || hasMovedOn) && <MuteButton />}
      </TopBar>
      {body()}
    </>
  );
}

function Onward({ first, onMove }: { first: Video; onMove: () => void }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { videos, index, goTo, ranking } = useOnward(first);
  const action = { label: text.backToFeed, onPress: () => openTab('Feed') };
  return (
    <Reel
      videos={videos}
      index={index}
      onIndexChange={(target) => {
        if (target > 0) onMove();
        goTo(target);
      }}
      ending={ranking && <Ending ranking={ranking} action={action} />}
      onRemoved={navigation.goBack}
    />
  );
}
