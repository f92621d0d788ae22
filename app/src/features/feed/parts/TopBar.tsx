import { FEED_TABS, type FeedTab } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, OfflineBanner, Row, Text, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { messages } from '../messages';
import { usePlaybackSettings } from '../playbackSettings';
import { Glass } from './Glass';
import { StatusBarShade } from './Shade';

export const TOP_BAR_HEIGHT = 60;

/** Floats over the video, with its children spread from edge to edge. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <StatusBarShade />
      <Row justify="space-between" style={styles.row}>
        {children}
      </Row>
      <OfflineBanner style={styles.banner} />
    </View>
  );
}

export function MuteButton(): ReactElement {
  const text = useMessages(messages);
  const isMuted = usePlaybackSettings((settings) => settings.isMuted);
  return (
    <Glass>
      <IconButton
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        tone="onMedia"
        label={isMuted ? text.unmute : text.mute}
        onPress={() => usePlaybackSettings.setState({ isMuted: !isMuted })}
      />
    </Glass>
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
    <Glass role="tablist" aria-label={text.feeds} style={styles.tabs}>
      {FEED_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onPress(tab)}
          style={styles.tab}
        >
          <View style={[styles.pill, tab === value && styles.chosen]}>
            <Text
              variant="label"
              weight="700"
              tone={tab === value ? 'onAccent' : 'onMedia'}
              maxFontSizeMultiplier={1.3}
            >
              {text.tabs[tab]}
            </Text>
          </View>
        </Touchable>
      ))}
    </Glass>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  row: { height: TOP_BAR_HEIGHT, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  banner: { alignSelf: 'center', borderRadius: radius.round, pointerEvents: 'none' },
  tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { height: TOUCH_TARGET, paddingVertical: space.xs },
  pill: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.onMedia },
}));
