import { VideoView } from 'expo-video';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Picture, useHasLasted } from '@/components';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages, useTheme } from '@/context';
import { openingVideo } from '@/services/openingVideo';
import { useClipPlayer } from '../hooks/useClipPlayer';
import { useOpenClip, type ChosenClip, type Playable } from '../hooks/useOpenClip';
import type { Playback } from '../hooks/usePlayback';
import { useIsSlowLink } from '../linkSpeed';
import { smallUrlOf } from '../logic/renditions';

interface ClipProps {
  video: Playable;
  playback: Playback;
  onFirstFrame: () => void;
}

const SPINNER_AFTER_MS = 500;

/** The picture of a card: its own cover, until its own player has a frame to show. */
export function Clip({ onFirstFrame, ...props }: ClipProps): ReactElement {
  const styles = useStyles();
  // A signed address changes with each read, and loading the cover again would blink.
  // On a slow link it would also take longer than the small rendition's first second.
  const skipsCover = useIsSlowLink() && smallUrlOf(props.video) !== undefined;
  const [cover] = useState(skipsCover ? null : props.video.coverUrl);
  const [hasFrame, setHasFrame] = useState(false);
  const { hasPlayer } = props.playback;
  if (hasFrame && !hasPlayer) setHasFrame(false);

  const [isLoading, setLoading] = useState(false);
  const isWaiting = props.playback.isPlaying && (isLoading || !hasFrame);
  const showsSpinner = useHasLasted(isWaiting, SPINNER_AFTER_MS);
  const showFrame = (): void => {
    setHasFrame(true);
    onFirstFrame();
  };

  return (
    <View style={styles.clip}>
      {hasPlayer && <Source {...props} onFirstFrame={showFrame} onLoadingChange={setLoading} />}
      {cover && (
        <Picture uri={cover} fit="contain" style={[styles.cover, hasFrame && styles.lifted]} />
      )}
      {showsSpinner && <Spinner />}
    </View>
  );
}

interface PlayerProps extends Pick<ClipProps, 'playback' | 'onFirstFrame'> {
  onLoadingChange: (isLoading: boolean) => void;
}

function Source({ video, ...props }: PlayerProps & Pick<ClipProps, 'video'>): ReactElement | null {
  const clip = useOpenClip(video);
  return clip && <Player clip={clip} {...props} />;
}

function Player({
  clip,
  playback,
  onFirstFrame,
  onLoadingChange,
}: PlayerProps & { clip: ChosenClip }): ReactElement {
  const styles = useStyles();
  const view = useRef<VideoView>(null);
  const player = useClipPlayer(clip, view, playback, onLoadingChange);
  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      playsInline
      // Android's default surface cannot slide, or lie under the cover.
      surfaceType="textureView"
      onFirstFrameRender={() => {
        onFirstFrame();
        openingVideo.handOver(clip.videoId, view.current);
      }}
      style={styles.video}
    />
  );
}

function Spinner(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { loading } = useMessages(commonMessages);
  return (
    <View style={styles.spinner}>
      <ActivityIndicator size="large" color={colors.onMedia} aria-label={loading} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  clip: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  lifted: { opacity: 0 },
  spinner: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
