import type { OperatorSession } from '@bogosa/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Kept in the tab's own storage, so that a reload stays signed in and closing the tab does not. */
export const useSession = create(
  persist((): { session: OperatorSession | null } => ({ session: null }), {
    name: 'bogosa.operator',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
