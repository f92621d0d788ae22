import type { Localized } from '@bogosa/contract';
import { useMessages } from '@/context';
import { editProblem, type Draft } from '../drafts/draft';
import { useDraftingState } from '../drafts/subtitleDrafting';
import { messages } from '../messages';

/** Why the draft cannot be published as it stands, or null if it can. */
export function useEditProblem(draft: Draft): Localized | string | null {
  const text = useMessages(messages);
  const isDrafting = useDraftingState(draft.id) === 'drafting';
  return editProblem(draft) ?? (isDrafting ? text.stillDrafting : null);
}
