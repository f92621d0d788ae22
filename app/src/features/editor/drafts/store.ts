import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { onAccountDeleted, useMe } from '@/services/session';
import { forgetClip } from '../device/clipStore';
import { blankDraft, type Draft } from './draft';
import { followFootage } from './following';

interface DraftStore {
  /** Every member's who used this device: signing out must not cost anyone their work. */
  drafts: Draft[];
  isLoaded: boolean;
}

export type DraftChange = Partial<Draft> | ((draft: Draft) => Partial<Draft>);

/** An upload does not outlive the app, so it is saved as what it will be at the next start. */
function asSaved(draft: Draft): Draft {
  return draft.stage === 'uploading' ? { ...draft, stage: 'failed' } : draft;
}

export const useDraftStore = create<DraftStore>()(
  persist((): DraftStore => ({ drafts: [], isLoaded: false }), {
    name: 'video-drafts',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts: drafts.filter(hasClips).map(asSaved) }),
    version: 1,
    // The first release's drafts have no moments.
    migrate: (saved) => ({
      drafts: (saved as DraftStore).drafts.map((draft) => ({ ...draft, moments: [] })),
    }),
    onRehydrateStorage: () => (): void => void useDraftStore.setState({ isLoaded: true }),
  }),
);

function hasClips(draft: Draft): boolean {
  return draft.clips.length > 0;
}

export function findDraft(id: string): Draft | undefined {
  return useDraftStore.getState().drafts.find((draft) => draft.id === id);
}

export function startDraft(id: string, ownerId: string): void {
  if (findDraft(id)) return;
  useDraftStore.setState(({ drafts }) => ({ drafts: [blankDraft(id, ownerId), ...drafts] }));
}

export function changeDraft(id: string, change: DraftChange): void {
  const changed = (draft: Draft): Draft => {
    const changes = typeof change === 'function' ? change(draft) : change;
    const cut = { ...draft, ...changes };
    return {
      ...draft,
      subtitles: followFootage(draft.subtitles, draft, cut),
      moments: followFootage(draft.moments, draft, cut),
      ...changes,
      updatedAt: Date.now(),
    };
  };
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? changed(draft) : draft)),
  }));
}

export async function deleteDraft({ id, clips }: Draft): Promise<void> {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
  await Promise.all(clips.map((clip) => forgetClip(clip.fileName)));
}

export function deleteDrafts(which: (draft: Draft) => boolean): Promise<unknown> {
  return Promise.all(useDraftStore.getState().drafts.filter(which).map(deleteDraft));
}

onAccountDeleted((memberId) => deleteDrafts((draft) => draft.ownerId === memberId));

export function useDraft(id: string): Draft | undefined {
  const me = useMe();
  return useDraftStore(({ drafts }) =>
    drafts.find((draft) => draft.id === id && draft.ownerId === me.id),
  );
}

/** The signed-in member's drafts, newest first. */
export function useDrafts(): Draft[] {
  const me = useMe();
  return useDraftStore(
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.ownerId === me.id && hasClips(draft)),
    ),
  );
}
