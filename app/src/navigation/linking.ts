import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { webAddress } from '@/config/server';
import { addresses, type Stage } from './addresses';
import type { StackRoutes } from './routes';
import { awaited, NOTHING_AWAITED } from './signIn';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

const stateAt = (stage: Stage, path: string): LinkedState | undefined =>
  getStateFromPath<StackRoutes>(path, addresses[stage]);

const firstScreen = (stage: Stage): LinkedState => ({
  routes: [{ name: addresses[stage].initialRouteName }],
});

export function linkingFor(stage: Stage, isLaunch: boolean): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL('/'), webAddress('')],
    config: addresses[stage],
    // A phone keeps reporting the link that launched the app, long after it was followed.
    // The default would also give up on that link after 150 ms, less than a cold start may take.
    getInitialURL: () => (isLaunch ? Linking.getInitialURL() : null),
    getStateFromPath: (path) => {
      const state = stateAt(stage, path);
      if (!state && stateAt('member', path)) awaited.setState({ ...NOTHING_AWAITED, path });
      return state ?? firstScreen(stage);
    },
  };
}

/** Where a stage opens when it follows another, whose address no longer means anything. */
export function entryState(stage: Stage): LinkedState {
  const { path, routes } = awaited.getState();
  if (stage === 'member' && routes) return { routes };
  return (path && stateAt(stage, path)) || firstScreen(stage);
}
