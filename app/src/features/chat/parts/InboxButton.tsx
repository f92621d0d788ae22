import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/components';
import type { Tone } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { messages } from '../messages';

export function InboxButton({ tone }: { tone?: Tone }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const unread = useApiQuery(api.countUnread);
  return (
    <IconButton
      icon="paper-plane-outline"
      tone={tone}
      label={text.inbox}
      badge={unread.data?.count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
