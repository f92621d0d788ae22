import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from './routes';

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Closes every screen above the bottom bar, and shows one of its tabs. */
export function openTab(screen: keyof TabRoutes): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}
