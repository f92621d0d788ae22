import { api, type Video } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { call, errorMessage, invalidate, isRefusal, setCached } from '@/services/api';
import { isUnderway, toEdit, toVideoDetails, type Draft } from './draft';
import { changeDraft, deleteDraft, findDraft } from './store';
import { Cancelled, withUploadedClips } from './uploading';

/** The video that each finished draft became, for a Publish screen that is still open. */
export const usePublished = create<Record<string, Video | undefined>>(() => ({}));

/** Every try names the same key, so the server amends the video that an earlier one made. */
function send(draft: Draft): Promise<Video> {
  return call(api.createVideo, {
    body: { ...toVideoDetails(draft), edit: toEdit(draft), coverMs: draft.coverMs, amend: true },
    idempotencyKey: draft.requestKey,
  });
}

export function failDraft(draftId: string, error: unknown): void {
  // Its video has been removed, so the next try is for a new one.
  if (isRefusal(error) && error.status === 404) changeDraft(draftId, { requestKey: randomUUID() });
  changeDraft(draftId, { stage: 'failed', failure: errorMessage(error) });
}

/** Runs on if the member leaves the screen. It ends with the draft processing, or failed. */
export async function publishDraft(draftId: string): Promise<void> {
  const draft = findDraft(draftId);
  if (!draft || isUnderway(draft)) return;
  changeDraft(draftId, { stage: 'uploading', failure: undefined });
  try {
    const video = await withUploadedClips(draftId, send);
    setCached(api.getVideo, { params: { id: video.id } }, video);
    changeDraft(draftId, { stage: 'processing', videoId: video.id });
    void invalidate(api.listMemberVideos);
  } catch (error) {
    if (error instanceof Cancelled) changeDraft(draftId, { stage: 'editing' });
    else failDraft(draftId, error);
  }
}

/** Only a published video frees the device of its clips: a failed one may need them again. */
export async function settleDraft(draft: Draft, video: Video): Promise<void> {
  void invalidate(api.listMemberVideos);
  if (video.status === 'failed') {
    return changeDraft(draft.id, { stage: 'failed', failure: video.failure ?? undefined });
  }
  usePublished.setState({ [draft.id]: video });
  await deleteDraft(draft);
}
