import { api, limits, type Subtitle, type Trim } from '@bogosa/contract';
import { currentLanguage } from '@/context';
import { call } from '@/services/api';
import { createMemberStore } from '@/services/session';
import { toEdit } from './draft';
import { followFootage, inOrder } from './following';
import { changeDraft, findDraft } from './store';
import { Cancelled, withUploadedClips } from './uploading';

export type DraftingState = 'drafting' | 'drafted' | 'failed';

/** Outside the screen's state, since the work goes on when the member leaves the step. */
const useStates = createMemberStore<Record<string, DraftingState | undefined>>(() => ({}));

export function useDraftingState(draftId: string): DraftingState | undefined {
  return useStates((all) => all[draftId]);
}

function overlap(one: Trim, other: Trim): boolean {
  return one.startMs < other.endMs && other.startMs < one.endMs;
}

/** The drafts take the place of the lines that are there now, and give way to any typed meanwhile. */
export async function draftSubtitles(draftId: string): Promise<void> {
  if (useStates.getState()[draftId] === 'drafting') return;
  const replaced = findDraft(draftId)?.subtitles.map((line) => line.text) ?? [];
  useStates.setState({ [draftId]: 'drafting' });
  try {
    await withUploadedClips(draftId, async (heard, signal) => {
      const { subtitles } = await call(
        api.draftSubtitles,
        { body: { edit: { ...toEdit(heard), subtitles: [] }, language: currentLanguage() } },
        { signal, timeout: limits.video.subtitleDraftMs },
      );
      changeDraft(draftId, (draft) => {
        const typed = draft.subtitles.filter((line) => !replaced.includes(line.text));
        const drafted = followFootage<Subtitle>(subtitles, heard, draft)
          .filter((line) => !typed.some((other) => overlap(line, other)))
          .slice(0, limits.video.subtitles - typed.length);
        return { subtitles: inOrder([...typed, ...drafted]) };
      });
    });
    useStates.setState({ [draftId]: 'drafted' });
  } catch (error) {
    useStates.setState({ [draftId]: error instanceof Cancelled ? undefined : 'failed' });
  }
}
