import { SECOND_MS } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { POLL_MS, useFreshness, type Freshness } from '../hooks/useFreshness';
import { messages } from '../messages';

export function FreshnessTag(): ReactElement {
  const text = useMessages(messages);
  const tags: Record<Freshness, ComponentProps<typeof Tag>> = {
    live: { label: text.live, tone: 'primary', icon: 'radio' },
    polling: { label: text.polling(POLL_MS / SECOND_MS), tone: 'warning', icon: 'sync' },
    offline: { label: text.saved, tone: 'muted', icon: 'cloud-offline' },
  };
  return (
    <View role="status" style={{ marginRight: space.sm }}>
      <Tag {...tags[useFreshness()]} />
    </View>
  );
}
