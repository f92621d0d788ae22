import type { InboxEntry } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, Badge, Column, Picture, Row, Text, Touchable } from '@/components';
import { space, tint } from '@/constants';
import { makeStyles, nameOf, useFormats, useMessages } from '@/context';
import { messages } from '../messages';

export function InboxRow({
  entry,
  onPress,
}: {
  entry: InboxEntry;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const formats = useFormats();
  const { peer, lastMessage, unreadCount } = entry;
  const name = nameOf(peer);
  const isUnread = unreadCount > 0;
  const preview =
    lastMessage &&
    (lastMessage.senderId === peer.id ? lastMessage.text : text.yours(lastMessage.text));
  const when = lastMessage && formats.ago(lastMessage.createdAt);

  return (
    <Touchable
      aria-label={[name, isUnread && text.unread(unreadCount), preview, when]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unread]}
    >
      <Avatar user={peer} size={48} />
      <Column grow gap="none">
        <Row>
          <Text weight={isUnread ? '700' : '500'} numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {when}
          </Text>
        </Row>
        <Row style={styles.preview}>
          {lastMessage?.product && <Picture uri={lastMessage.product.imageUrl} size={24} />}
          <Text
            variant="secondary"
            tone={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unread: { backgroundColor: tint(colors.primary, 0.04) },
  preview: { minHeight: 26 },
  fill: { flex: 1 },
}));
