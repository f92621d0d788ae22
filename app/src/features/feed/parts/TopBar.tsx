import { FEED_TABS, type FeedTab } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, OfflineBanner, Row, Text, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { messages } from '../messages';
import { usePlaybackSettings } from '../playbackSettings';
import { Shade } from './Shade';

export const TOP_BAR_HEIGHT = 48;

/** Floats over the video, with its children spread from edge to edge. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.bar}>
      <View style={[styles.through, { paddingTop: top }]}>
        <Shade edge="top" fade={72} />
        <Row justify="space-between" style={styles.row}>
          {children}
        </Row>
      </View>
      <OfflineBanner style={styles.banner} />
    </View>
  );
}

export function MuteButton(): ReactElement {
  const text = useMessages(messages);
  const isMuted = usePlaybackSettings((settings) => settings.isMuted);
  return (
    <IconButton
      icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
      tone="onMedia"
      label={isMuted ? text.unmute : text.mute}
      onPress={() => usePlaybackSettings.setState({ isMuted: !isMuted })}
    />
  );
}

export function FeedTabs({
  value,
  onPress,
}: {
  value: FeedTab;
  onPress: (tab: FeedTab) => void;
}): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  return (
    <Row role="tablist" aria-label={text.feeds} gap="none">
      {FEED_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onPress(tab)}
          style={styles.tab}
        >
          <Text tone="onMedia" weight={tab === value ? '800' : '400'} maxFontSizeMultiplier={1.3}>
            {text.tabs[tab]}
          </Text>
          {tab === value && <View style={styles.underline} />}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  through: { pointerEvents: 'box-none' },
  row: { height: TOP_BAR_HEIGHT, paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  banner: {
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  tab: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    bottom: 3,
    width: 24,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
