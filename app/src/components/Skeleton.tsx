import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import {
  AnimatedView,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from './motion';
import { Column, Row } from './Stack';

const BEAT = { duration: 800 };

const times = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** Pulses the `Bone`s inside it, and tells screen readers that something is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withSequence(withTiming(0.5, BEAT), withTiming(1, BEAT)), -1)),
    [opacity],
  );
  return (
    <AnimatedView role="progressbar" aria-label={text.loading} style={[styles.skeleton, pulse]}>
      {children}
    </AnimatedView>
  );
}

export function Bone(shape: ViewStyle): ReactElement {
  return <View style={[useStyles().bone, shape]} />;
}

export function ListSkeleton({ rows = 5 }: { rows?: number }): ReactElement {
  return (
    <Skeleton>
      {times(rows).map((row) => (
        <Row key={row} gap="md">
          <Bone width={56} height={56} />
          <Column grow gap="sm">
            <Bone width="70%" height={14} />
            <Bone width="40%" height={14} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

export function GridSkeleton({ columns }: { columns: number }): ReactElement {
  return (
    <Skeleton>
      {times(2).map((row) => (
        <Row key={row} gap="md">
          {times(columns).map((column) => (
            <Bone key={column} flex={1} aspectRatio={2 / 3} />
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = makeStyles((colors) => ({
  skeleton: { padding: space.lg, gap: space.md, overflow: 'hidden' },
  bone: { borderRadius: radius.thumb, backgroundColor: colors.border },
}));
