import type { ServerEvents } from '@bogosa/contract';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Socket } from 'socket.io-client';
import { useOnline } from '@/services/online';
import { holdConnection, socket } from './connection';

/** `connect` fires after every reconnection too: the moment to rejoin and to fetch what was missed. */
type Events = ServerEvents & { connect: () => void; disconnect: () => void };

function listen(event: keyof Events, listener: (...payload: unknown[]) => void): () => void {
  // Socket.IO's listener types cannot follow an event name that is itself a type parameter.
  const untyped: Socket = socket;
  untyped.on(event, listener);
  return () => void untyped.off(event, listener);
}

export function useSocketEvent<Name extends keyof Events>(
  event: Name,
  handler: Events[Name],
): void {
  const handle = useEffectEvent((...payload: unknown[]) =>
    Reflect.apply(handler, undefined, payload),
  );
  useEffect(() => listen(event, (...payload) => handle(...payload)), [event]);
}

function watchStatus(onChange: () => void): () => void {
  const stops = [listen('connect', onChange), listen('disconnect', onChange)];
  return () => stops.forEach((stop) => stop());
}

export function useSocketStatus(): 'connected' | 'reconnecting' {
  return useSyncExternalStore(watchStatus, () => (socket.connected ? 'connected' : 'reconnecting'));
}

/** Mounted once while signed in. Following the network skips the backoff when it returns. */
export function useSocketConnection(): void {
  const online = useOnline();
  useEffect(() => (online ? holdConnection() : undefined), [online]);
}
