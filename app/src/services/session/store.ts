import type { User } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Me extends User {
  /** Has yet to save their preferences. */
  isNew: boolean;
}

interface Session {
  member: Me | null;
  accessToken: { value: string; renewAt: number } | null;
  /** The server ended the last session, so the member is owed a word. */
  wasRefused?: boolean;
}

/** Only the member is saved here, so that the app opens signed in without a connection. */
export const useSession = create<Session>()(
  persist((): Session => ({ member: null, accessToken: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ member }) => ({ member }),
    skipHydration: true,
  }),
);

/** The signed-in member, for screens that are only reachable signed in. */
export function useMe(): Me {
  const member = useSession((session) => session.member);
  if (!member) throw new Error('useMe needs a signed-in member');
  return member;
}

/** For screens that a visitor can open too, who has no id. */
export function useMyId(): string | undefined {
  return useSession((session) => session.member?.id);
}

/** Takes in the server's answer after a change to one's own account. */
export function updateMe(changes: Partial<Me>): void {
  useSession.setState(({ member }) => ({ member: member && { ...member, ...changes } }));
}

type Cleanup = () => unknown;
const cleanups = new Set<Cleanup>();

/** For a member's data that a library or the system holds. The app's own goes in `memberState.ts`. */
export function onSignOut(cleanup: Cleanup): void {
  cleanups.add(cleanup);
}

type Erasure = (memberId: string) => unknown;
const erasures = new Set<Erasure>();

/** Registers how to wipe something that outlives a sign-out, but not the account. */
export function onAccountDeleted(erase: Erasure): void {
  erasures.add(erase);
}

export async function eraseDeviceDataOf(memberId: string): Promise<void> {
  await Promise.allSettled([...erasures].map(async (erase) => erase(memberId)));
}

export async function clearSession(): Promise<void> {
  useSession.setState({ member: null, accessToken: null });
  await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup()));
}
