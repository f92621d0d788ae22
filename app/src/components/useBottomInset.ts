import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabRoot(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Room to leave for the home bar. Above the bottom bar there is none to leave. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabRoot() ? 0 : bottom;
}
