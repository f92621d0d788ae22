import { api, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from '@/config/server';

const PROBE_TIMEOUT_MS = 15 * SECOND_MS;
const PROBE_AGAIN_MS = { online: MINUTE_MS, offline: 2 * SECOND_MS };

async function serverAnswers(): Promise<boolean> {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), PROBE_TIMEOUT_MS);
  try {
    return (await fetch(serverUrl(api.getHealth.path), { method: 'HEAD', signal: waiting.signal }))
      .ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Tells TanStack Query, which the whole app then asks, whether our server answers. NetInfo only says
 * when to ask: on Android its verdict is the system's, which is about the internet and not about us.
 */
export function watchConnection(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) => {
    let next: ReturnType<typeof setTimeout> | undefined;
    let latestProbe = 0;
    const callOff = (): number => {
      clearTimeout(next);
      return ++latestProbe;
    };
    const probe = async (): Promise<void> => {
      const thisProbe = callOff();
      const isUp = await serverAnswers();
      if (thisProbe !== latestProbe) return;
      setOnline(isUp);
      next = setTimeout(probe, PROBE_AGAIN_MS[isUp ? 'online' : 'offline']);
    };
    const stops = [
      NetInfo.addEventListener(() => void probe()),
      // A suspended app hears of no change of network.
      focusManager.subscribe((isInFront) => isInFront && void probe()),
      callOff,
    ];
    return () => stops.forEach((stop) => stop());
  });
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
