import { currentLanguage } from '@/context';
import { ApiError, isRefusal } from '@/services/api';
import { createMemberStore, createMemberValue } from '@/services/session';
import { uploadMedia } from '@/services/upload';
import { clipUri } from '../device/clipStore';
import { messages } from '../messages';
import { withClip, type Draft, type DraftClip } from './draft';
import { changeDraft, findDraft } from './store';

/** The share of each draft's bytes that the server has, while its clips go up. */
const useProgress = createMemberStore<Record<string, number | undefined>>(() => ({}));

export function useUploadProgress(draftId: string): number {
  return useProgress((all) => all[draftId] ?? 0);
}

const underway = createMemberValue(
  () => new Map<string, AbortController>(),
  (uploads) => uploads.forEach((upload) => upload.abort()),
);

export function cancelUpload(draftId: string): void {
  underway().get(draftId)?.abort();
}

export class Cancelled extends Error {}

function bytesOf(clips: DraftClip[]): number {
  return clips.reduce((sum, clip) => sum + clip.sizeBytes, 0);
}

export function latest(draftId: string): Draft {
  const draft = findDraft(draftId);
  if (!draft) throw new Cancelled();
  return draft;
}

/** The server speaks of "this file", which says little among ten. */
function naming(clipIndex: number, error: unknown): unknown {
  if (!(error instanceof ApiError) || ![400, 413].includes(error.status)) return error;
  const clip = messages[currentLanguage()].clip(clipIndex + 1);
  return new ApiError(error.status, error.code, `${clip}: ${error.message}`);
}

/** Each clip's id is saved as soon as it is known, so nothing is sent twice, even after a restart. */
async function uploadClips(draftId: string, signal: AbortSignal): Promise<Draft> {
  for (;;) {
    const draft = latest(draftId);
    const next = draft.clips.find((clip) => !clip.mediaId);
    const sentBytes = bytesOf(draft.clips.filter((clip) => clip.mediaId));
    const onProgress = (fraction: number): void => {
      const bytes = sentBytes + fraction * (next?.sizeBytes ?? 0);
      useProgress.setState({ [draftId]: bytes / bytesOf(draft.clips) });
    };
    onProgress(0);
    if (signal.aborted) throw new Cancelled();
    if (!next) return draft;

    const file = { uri: await clipUri(next.fileName), mimeType: next.mimeType };
    const { id: mediaId } = await uploadMedia(file, { onProgress, signal }).catch(
      (error: unknown) => {
        throw naming(draft.clips.indexOf(next), error);
      },
    );
    changeDraft(draftId, ({ clips }) => ({ clips: withClip(clips, next.fileName, { mediaId }) }));
  }
}

/** Makes a call that needs the draft's clips on the server. Rejects with `Cancelled` if called off. */
export async function withUploadedClips<Answer>(
  draftId: string,
  send: (draft: Draft, signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  cancelUpload(draftId);
  const upload = new AbortController();
  underway().set(draftId, upload);
  const { signal } = upload;
  const attempt = async (): Promise<Answer> => send(await uploadClips(draftId, signal), signal);

  try {
    return await attempt().catch((error: unknown) => {
      // The server clears clips that lie unused, so an old draft has to send them again.
      if (!isRefusal(error) || error.code !== 'media_missing') throw error;
      changeDraft(draftId, ({ clips }) => ({
        clips: clips.map((clip) => ({ ...clip, mediaId: undefined })),
      }));
      return attempt();
    });
  } catch (error) {
    throw signal.aborted ? new Cancelled() : error;
  }
}
