import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useWidth } from '@/components';
import { adjustable } from '@/components/adjustable';
import { useSharedValue } from '@/components/motion';
import { radius, tint, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { formatSeconds } from '../drafts/timeline';
import { messages } from '../messages';

export interface Thumb {
  label: string;
  ms: number;
  onChange: (ms: number) => void;
}

interface TimeSliderProps {
  maxMs: number;
  /** One picks a moment; two pick a range. */
  thumbs: [Thumb] | [Thumb, Thumb];
}

const THUMB = 20;
const STEP_MS = 100;
const NUDGE_MS = 500;

export function TimeSlider({ maxMs, thumbs }: TimeSliderProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const [width, onLayout] = useWidth();
  const travel = Math.max(1, width - THUMB);
  const offsetOf = (ms: number): number => Math.min(1, ms / Math.max(1, maxMs)) * travel;
  const [first, second] = thumbs;
  const move = (thumb: Thumb, ms: number): void => {
    const earliest = thumb === second ? first.ms + STEP_MS : 0;
    const latest = thumb === first && second ? second.ms - STEP_MS : maxMs;
    thumb.onChange(Math.max(0, Math.min(latest, Math.max(earliest, ms))));
  };

  const msAt = (x: number): number =>
    Math.round((((x - THUMB / 2) / travel) * maxMs) / STEP_MS) * STEP_MS;
  // A drag keeps the thumb that it began on.
  const holdsSecond = useSharedValue(false);
  const grab = ({ x }: { x: number }): void =>
    holdsSecond.set(second !== undefined && msAt(x) > (first.ms + second.ms) / 2);
  const drag = ({ x }: { x: number }): void =>
    move(second && holdsSecond.get() ? second : first, msAt(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(first.label)
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .failOffsetY([-12, 12])
      .onBegin(grab)
      .onUpdate(drag),
    Gesture.Tap().runOnJS(true).onBegin(grab).onStart(drag),
  );

  const [fromMs, toMs] = second ? [first.ms, second.ms] : [0, first.ms];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area} onLayout={onLayout}>
        <View style={styles.track}>
          <View
            style={[
              styles.range,
              { marginLeft: offsetOf(fromMs), width: offsetOf(toMs) - offsetOf(fromMs) },
            ]}
          />
        </View>
        {thumbs.map((thumb) => (
          <View
            key={thumb.label}
            role="slider"
            aria-label={thumb.label}
            aria-valuemin={0}
            aria-valuemax={maxMs}
            aria-valuenow={Math.round(thumb.ms)}
            aria-valuetext={text.seconds(formatSeconds(thumb.ms))}
            {...adjustable((direction) => move(thumb, thumb.ms + direction * NUDGE_MS))}
            style={[styles.thumb, { left: offsetOf(thumb.ms) }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  area: { flexGrow: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 4,
    marginHorizontal: THUMB / 2,
    borderRadius: radius.round,
    backgroundColor: tint(colors.muted, 0.3),
  },
  range: { height: 4, borderRadius: radius.round, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
