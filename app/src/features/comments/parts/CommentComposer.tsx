import { api, limits, type Comment, type Reply } from '@bogosa/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { Composer, Icon, IconButton, Notice, Row, Text, type ComposerHandle } from '@/components';
import { space } from '@/constants';
import { makeStyles, nameOf, useMessages } from '@/context';
import { errorMessage, useApiMutation } from '@/services/api';
import { restoreUnsentText } from '@/services/unsentText';
import { addToCache } from '../commentCache';
import { messages } from '../messages';

interface CommentComposerProps {
  videoId: string;
  replyingTo: Reply | undefined;
  onCancelReply: () => void;
  onPosted: (comment: Comment) => void;
}

export function CommentComposer({
  videoId,
  replyingTo,
  onCancelReply,
  onPosted,
}: CommentComposerProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const composer = useRef<ComposerHandle>(null);
  const post = useApiMutation(api.postComment, {
    inlineError: true,
    onError: (_error, { body }) => restoreUnsentText(videoId, body.text),
    onSuccess: (comment) => {
      addToCache(comment);
      onPosted(comment);
    },
  });
  useEffect(() => replyingTo && composer.current?.focus(), [replyingTo]);
  const addressee = replyingTo?.author;

  return (
    <>
      <Notice tone="danger" message={post.error && errorMessage(post.error)} />
      {addressee && (
        <Row style={styles.strip}>
          <Icon name="return-down-forward" size={16} tone="primary" />
          <Text variant="secondary" tone="muted" numberOfLines={1} style={styles.addressee}>
            {text.replyingTo(nameOf(addressee))}
          </Text>
          <IconButton
            icon="close"
            size={18}
            tone="muted"
            label={text.cancelReply}
            onPress={onCancelReply}
          />
        </Row>
      )}
      <Composer
        ref={composer}
        textKey={videoId}
        label={replyingTo ? text.addReply : text.add}
        limit={limits.comment.text}
        waiting={post.isPending}
        onSend={(typed) =>
          post.mutate({ body: { videoId, text: typed, parentId: replyingTo?.id } })
        }
      />
    </>
  );
}

const useStyles = makeStyles(() => ({
  strip: { marginVertical: -space.sm, paddingLeft: space.xs },
  addressee: { flex: 1 },
}));
