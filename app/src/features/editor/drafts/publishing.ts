import { api, type Video } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { confirm } from '@/components';
import { currentLanguage } from '@/context';
import { call, errorMessage, invalidate, isRefusal, setCached } from '@/services/api';
import { messages } from '../messages';
import { isUnderway, toEdit, toVideoDetails, type Draft } from './draft';
import { changeDraft, deleteDraft, findDraft } from './store';
import { Cancelled, withUploadedClips } from './uploading';

/** The video that each finished draft became, for a Publish screen that is still open. */
export const usePublished = create<Record<string, Video | undefined>>(() => ({}));

/** Every try names the same key, so the server amends the video that an earlier one made. */
function send(draft: Draft, replace?: boolean): Promise<Video> {
  const cut = { edit: toEdit(draft), coverMs: draft.coverMs };
  return call(api.createVideo, {
    body: { ...toVideoDetails(draft), ...cut, amend: true, replace },
    idempotencyKey: draft.requestKey,
  });
}

/** After a lost reply the creator may not know that an earlier cut is out, so they are asked. */
async function sendOrOfferToReplace(draft: Draft): Promise<Video> {
  try {
    return await send(draft);
  } catch (error) {
    if (!isRefusal(error) || error.code !== 'already_published') throw error;
    const text = messages[currentLanguage()];
    const question = { title: text.replaceCut, message: text.replaceCutHint, destructive: true };
    if (await confirm({ ...question, confirmLabel: text.replace })) return send(draft, true);
    void invalidate(api.listMemberVideos);
    throw new Cancelled();
  }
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
    const video = await withUploadedClips(draftId, sendOrOfferToReplace);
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
