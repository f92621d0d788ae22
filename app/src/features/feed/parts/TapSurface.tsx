import type { Video } from '@bogosa/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Icon } from '@/components';
import { radius } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { useLike } from '../hooks/useLike';
import type { Step } from '../logic/paging';
import { messages } from '../messages';
import { HeartBurst, type Spot } from './HeartBurst';

interface TapSurfaceProps {
  video: Video;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onStep: (step: Step) => void;
}

const DOUBLE_TAP_MS = 280;

/** The whole picture as a button: a tap pauses, and a double tap likes. */
export function TapSurface({
  video,
  isPaused,
  onPausedChange,
  onStep,
}: TapSurfaceProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const setLiked = useLike(video);
  const [heart, setHeart] = useState<Spot | null>(null);
  const touch = useRef<Spot>({ x: 0, y: 0, at: 0 });
  const lastTapAt = useRef(0);
  const singleTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(singleTap.current), []);

  const onTap = (): void => {
    const isRepeat = Date.now() - lastTapAt.current < DOUBLE_TAP_MS;
    lastTapAt.current = Date.now();
    clearTimeout(singleTap.current);
    if (!isRepeat) singleTap.current = setTimeout(() => onPausedChange(!isPaused), DOUBLE_TAP_MS);
    else if (video.visibility !== 'draft' && setLiked(true)) setHeart(touch.current);
  };

  const onAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === 'next') onStep(1);
    if (actionName === 'previous') onStep(-1);
  };

  return (
    <Pressable
      role="button"
      aria-label={`${isPaused ? text.play : text.pause}, ${text.videoBy(video.creator.handle)}`}
      accessibilityActions={[
        { name: 'next', label: text.next },
        { name: 'previous', label: text.previous },
      ]}
      onAccessibilityAction={onAction}
      onPressIn={({ nativeEvent: { locationX = 0, locationY = 0 } }) =>
        (touch.current = { x: locationX, y: locationY, at: Date.now() })
      }
      onPress={onTap}
      style={styles.surface}
    >
      {isPaused && (
        <View style={styles.paused}>
          <Icon name="play" size={36} tone="onMedia" style={styles.triangle} />
        </View>
      )}
      {heart && <HeartBurst key={heart.at} spot={heart} />}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  paused: {
    width: 76,
    height: 76,
    marginBottom: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  triangle: { marginLeft: 5 },
}));
