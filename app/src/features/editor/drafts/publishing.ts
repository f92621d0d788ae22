import { api, type Video } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { confirm } from '@/components';
import { currentLanguage } from '@/context';
import { call, errorMessage, invalidate, isNotFound, isRefusal } from '@/services/api';
import { createMemberStore } from '@/services/session';
import { messages } from '../messages';
import { isUnderway, toEdit, type Draft } from './draft';
import { changeDraft, deleteDraft, findDraft } from './store';
import { detailsOf, withEditsOf } from './syncing';
import { Cancelled, latest, withUploadedClips } from './uploading';

/** The video that each finished draft became, for a Publish screen that is still open. */
export const usePublished = createMemberStore<Record<string, Video | undefined>>(() => ({}));

/** Takes in what was edited on the server since an earlier try, so that this one does not undo it. */
async function catchUp({ id, requestKey: key }: Draft): Promise<void> {
  try {
    const { video } = await call(api.getSentVideo, { query: { key } });
    changeDraft(id, (draft) => withEditsOf(draft, video));
  } catch (error) {
    if (!isNotFound(error)) throw error;
    changeDraft(id, (draft) => ({ synced: detailsOf(draft) }));
  }
}

/** Every try names the same key, so the server amends the video that an earlier one made. */
async function send(uploaded: Draft, replace?: boolean): Promise<Video> {
  await catchUp(uploaded);
  const draft = latest(uploaded.id);
  const cut = { edit: toEdit(draft), coverMs: draft.coverMs };
  const video = await call(api.createVideo, {
    body: { ...detailsOf(draft), ...cut, amend: true, replace },
    idempotencyKey: draft.requestKey,
  });
  changeDraft(draft.id, { videoId: video.id, synced: detailsOf(draft) });
  return video;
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
    throw new Cancelled();
  }
}

/** Its video has been removed, so it is a draft again, and the next try is for a new video. */
export function detachDraft(draftId: string): void {
  const unsent = { videoId: undefined, synced: undefined, failure: undefined };
  changeDraft(draftId, { ...unsent, stage: 'editing', requestKey: randomUUID() });
}

/** Runs on if the member leaves the screen. It ends with the draft processing, or failed. */
export async function publishDraft(draftId: string): Promise<void> {
  const draft = findDraft(draftId);
  if (!draft || isUnderway(draft)) return;
  changeDraft(draftId, { stage: 'uploading', failure: undefined });
  try {
    await withUploadedClips(draftId, sendOrOfferToReplace);
    changeDraft(draftId, { stage: 'processing' });
  } catch (error) {
    if (isNotFound(error)) detachDraft(draftId);
    if (error instanceof Cancelled) changeDraft(draftId, { stage: 'editing' });
    else changeDraft(draftId, { stage: 'failed', failure: errorMessage(error) });
  }
  void invalidate(api.listMemberVideos);
}

/** Only a published video frees the device of its clips: a failed one may need them again. */
export async function finishDraft(draft: Draft, video: Video): Promise<void> {
  void invalidate(api.listMemberVideos);
  if (video.status === 'failed') {
    return changeDraft(draft.id, { stage: 'failed', failure: video.failure ?? undefined });
  }
  usePublished.setState({ [draft.id]: video });
  await deleteDraft(draft);
}
