import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
