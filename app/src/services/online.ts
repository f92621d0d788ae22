import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from '@/config/server';

/** Feeds the device's connection into TanStack Query, which the whole app then asks. */
export function watchConnection(): void {
  // The default probe is a third party's address; ours also says whether our server is up.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });
  // A suspended app hears of no change of network.
  focusManager.subscribe((isInFront) => isInFront && void NetInfo.refresh());
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
