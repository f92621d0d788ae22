import type { Video } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { holdPreloading } from '@/components/deferred';
import { AnimatedView, useAnimatedStyle, type SharedValue } from '@/components/motion';
import { useReopenAs } from '@/navigation';
import { later } from '@/navigation/later';
import { useForeground } from '@/services/foreground';
import { PagerInput } from '../device/PagerInput';
import { CLIPPED, OUT_OF_REACH } from '../device/viewProps';
import { useFreshVideo } from '../hooks/useFreshVideo';
import { usePager } from '../hooks/usePager';
import type { Heading } from '../hooks/usePlayback';
import { useSkimming } from '../hooks/useSkimming';
import { useIsSlowLink } from '../linkSpeed';
import { cueFor } from '../logic/cues';
import { useOpening } from '../opening';
import { usePlaybackSettings } from '../playbackSettings';
import { PullIndicator } from './PullIndicator';
import { VideoCard } from './VideoCard';
import { useVideoSheets, VideoSheets } from './VideoSheets';

interface ReelProps {
  videos: Video[];
  index: number;
  onIndexChange: (index: number) => void;
  /** One more card, after the last video. */
  ending?: ReactNode;
  refreshing?: { isRefreshing: boolean; refresh: () => void };
  onRemoved?: () => void;
}

/** Full-screen videos, one above another. Only the cards near the one on screen exist. */
export function Reel({
  videos,
  index,
  onIndexChange,
  ending,
  refreshing,
  onRemoved,
}: ReelProps): ReactElement {
  const [height, setHeight] = useState(useWindowDimensions().height);
  const count = videos.length + (ending ? 1 : 0);
  const [heading] = useState<Heading>(() => createStore(() => ({})));
  const onDeparture = (to: number): void => heading.setState({ videoId: videos[to]?.id });
  // The first video has the network to itself until it shows.
  const [hasStarted, setStarted] = useState(false);
  const { isResting, isSkimming, noteTurn } = useSkimming(hasStarted);
  const pager = usePager({
    index,
    count,
    height,
    onIndexChange: (to) => {
      if (to > index) noteTurn();
      onIndexChange(to);
    },
    onDeparture,
    onPull: refreshing?.refresh,
  });
  const sheets = useVideoSheets();
  const current = videos[index];
  const opening = useOpening(current?.id ?? '');
  // A link's own route is kept, since it says how the video was come by.
  useReopenAs(
    current && !opening.viaLink ? { name: 'Video', params: { id: current.id } } : undefined,
  );

  const onLoaded = useCallback(() => setStarted(true), []);
  // On a slow link, the other screens' scripts would stall a few swipes.
  const isSlowLink = useIsSlowLink();
  const needsLink = isSlowLink && hasStarted && !isResting;
  useEffect(() => {
    if (needsLink) return holdPreloading();
    if (hasStarted) void later.preload();
    return undefined;
  }, [hasStarted, needsLink]);
  const savesData = usePlaybackSettings((settings) => settings.savesData);
  const scene = {
    isFocused: useIsFocused(),
    isForeground: useForeground(),
    hasStarted,
    preloads: hasStarted && !savesData,
    isSlowLink,
    isSkimming,
    leaning: pager.leaning,
  };

  // The card after next is built once the swipe's own render is done, so that it delays nothing,
  // unless its video is to load already.
  const page = pager.firstPage + index;
  const hasSettled = useDeferredValue(page) >= page;
  const buildsAhead = hasSettled || cueFor(2, scene).need !== null;
  const nearby = (buildsAhead ? [-1, 0, 1, 2] : [-1, 0, 1]).map((offset) => index + offset);

  const cardAt = (at: number): ReactElement | null => {
    const video = videos[at];
    if (at < 0 || at >= count) return null;
    return (
      <PageFrame
        key={video?.id ?? 'ending'}
        page={pager.firstPage + at}
        position={pager.position}
        height={height}
        isCurrent={at === index}
      >
        {video ? (
          <VideoCard
            video={video}
            heading={heading}
            {...cueFor(at - index, scene)}
            onLoaded={onLoaded}
            onStep={pager.step}
            showSheet={sheets.show}
          />
        ) : (
          ending
        )}
      </PageFrame>
    );
  };

  return (
    <>
      <PagerInput isEnabled={scene.isFocused && !sheets.shown} onStep={pager.step}>
        <GestureDetector gesture={pager.gesture}>
          <View
            // A browser lays out a covered screen at no height.
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && setHeight(layout.height)
            }
            style={styles.reel}
          >
            {nearby.map(cardAt)}
            {refreshing && (
              <PullIndicator
                position={pager.position}
                firstPage={pager.firstPage}
                isRefreshing={refreshing.isRefreshing}
              />
            )}
          </View>
        </GestureDetector>
      </PagerInput>
      <VideoSheets sheets={sheets} videos={videos} onRemoved={onRemoved} />
      {current && <Reread id={current.id} />}
    </>
  );
}

/** A page may be an hour old, so the card on screen is read again for its price, stock and counts. */
function Reread({ id }: { id: string }): null {
  useFreshVideo(id);
  return null;
}

interface PageFrameProps {
  page: number;
  position: SharedValue<number>;
  height: number;
  isCurrent: boolean;
  children: ReactNode;
}

function PageFrame({ page, position, height, isCurrent, children }: PageFrameProps): ReactElement {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateY: (page - position.get()) * height }],
  }));
  return (
    <AnimatedView
      testID={isCurrent ? 'current-card' : 'card'}
      {...(!isCurrent && OUT_OF_REACH)}
      style={[styles.page, place]}
    >
      {children}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  reel: { flex: 1, ...CLIPPED },
  page: { ...StyleSheet.absoluteFill, ...CLIPPED },
});
