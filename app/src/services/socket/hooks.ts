import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useOnline } from '@/services/online';
import { connectedSocket, holdConnection, listen, type Events } from './connection';

export function useSocketEvent<Name extends keyof Events>(
  event: Name,
  handler: Events[Name],
): void {
  const handle = useEffectEvent((...payload: unknown[]) =>
    Reflect.apply(handler, undefined, payload),
  );
  useEffect(
    () => listen<keyof Events>(event, (...payload: unknown[]) => handle(...payload)),
    [event],
  );
}

function watchStatus(onChange: () => void): () => void {
  const stops = [listen('connect', onChange), listen('disconnect', onChange)];
  return () => stops.forEach((stop) => stop());
}

export function useSocketStatus(): 'connected' | 'reconnecting' {
  return useSyncExternalStore(watchStatus, () =>
    connectedSocket() ? 'connected' : 'reconnecting',
  );
}

/** Mounted once while signed in. Following the network skips the backoff when it returns. */
export function useSocketConnection(): void {
  const online = useOnline();
  useEffect(() => (online ? holdConnection() : undefined), [online]);
}
