import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components';
import { useMessages } from '@/context';
import { openTab, type ScreenProps } from '@/navigation';
import { useApiList, useApiQuery } from '@/services/api';
import { messages } from '../messages';
import { InboxRow } from '../parts/InboxRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const text = useMessages(messages);
  const inbox = useApiList(api.listConversations);
  const unread = useApiQuery(api.countUnread);
  const unreadCount = unread.data?.count;

  return (
    <Screen
      scroll={false}
      title={text.inbox}
      subtitle={unreadCount ? text.unread(unreadCount) : undefined}
    >
      <PagedList
        query={inbox}
        gap={0}
        inset={0}
        onRefresh={unread.refetch}
        renderItem={(entry) => (
          <InboxRow
            entry={entry}
            onPress={() => navigation.push('Conversation', { id: entry.id })}
          />
        )}
        empty={{
          icon: 'paper-plane-outline',
          title: text.emptyInbox,
          message: text.emptyInboxHint,
          action: { label: text.browse, onPress: () => openTab('Feed') },
        }}
      />
    </Screen>
  );
}
