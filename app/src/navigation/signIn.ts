import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useMyId } from '@/services/session';
import { navigationRef } from './navigationRef';

export interface Destination {
  name: string;
  params?: object;
  /** Set on the screen that a link opened. */
  path?: string;
}

interface Awaited {
  /** A link to a member's screen. */
  path: string | null;
  /** The screens that the visitor had open, and the one that they asked for. */
  routes: Destination[] | null;
  /** What they tapped on the last of those. */
  action: { name: string; args: unknown[] } | null;
}

export const NOTHING_AWAITED: Awaited = { path: null, routes: null, action: null };

/** What carries on after sign-in. Saved, since fetching a code may close the app. */
export const awaited = create<Awaited>()(
  persist(() => NOTHING_AWAITED, {
    name: 'awaited-link',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** By route key, for screens that have moved on from what their route names. */
const reopenings = new Map<string, Destination>();

/** Says what this screen should come back as after sign-in. */
export function useReopenAs(destination: Destination | undefined): void {
  const { key } = useRoute();
  useEffect(() => {
    if (destination) reopenings.set(key, destination);
    return () => void reopenings.delete(key);
  });
}

function openScreens(): Destination[] {
  return (navigationRef.getRootState()?.routes ?? []).flatMap(
    ({ key, name, params, path, state }) => {
      const reopening = reopenings.get(state?.routes[state.index ?? 0]?.key ?? key);
      return reopening ?? (name === 'Welcome' || name === 'Tabs' ? [] : { name, params, path });
    },
  );
}

/** Opens Sign in over a visitor's screens, which come back afterwards with `next` above them. */
export function askToSignIn(next?: Destination, action: Awaited['action'] = null): void {
  if (navigationRef.getCurrentRoute()?.name === 'SignIn') return;
  const routes =
    next?.name === 'Tabs' ? [next] : [{ name: 'Tabs' }, ...openScreens(), ...(next ? [next] : [])];
  awaited.setState({ path: null, routes, action });
  navigationRef.dispatch(StackActions.push('SignIn'));
}

/**
 * Gives `action` for a member. A visitor is asked to sign in first, and the action is then done, with
 * the same arguments, by the screen that uses this `name`. So the arguments must be JSON.
 */
export function useMembersOnly<Args extends unknown[]>(
  name: string,
  action: (...args: Args) => void,
  next?: Destination,
): (...args: Args) => void {
  const isMember = useMyId() !== undefined;
  const isFocused = useIsFocused();
  const carryOn = useEffectEvent(() => {
    const asked = awaited.getState().action;
    if (asked?.name !== name) return;
    awaited.setState({ action: null });
    action(...(asked.args as Args));
  });
  useEffect(() => void (isMember && isFocused && carryOn()), [isMember, isFocused, name]);
  return isMember ? action : (...args) => askToSignIn(next, { name, args });
}
