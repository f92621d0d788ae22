import { limits, tidyText, type Reply, type UserSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Column, IconDisc, MemberName, Row, Tag, Text, Touchable } from '@/components';
import { space, TOUCH_TARGET } from '@/constants';
import { commonMessages, makeStyles, useFormats, useMessages } from '@/context';
import { useMyId } from '@/services/session';
import { useDeleteComment } from '../hooks/useDeleteComment';
import { messages } from '../messages';

export interface CommentActions {
  onReply: (comment: Reply) => void;
  onReport: (comment: Reply) => void;
  onOpenAuthor: (author: UserSummary) => void;
}

export interface CommentRowProps {
  comment: Reply;
  /** The video's creator is marked, since anyone can take their display name. */
  creatorId: string;
  actions: CommentActions;
}

export function CommentRow({ comment, creatorId, actions }: CommentRowProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const myId = useMyId();
  const remove = useDeleteComment(comment);
  const { author } = comment;

  if (!author) {
    return (
      <Row style={styles.deleted}>
        <View style={styles.avatar}>
          <IconDisc
            name={comment.deleted ? 'trash-outline' : 'eye-off-outline'}
            tone="muted"
            size={36}
          />
        </View>
        <Text variant="secondary" tone="muted">
          {comment.deleted ? text.deleted : text.hidden}
        </Text>
      </Row>
    );
  }

  return (
    <Row align="flex-start" testID="comment">
      <Touchable
        aria-label={`@${author.handle}`}
        onPress={() => actions.onOpenAuthor(author)}
        style={styles.avatar}
      >
        <Avatar user={author} size={comment.parentId ? 28 : 36} />
      </Touchable>
      <Column grow gap="none" align="flex-start">
        <View style={styles.bubble}>
          <Row>
            <MemberName member={author} variant="label" />
            {author.id === creatorId && <Tag label={text.creator} tone="primary" />}
          </Row>
          <Text>{tidyText(comment.text, limits.comment.text)}</Text>
        </View>
        <Row wrap gap="none" style={styles.actions}>
          <Text variant="caption" tone="muted">
            {formats.ago(comment.createdAt)}
          </Text>
          <Action label={text.reply} onPress={() => actions.onReply(comment)} />
          {(myId === author.id || myId === creatorId) && (
            <Action label={common.delete} onPress={remove} />
          )}
          {author.id !== myId && (
            <Action label={text.report} onPress={() => actions.onReport(comment)} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

function Action({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Text variant="caption" tone="muted" weight="600">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleted: { paddingBottom: space.sm },
  bubble: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    backgroundColor: colors.field,
  },
  // The targets keep their full height, and reach a little into the bubble to do so.
  actions: { marginTop: -space.sm, paddingLeft: 14 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: 14,
  },
}));
