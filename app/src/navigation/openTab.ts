import { StackActions } from '@react-navigation/native';
import { useSession } from '@/services/session';
import { navigationRef } from './navigationRef';
import type { TabRoutes } from './routes';
import { askToSignIn } from './signIn';

/** Closes every screen above the bottom bar, and shows one of its tabs. A visitor has only the feed. */
export function openTab(screen: keyof TabRoutes): void {
  if (screen === 'Feed' || useSession.getState().member)
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
  else askToSignIn({ name: 'Tabs', params: { screen } });
}
