import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { addresses, type Stage } from './addresses';
import type { StackRoutes } from './routes';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** A member's screen that was asked for before signing in. Saved, since fetching a code may close the app. */
export const awaitedLink = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: 'awaited-link',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const stateAt = (stage: Stage, path: string): LinkedState | undefined =>
  getStateFromPath<StackRoutes>(path, addresses[stage]);

const firstScreen = (stage: Stage): LinkedState => ({
  routes: [{ name: addresses[stage].initialRouteName }],
});

export function linkingFor(stage: Stage, isLaunch: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL('/')],
    config: addresses[stage],
    // A phone keeps reporting the link that launched the app, long after it was followed.
    // The default would also give up on that link after 150 ms, less than a cold start may take.
    getInitialURL: () => (isLaunch ? Linking.getInitialURL() : null),
    getStateFromPath: (path) => {
      const state = stateAt(stage, path);
      if (!state && stateAt('member', path)) awaitedLink.setState({ path });
      return state ?? firstScreen(stage);
    },
  };
}

/** Where a stage opens when it follows another, whose address no longer means anything. */
export function entryState(stage: Stage): LinkedState {
  const { path } = awaitedLink.getState();
  return (path && stateAt(stage, path)) || firstScreen(stage);
}
