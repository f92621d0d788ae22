import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components';
import {
  AnimatedView,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from '@/components/motion';

export interface Spot {
  x: number;
  y: number;
  at: number;
}

const SIZE = 104;
const BEATS = [0, 0.15, 0.28, 0.6, 1];

/** A heart that pops under the finger and floats away. */
export function HeartBurst({ spot: { x, y } }: { spot: Spot }): ReactElement {
  const time = useSharedValue(0);
  useEffect(() => time.set(withTiming(1, { duration: 850, easing: Easing.linear })), [time]);
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), BEATS, [0, 1, 1, 1, 0]),
    transform: [
      { translateY: interpolate(time.get(), BEATS, [0, 0, 0, 0, -SIZE]) },
      { scale: interpolate(time.get(), BEATS, [0.3, 1.2, 1, 1, 1.4]) },
      { rotate: '-10deg' },
    ],
  }));
  return (
    <AnimatedView style={[styles.heart, { left: x - SIZE / 2, top: y - SIZE }, motion]}>
      <Icon name="heart" size={SIZE} tone="like" />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({ heart: { position: 'absolute', pointerEvents: 'none' } });
