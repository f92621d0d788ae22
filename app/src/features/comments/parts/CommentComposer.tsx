import { limits } from '@bogosa/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { Composer, Icon, IconButton, Notice, Row, Text, type ComposerHandle } from '@/components';
import { space } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { errorMessage } from '@/services/api';
import type { CommentDraft } from '../hooks/useCommentDraft';
import { messages } from '../messages';

interface CommentComposerProps {
  videoId: string;
  draft: CommentDraft;
}

export function CommentComposer({ videoId, draft }: CommentComposerProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const composer = useRef<ComposerHandle>(null);
  const { replyingTo, error } = draft;
  useEffect(() => replyingTo && composer.current?.focus(), [replyingTo]);

  return (
    <>
      <Notice tone="danger" message={error && errorMessage(error)} />
      {replyingTo && (
        <Row style={styles.strip}>
          <Icon name="return-down-forward" size={16} tone="primary" />
          <Text variant="secondary" tone="muted" numberOfLines={1} style={styles.addressee}>
            {text.replyingTo(replyingTo.name)}
          </Text>
          <IconButton
            icon="close"
            size={18}
            tone="muted"
            label={text.cancelReply}
            onPress={() => draft.replyTo(undefined)}
          />
        </Row>
      )}
      <Composer
        ref={composer}
        textKey={videoId}
        label={replyingTo ? text.addReply : text.add}
        limit={limits.comment.text}
        waiting={draft.isSending}
        onSend={draft.send}
      />
    </>
  );
}

const useStyles = makeStyles(() => ({
  strip: { marginVertical: -space.sm, paddingLeft: space.xs },
  addressee: { flex: 1 },
}));
