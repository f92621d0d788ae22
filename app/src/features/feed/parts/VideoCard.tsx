import type { Video } from '@bogosa/contract';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Icon, Text } from '@/components';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { useMembersOnly } from '@/navigation';
import { useOnline } from '@/services/online';
import { openingVideo } from '@/services/openingVideo';
import { usePlayback, type Heading } from '../hooks/usePlayback';
import type { Cue } from '../logic/cues';
import type { Step } from '../logic/paging';
import { messages } from '../messages';
import { CardDetails } from './CardDetails';
import { Clip } from './Clip';
import { TapSurface } from './TapSurface';
import { sheetAction, type OpenSheet, type ShownSheet } from './VideoSheets';

interface VideoCardProps extends Cue {
  video: Video;
  heading: Heading;
  /** Its player has shown a frame, or has given up. */
  onLoaded: () => void;
  onStep: (step: Step) => void;
  showSheet: (sheet: ShownSheet) => void;
}

export function VideoCard({
  video,
  heading,
  onLoaded,
  onStep,
  showSheet,
  ...cue
}: VideoCardProps): ReactElement {
  const playback = usePlayback(video, cue, heading);
  const { hasFailed, playhead } = playback;
  const openSheet = useCallback<OpenSheet>(
    (name) => showSheet({ name, video, playhead }),
    [showSheet, video, playhead],
  );
  useMembersOnly(sheetAction(video.id), openSheet);
  useEffect(() => {
    if (!hasFailed) return;
    openingVideo.dismiss();
    onLoaded();
  }, [hasFailed, onLoaded]);

  return (
    <>
      {video.url && (
        <Clip video={{ ...video, url: video.url }} playback={playback} onFirstFrame={onLoaded} />
      )}
      <TapSurface
        video={video}
        isPaused={playback.isPaused && !hasFailed}
        onPausedChange={playback.setPaused}
        onStep={onStep}
      />
      <CardDetails
        video={video}
        playhead={playhead}
        isScrubbing={playback.isScrubbing}
        onScrubbingChange={playback.setScrubbing}
        openSheet={openSheet}
      />
      {hasFailed && <PlayFailure onRetry={playback.retry} />}
    </>
  );
}

function PlayFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { retry } = useMessages(commonMessages);
  const isOnline = useOnline();
  return (
    <View style={styles.veil}>
      <Column align="center" style={styles.panel}>
        <Icon
          name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
          size={32}
          tone="onMedia"
        />
        <Text variant="label" tone="onMedia" align="center">
          {isOnline ? text.playFailed : text.notSaved}
        </Text>
        <Button compact icon="refresh" label={retry} onPress={onRetry} />
      </Column>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  veil: {
    ...StyleSheet.absoluteFill,
    bottom: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: 208,
    padding: space.xl,
    borderRadius: radius.panel,
    backgroundColor: colors.mediaLabel,
  },
}));
