import { api, CANNOT_DRAFT_SUBTITLES, limits } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { confirm } from '@/components';
import { useLanguage, useMessages } from '@/context';
import { call } from '@/services/api';
import { toEdit, type Draft } from '../drafts/draft';
import { changeDraft } from '../drafts/store';
import { Cancelled, cancelUpload, withUploadedClips } from '../drafts/uploading';
import { messages } from '../messages';

export interface SubtitleDrafting {
  start: () => void;
  cancel: () => void;
  isBusy: boolean;
  /** The last try's outcome, to show beside the lines. */
  notice?: { message: string; tone: 'info' | 'danger' };
}

export function useSubtitleDrafting(draft: Draft): SubtitleDrafting {
  const text = useMessages(messages);
  const language = useLanguage();

  const { mutate, isPending, isSuccess, error } = useMutation({
    meta: { inlineError: true },
    mutationFn: () =>
      withUploadedClips(draft.id, (uploaded, signal) =>
        call(
          api.draftSubtitles,
          { body: { edit: { ...toEdit(uploaded), subtitles: [] }, language } },
          { signal, timeout: limits.video.subtitleDraftMs },
        ),
      ),
    onSuccess: ({ subtitles }) => changeDraft(draft.id, { subtitles }),
  });

  const start = async (): Promise<void> => {
    const question = {
      title: text.replaceLines,
      message: text.replaceLinesHint,
      confirmLabel: text.replace,
    };
    if (draft.subtitles.length === 0 || (await confirm(question))) mutate();
  };

  const notice = (): SubtitleDrafting['notice'] => {
    if (isSuccess) return { message: text.checkDraftedLines, tone: 'info' };
    if (!error || error instanceof Cancelled) return undefined;
    return { message: CANNOT_DRAFT_SUBTITLES[language], tone: 'danger' };
  };

  return { start, cancel: () => cancelUpload(draft.id), isBusy: isPending, notice: notice() };
}
