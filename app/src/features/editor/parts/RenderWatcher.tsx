import { api } from '@bogosa/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { toast } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { navigationRef } from '@/navigation';
import { invalidate, isNotFound, useApiQuery } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import type { Draft } from '../drafts/draft';
import { detachDraft, finishDraft } from '../drafts/publishing';
import { changeDraft, useDrafts } from '../drafts/store';
import { hasArrived, withEditsOf } from '../drafts/syncing';
import { messages } from '../messages';

/** The socket brings the news at once; this is for when it is down. */
const POLL_MS = 3000;

/** Keeps each draft that was sent in step with its video, whatever screen the member is on. */
export function RenderWatcher(): ReactElement {
  useSocketEvent(
    'video:update',
    () => void invalidate(api.getSentVideo, api.getVideo, api.listMemberVideos),
  );
  return (
    <>
      {useDrafts()
        .filter(({ stage }) => stage === 'processing' || stage === 'failed')
        .map((draft) => (
          <Watch key={draft.id} draft={draft} />
        ))}
    </>
  );
}

function Watch({ draft }: { draft: Draft }): null {
  const text = useMessages(messages);
  const localize = useLocalize();
  const isProcessing = draft.stage === 'processing';
  const { data, error, isFetchedAfterMount } = useApiQuery(
    api.getSentVideo,
    { query: { key: draft.requestKey } },
    { refetchInterval: isProcessing && POLL_MS, refetchOnMount: 'always' },
  );

  const react = useEffectEvent(() => {
    if (isNotFound(error) && draft.videoId) return detachDraft(draft.id);
    if (!data || error) return;
    const { video } = data;
    const edits = withEditsOf(draft, video);
    if (!isProcessing && !hasArrived({ ...draft, ...edits }, data)) {
      return changeDraft(draft.id, edits);
    }
    changeDraft(draft.id, { ...edits, stage: 'processing' });
    if (video.status === 'processing') return;
    void finishDraft(draft, video);
    if (navigationRef.getCurrentRoute()?.name === 'Publish') return;
    if (video.failure)
      toast.error(localize(video.failure), { onPress: () => navigationRef.navigate('Drafts') });
    else toast.success(text.visibility[video.visibility].done);
  });
  // An answer from before this try would say how the last one ended.
  useEffect(() => void (isFetchedAfterMount && react()), [isFetchedAfterMount, data, error]);
  return null;
}
