import { limits, tidyText } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Column, MemberName, Row, Tag, Text, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import type { ChatLine } from '../hooks/useChatLines';
import { messages } from '../messages';
import { ProductMention } from './ProductMention';

interface MessageRowProps {
  line: ChatLine;
  isOwn: boolean;
  /** First and last of one sender's messages within a minute. */
  startsRun: boolean;
  endsRun: boolean;
  /** Given in a live chat, where senders are named. */
  hostId?: string;
  onReport: (messageId: string) => void;
}

const AVATAR = 30;

export function MessageRow({
  line,
  isOwn,
  startsRun,
  endsRun,
  hostId,
  onReport,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const [isPicked, setPicked] = useState(false);
  const { sender, stored } = line;
  const togglePicked = (): void => setPicked(!isPicked);

  const bubble = (
    <View
      style={[
        styles.bubble,
        isOwn && styles.own,
        startsRun && (isOwn ? styles.ownTail : styles.tail),
      ]}
    >
      <Text tone={isOwn ? 'onAccent' : 'text'}>{tidyText(line.text, limits.chat.text)}</Text>
    </View>
  );
  const time = (endsRun || !stored) && (
    <Text variant="caption" tone="muted" style={styles.time}>
      {stored ? formats.time(line.createdAt) : text.sending}
    </Text>
  );

  return (
    <Row
      testID="message"
      gap="xs"
      align="flex-start"
      style={[styles.row, startsRun && styles.first]}
    >
      {!isOwn && (
        <View style={styles.gutter}>
          {startsRun && (
            <Touchable
              aria-label={`@${sender.handle}`}
              onPress={() => navigation.push('Member', { id: sender.id })}
              style={styles.avatar}
            >
              <Avatar user={sender} size={AVATAR} />
            </Touchable>
          )}
        </View>
      )}
      <Column grow gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
        {hostId && startsRun && !isOwn ? (
          <Row gap="xs" style={styles.bounded}>
            <MemberName member={sender} variant="caption" />
            {sender.id === hostId && (
              <Tag label={text.host} tone="primary" style={styles.hostTag} />
            )}
          </Row>
        ) : null}
        {stored?.product && (
          <View style={styles.product}>
            <ProductMention product={stored.product} />
          </View>
        )}
        {isOwn ? (
          <Row gap="xs" align="flex-end" style={styles.ownLine}>
            {time}
            {bubble}
          </Row>
        ) : (
          <Row gap="xs" align="flex-end" style={styles.bounded}>
            <Touchable
              aria-expanded={isPicked}
              onPress={togglePicked}
              onLongPress={togglePicked}
              style={styles.shrink}
            >
              {bubble}
            </Touchable>
            {time}
          </Row>
        )}
        {isPicked && stored && (
          <Button
            compact
            variant="plain"
            tone="danger"
            icon="flag-outline"
            label={text.report}
            onPress={() => onReport(stored.id)}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingTop: space.xs, paddingLeft: space.sm, paddingRight: space.md },
  first: { paddingTop: space.md },
  gutter: { width: TOUCH_TARGET },
  avatar: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  bounded: { maxWidth: '100%' },
  ownLine: { maxWidth: '88%' },
  shrink: { flexShrink: 1 },
  time: { flexShrink: 0 },
  hostTag: { paddingVertical: 0, paddingHorizontal: 6 },
  bubble: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.info, backgroundColor: colors.info },
  tail: { borderTopLeftRadius: radius.tag },
  ownTail: { borderTopRightRadius: radius.tag },
  product: {
    maxWidth: '80%',
    padding: space.sm,
    paddingRight: space.lg,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
