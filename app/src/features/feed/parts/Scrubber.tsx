import { SECOND_MS, type Video } from '@bogosa/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Text, useWidth } from '@/components';
import {
  AnimatedView,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from '@/components/motion';
import { adjustable } from '@/components/adjustable';
import { radius, space, tint } from '@/constants';
import { makeStyles, useFormats, useMessages } from '@/context';
import { PLAYHEAD_TICK_MS, type Playhead } from '../hooks/usePlayback';
import { messages } from '../messages';

interface ScrubberProps {
  playhead: Playhead;
  moments: Video['moments'];
  onScrubbingChange: (isScrubbing: boolean) => void;
}

const SCRUBBER_HEIGHT = 26;
const MARK_SIZE = 8;
const NUDGE = 0.1;
/** The very end is the start of the next loop. */
const LAST_SHARE = 0.99;
const GLIDE = { duration: PLAYHEAD_TICK_MS, easing: Easing.linear };

export function Scrubber({ playhead, moments, onScrubbingChange }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { clock } = useFormats();
  const { seconds, durationSec, wasMoved } = useStore(playhead);
  const [width, onLayout] = useWidth();
  const [isHeld, setHeld] = useState(false);
  const share = durationSec > 0 ? seconds / durationSec : 0;
  const time = `${clock(seconds * SECOND_MS)} / ${clock(durationSec * SECOND_MS)}`;

  const filled = useSharedValue(0);
  useEffect(
    () => filled.set(wasMoved || share <= filled.get() ? share : withTiming(share, GLIDE)),
    [filled, share, wasMoved],
  );
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));

  const moveTo = (target: number): void =>
    playhead.setState({
      seconds: Math.min(Math.max(target, 0), LAST_SHARE) * durationSec,
      wasMoved: true,
    });
  const hold = (isHolding: boolean): void => {
    setHeld(isHolding);
    onScrubbingChange(isHolding);
  };
  const drag = Gesture.Pan()
    .withTestId('scrubber')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-8, 8])
    .onStart(() => hold(true))
    .onUpdate(({ x }) => moveTo(x / Math.max(1, width)))
    .onEnd(() => hold(false));

  return (
    <GestureDetector gesture={drag}>
      <View
        role="slider"
        aria-label={text.position}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={time}
        {...adjustable((direction) => moveTo(share + direction * NUDGE))}
        onLayout={onLayout}
        style={styles.grip}
      >
        {isHeld && (
          <Text variant="title" tone="onMedia" style={styles.time}>
            {time}
          </Text>
        )}
        <View style={[styles.track, isHeld && styles.heldTrack]}>
          <AnimatedView style={[styles.fill, fill]} />
        </View>
        {moments.map(({ productId, startMs }) => (
          <View
            key={productId + startMs}
            testID="moment"
            style={[styles.mark, { left: `${(100 * startMs) / SECOND_MS / durationSec}%` }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  grip: { height: SCRUBBER_HEIGHT, marginHorizontal: space.lg, justifyContent: 'center' },
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: tint(colors.onMedia, 0.28),
  },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.price,
  },
  heldTrack: { height: 10 },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onMedia },
  time: {
    position: 'absolute',
    bottom: SCRUBBER_HEIGHT + space.xxl,
    alignSelf: 'center',
    fontVariant: ['tabular-nums'],
  },
}));
