import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells TanStack Query when the app comes back to the front, so that stale data refetches. */
export function watchForeground(): void {
  focusManager.setEventListener((setFocused) => {
    const changes = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => changes.remove();
  });
}

export function useForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
