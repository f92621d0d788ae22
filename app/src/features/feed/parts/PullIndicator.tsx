import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components';
import { AnimatedView, useAnimatedStyle, type SharedValue } from '@/components/motion';
import { FLOATING_SHADOW, radius, space } from '@/constants';
import { makeStyles, useMessages, useTheme } from '@/context';
import { REFRESH_PULL } from '../logic/paging';
import { messages } from '../messages';
import { TOP_BAR_HEIGHT } from './TopBar';

interface PullIndicatorProps {
  position: SharedValue<number>;
  firstPage: number;
  isRefreshing: boolean;
}

export function PullIndicator({
  position,
  firstPage,
  isRefreshing,
}: PullIndicatorProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT + space.md;
  const pull = useAnimatedStyle(() => {
    const pulled = Math.min(Math.max((firstPage - position.get()) / REFRESH_PULL, 0), 1);
    const shown = isRefreshing ? 1 : pulled;
    return { opacity: shown, transform: [{ scale: shown }, { rotate: `${shown * 360}deg` }] };
  });
  return (
    <AnimatedView style={[styles.disc, { top }, pull]}>
      {isRefreshing ? (
        <ActivityIndicator color={colors.primary} aria-label={text.refreshing} />
      ) : (
        <Icon name="refresh" tone="primary" />
      )}
    </AnimatedView>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
