import { EARNING_STATUS_NAMES, formatWon, type EarningTotals } from '@bogosa/contract';
import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Card, Column, Row, Tag, Text } from '@/components';
import {
  AnimatedView,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from '@/components/motion';
import { MOTION_MS, radius, space, tint } from '@/constants';
import { makeStyles, useLocalize, useMessages, useTheme } from '@/context';
import { STATUS_LOOKS } from '../looks';
import { messages } from '../messages';
import { Amount } from './Amount';
import { Figure } from './Figure';

interface EarningsCardProps {
  totals: EarningTotals;
  todayKrw?: number;
  children?: ReactNode;
}

export function EarningsCard({ totals, todayKrw = 0, children }: EarningsCardProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const localize = useLocalize();
  const { pendingKrw, settledKrw, paidOutKrw } = totals;
  const total = formatWon(pendingKrw + settledKrw);

  return (
    <Card style={styles.card}>
      <Glow version={totals.version} />
      <Column gap="none">
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="label" tone="muted">
            {text.total}
          </Text>
          {todayKrw > 0 && (
            <Tag tone="gold" icon="trending-up" label={text.todayGain(formatWon(todayKrw))} />
          )}
        </Row>
        <View accessible role="group" aria-label={`${text.total} ${total}`}>
          <Figure size={42} fits={11} tone="gold" value={total} />
        </View>
      </Column>
      <Split totals={totals} />
      <Row align="flex-start">
        <Amount
          label={localize(EARNING_STATUS_NAMES.pending)}
          amountKrw={pendingKrw}
          tone={STATUS_LOOKS.pending.tone}
          hint={text.pendingHint}
        />
        <Amount
          label={localize(EARNING_STATUS_NAMES.settled)}
          amountKrw={settledKrw}
          tone={STATUS_LOOKS.settled.tone}
          hint={text.paidOutPart(formatWon(paidOutKrw))}
        />
      </Row>
      {children}
    </Card>
  );
}

function Split({ totals }: { totals: EarningTotals }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const settled = colors[STATUS_LOOKS.settled.tone];
  const parts = [
    { amountKrw: totals.pendingKrw, color: colors[STATUS_LOOKS.pending.tone] },
    { amountKrw: totals.settledKrw - totals.paidOutKrw, color: settled },
    { amountKrw: totals.paidOutKrw, color: tint(settled, 0.5) },
  ].filter(({ amountKrw }) => amountKrw > 0);
  return (
    <View aria-hidden style={[styles.split, parts.length === 0 && styles.emptySplit]}>
      {parts.map(({ amountKrw, color }) => (
        <View key={color} style={[styles.part, { flexGrow: amountKrw, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const RESTING_GLOW = 0.4;

/** A gold light in the card's corner, which flares whenever the totals move. */
function Glow({ version }: { version: number }): ReactElement {
  const { colors } = useTheme();
  const light = useId();
  const opacity = useSharedValue(RESTING_GLOW);
  const flare = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const firstVersion = useRef(version);
  useEffect(() => {
    if (version === firstVersion.current) return;
    opacity.set(
      withSequence(
        withTiming(1, { duration: MOTION_MS }),
        withTiming(RESTING_GLOW, { duration: 4 * MOTION_MS }),
      ),
    );
  }, [opacity, version]);

  return (
    <AnimatedView aria-hidden style={[StyleSheet.absoluteFill, flare]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={light} cx="100%" cy="0%" fx="100%" fy="0%" r="90%">
            <Stop offset={0} stopColor={colors.gold} stopOpacity={0.4} />
            <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${light})`} />
      </Svg>
    </AnimatedView>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    padding: space.xl,
    gap: space.lg,
    borderRadius: radius.panel,
    borderColor: tint(colors.gold, 0.25),
  },
  heading: { minHeight: space.xxl },
  split: { height: space.sm, flexDirection: 'row', gap: 3, borderRadius: radius.round },
  emptySplit: { backgroundColor: colors.field },
  part: { flexBasis: space.sm, borderRadius: radius.round },
}));
