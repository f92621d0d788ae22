// A member's state is made here, and so ends with their session. A visitor's state and the device's
// settings outlive it, and are made with zustand itself.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './store';

/** Ends whatever the outgoing state has under way. Signing out waits for it. */
type Release<State> = (outgoing: State) => unknown;

interface StoreOptions<State> {
  /** The part of the state to save on the device, and the key to save it under. */
  saved?: { name: string; partialize: (state: State) => Partial<State> };
  release?: Release<State>;
}

export type MemberStore<State> = UseBoundStore<StoreApi<State>>;

/** A store that starts afresh at each sign-out. Make it at module level. */
export function createMemberStore<State>(
  initial: () => State,
  { saved, release }: StoreOptions<State> = {},
): MemberStore<State> {
  const store: MemberStore<State> = saved
    ? create<State>()(
        persist(initial, { ...saved, storage: createJSONStorage(() => AsyncStorage) }),
      )
    : create(initial);
  if (release) onSignOut(() => release(store.getState()));
  onSignOut(() => store.setState(initial(), true));
  return store;
}

/** The same for what no screen shows, such as a queue. Gives a function that reads the current one. */
export function createMemberValue<Value>(
  initial: () => Value,
  release?: Release<Value>,
): () => Value {
  return createMemberStore(initial, { release }).getState;
}

export interface MemberItem<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** The same for one entry of the device's storage, whose writing can be waited for. */
export function createMemberItem<Value>(key: string): MemberItem<Value> {
  const remove = (): Promise<void> => AsyncStorage.removeItem(key);
  onSignOut(remove);
  return {
    read: async () => {
      const json = await AsyncStorage.getItem(key);
      return json ? (JSON.parse(json) as Value) : undefined;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove,
  };
}
