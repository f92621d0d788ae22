import type { Comment } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components';
import { space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { errorMessage } from '@/services/api';
import { useReplies } from '../hooks/useReplies';
import { messages } from '../messages';
import { CommentRow, type CommentRowProps } from './CommentRow';

export function CommentThread({
  comment,
  ...shared
}: CommentRowProps & { comment: Comment }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { shown, remaining, isLoading, error, showMore } = useReplies(comment);

  return (
    <View testID="comment-thread">
      <CommentRow comment={comment} {...shared} />
      {comment.replyCount > 0 && (
        <View style={styles.replies}>
          {shown.map((reply) => (
            <CommentRow key={reply.id} comment={reply} {...shared} />
          ))}
          <Notice tone="danger" message={error && errorMessage(error)} />
          {remaining > 0 && (
            <Button
              compact
              variant="plain"
              tone="info"
              label={text.moreReplies(remaining)}
              loading={isLoading}
              onPress={showMore}
              style={styles.more}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  replies: {
    marginLeft: TOUCH_TARGET / 2 - 1,
    marginBottom: space.md,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  more: { alignSelf: 'flex-start' },
}));
