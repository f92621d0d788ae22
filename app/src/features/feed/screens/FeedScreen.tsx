import type { FeedTab } from '@bogosa/contract';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { InboxButton } from '@/features/chat';
import { useMembersOnly, type TabRoutes } from '@/navigation';
import { useFeed } from '../hooks/useFeed';
import { FeedBody } from '../parts/FeedBody';
import { Glass } from '../parts/Glass';
import { FeedTabs, MuteButton, TopBar } from '../parts/TopBar';

export function FeedScreen(): ReactElement {
  const [tab, setTab] = useState<FeedTab>('for_you');
  const feeds = {
    for_you: useFeed('for_you', tab === 'for_you'),
    following: useFeed('following', tab === 'following'),
  };
  const feed = feeds[tab];
  const select = useMembersOnly('feed tab', setTab, { name: 'Tabs' });

  // Pressing the tab that is already showing refreshes, from however far down.
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const onTabPress = useEffectEvent(() => navigation.isFocused() && feed.refresh());
  useEffect(() => navigation.addListener('tabPress', () => onTabPress()), [navigation]);

  return (
    <>
      <TopBar>
        <MuteButton />
        <FeedTabs
          value={tab}
          onPress={(pressed) => (pressed === tab ? feed.refresh() : select(pressed))}
        />
        <Glass>
          <InboxButton tone="onMedia" />
        </Glass>
      </TopBar>
      <FeedBody key={tab} tab={tab} feed={feed} />
    </>
  );
}
