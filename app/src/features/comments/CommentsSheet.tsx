import { api, type Reply, type Video } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { PagedList, Sheet, Button } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { ReportSheet } from '@/navigation/later';
import { useAppNavigation, askToSignIn } from '@/navigation';
import { useApiList } from '@/services/api';
import { useCommentDraft } from './hooks/useCommentDraft';
import { messages } from './messages';
import { CommentComposer } from './parts/CommentComposer';
import type { CommentActions } from './parts/CommentRow';
import { CommentThread } from './parts/CommentThread';

interface CommentsSheetProps {
  video: Pick<Video, 'id' | 'creatorId'>;
  onClose: () => void;
  /** For a visitor, in place of everything but reading. */
  onSignIn?: () => void;
}

export function CommentsSheet({
  video: { id: videoId, creatorId },
  onClose,
  onSignIn,
}: CommentsSheetProps): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const comments = useApiList(api.listComments, { query: { videoId } });
  const [reporting, setReporting] = useState<Reply>();
  // The list starts anew under this key, so a new comment is in view however far one had scrolled.
  const [latestOwnId, setLatestOwnId] = useState<string>();
  const draft = useCommentDraft(videoId, ({ id, parentId }) => {
    if (!parentId) setLatestOwnId(id);
    if (!comments.data || comments.isFetching) void comments.refetch();
  });

  const actions: CommentActions = {
    onReply: onSignIn ?? draft.replyTo,
    onReport: onSignIn ?? setReporting,
    onOpenAuthor: ({ id }) => {
      if (onSignIn && id !== creatorId) return askToSignIn({ name: 'Member', params: { id } });
      onClose();
      navigation.push('Member', { id });
    },
  };

  return (
    <Sheet
      visible
      scroll={false}
      title={text.title}
      onClose={onClose}
      footer={
        onSignIn ? (
          <Button label={text.signIn} onPress={onSignIn} />
        ) : (
          <CommentComposer videoId={videoId} draft={draft} />
        )
      }
    >
      <PagedList
        key={latestOwnId}
        query={comments}
        gap={0}
        inset={space.md}
        renderItem={(comment) => (
          <CommentThread comment={comment} creatorId={creatorId} actions={actions} />
        )}
        empty={{
          icon: 'chatbubble-ellipses-outline',
          title: text.emptyTitle,
          message: text.emptyMessage,
        }}
      />
      {reporting && (
        <ReportSheet
          visible
          target={{ type: 'comment', id: reporting.id }}
          onClose={() => setReporting(undefined)}
        />
      )}
    </Sheet>
  );
}
