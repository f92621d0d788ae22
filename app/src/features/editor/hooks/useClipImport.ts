import { limits } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { useMessages } from '@/context';
import {
  findDenied,
  isStorageDenied,
  pickVideos,
  toDraftClip,
  type ClipSource,
  type Denial,
} from '../device/importing';
import type { Draft } from '../drafts/draft';
import { changeDraft } from '../drafts/store';
import { messages } from '../messages';

interface Outcome {
  denied?: Denial;
  problem?: string;
}

export interface ClipImport extends Outcome {
  start: (source: ClipSource) => void;
  isBusy: boolean;
}

export function useClipImport(draft: Draft): ClipImport {
  const text = useMessages(messages);

  const importFrom = async (source: ClipSource): Promise<Outcome> => {
    const room = limits.video.clips - draft.clips.length;
    const tooMany = { problem: text.tooManyClips(limits.video.clips) };
    if (room === 0) return tooMany;
    const denied = await findDenied(source);
    if (denied) return { denied };

    const picked = await pickVideos(source, room);
    let outcome: Outcome = picked.length > room ? tooMany : {};
    for (const video of picked.slice(0, room)) {
      const clip = await toDraftClip(video);
      if (clip) changeDraft(draft.id, ({ clips }) => ({ clips: [...clips, clip] }));
      else outcome = { problem: text.unplayable(video.fileName ?? '') };
    }
    return outcome;
  };

  const { mutate, data, error, isPending } = useMutation({
    mutationFn: importFrom,
    networkMode: 'always',
    meta: { inlineError: true },
  });
  const failure: Outcome = isStorageDenied(error)
    ? { denied: 'photos' }
    : { problem: text.importFailed };
  return { ...(error ? failure : data), start: mutate, isBusy: isPending };
}
