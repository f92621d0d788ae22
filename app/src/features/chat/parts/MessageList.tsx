import type { Conversation } from '@bogosa/contract';
import dayjs from 'dayjs';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MessagesContainer } from 'react-native-gifted-chat';
import { Button, EmptyState, QueryPlaceholder, Text, type EmptyStateProps } from '@/components';
import { space } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { ReportSheet } from '@/navigation/later';
import { useMe } from '@/services/session';
import { useChatLines, type ChatLine } from '../hooks/useChatLines';
import type { LiveThread } from '../hooks/useThread';
import { messages } from '../messages';
import { MessageRow } from './MessageRow';

type ListRef = NonNullable<ComponentProps<typeof MessagesContainer<ChatLine>>['forwardRef']>;

interface MessageListProps {
  conversation: Conversation;
  live: LiveThread;
  empty: EmptyStateProps;
}

const nothing = (): null => null;

/** The list stands an empty object in for a neighbour that is not there. */
function inOneRun(line: ChatLine, neighbour: Partial<ChatLine> | undefined): boolean {
  return (
    neighbour?.sender?.id === line.sender.id &&
    dayjs(line.createdAt).isSame(neighbour.createdAt, 'minute')
  );
}

export function MessageList({ conversation, live, empty }: MessageListProps): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const me = useMe();
  const { thread, query, loadEarlier, isLoadingEarlier } = live;
  const lines = useChatLines(conversation.id, thread.messages);
  const [reportedId, setReportedId] = useState<string>();
  const isLive = conversation.kind === 'live';

  const list = useRef<ListRef['current']>(null) as ListRef;
  const justTypedId = lines.find((line) => !line.stored)?._id;
  useEffect(() => {
    if (justTypedId) list.current?.scrollToOffset({ offset: 0 });
  }, [justTypedId, list]);

  if (thread.completeThrough === null) return <QueryPlaceholder query={query} />;
  if (lines.length === 0 && !thread.earlierCursor) return <EmptyState {...empty} />;

  return (
    <>
      {/* Not GiftedChat, whose own KeyboardProvider would displace the app's on Android. */}
      <MessagesContainer<ChatLine>
        messages={lines}
        user={{ _id: me.id }}
        forwardRef={list}
        renderTypingIndicator={nothing}
        isDayAnimationEnabled={false}
        listProps={{ contentContainerStyle: styles.content }}
        renderDay={({ createdAt }) =>
          !isLive && (
            <Text variant="caption" tone="muted" align="center" style={styles.day}>
              {dayjs().isSame(createdAt, 'day') ? text.today : formats.date(createdAt)}
            </Text>
          )
        }
        renderMessage={({ currentMessage: line, previousMessage, nextMessage, position }) => (
          <MessageRow
            line={line}
            isOwn={position === 'right'}
            startsRun={!inOneRun(line, previousMessage)}
            endsRun={!inOneRun(line, nextMessage)}
            hostId={isLive ? conversation.peer.id : undefined}
            onReport={setReportedId}
          />
        )}
        loadEarlierMessagesProps={{
          isAvailable: thread.earlierCursor !== null,
          isLoading: isLoadingEarlier,
          isInfiniteScrollEnabled: true,
          onPress: loadEarlier,
        }}
        renderLoadEarlier={() => (
          <Button
            compact
            variant="plain"
            tone="info"
            label={text.loadEarlier}
            loading={isLoadingEarlier}
            onPress={loadEarlier}
          />
        )}
      />
      {reportedId && (
        <ReportSheet
          visible
          target={{ type: 'message', id: reportedId }}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md },
  day: { paddingTop: space.lg },
});
