import { api } from '@bogosa/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { toast } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { navigationRef } from '@/navigation';
import { invalidate, isRefusal, useApiQuery } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import type { Draft } from '../drafts/draft';
import { failDraft, settleDraft } from '../drafts/publishing';
import { useDrafts } from '../drafts/store';
import { messages } from '../messages';

/** The socket brings the news at once; this is for when it is down. */
const POLL_MS = 3000;

/** Sees each processing draft through to its end, whatever screen the member is on. */
export function RenderWatcher(): ReactElement {
  useSocketEvent('video:update', () => void invalidate(api.getVideo, api.listMemberVideos));
  return (
    <>
      {useDrafts().map(
        (draft) =>
          draft.stage === 'processing' &&
          draft.videoId && <Watch key={draft.id} draft={draft} videoId={draft.videoId} />,
      )}
    </>
  );
}

function Watch({ draft, videoId }: { draft: Draft; videoId: string }): null {
  const text = useMessages(messages);
  const localize = useLocalize();
  const { data: video, error } = useApiQuery(
    api.getVideo,
    { params: { id: videoId } },
    { refetchInterval: POLL_MS },
  );

  const react = useEffectEvent(() => {
    if (isRefusal(error) && error.status === 404) return failDraft(draft.id, error);
    if (!video || video.status === 'processing') return;
    void settleDraft(draft, video);
    if (navigationRef.getCurrentRoute()?.name === 'Publish') return;
    if (video.failure)
      toast.error(localize(video.failure), { onPress: () => navigationRef.navigate('Drafts') });
    else toast.success(text.visibility[video.visibility].done);
  });
  useEffect(() => react(), [video?.status, error]);
  return null;
}
