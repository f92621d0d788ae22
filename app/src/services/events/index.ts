import { api, SECOND_MS } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { call } from '@/services/api';
import { useForeground } from '@/services/foreground';
import { useOnline } from '@/services/online';
import { onSignOut, useSession } from '@/services/session';
import { EventQueue, type Happening } from './EventQueue';
import { eventStoreOf } from './eventStore';
import { recordVisitorEvent, withVisitorsTaps } from './visitor';

const DELIVERY_INTERVAL_MS = 2 * SECOND_MS;

let queue: EventQueue | undefined;

function membersQueue(): EventQueue | undefined {
  const { member } = useSession.getState();
  if (!member) return undefined;
  queue ??= new EventQueue({
    store: withVisitorsTaps(eventStoreOf(member.id)),
    send: (events) => call(api.sendEvents, { body: { events } }),
    now: Date.now,
    newId: randomUUID,
  });
  return queue;
}

onSignOut(() => {
  const leaving = queue;
  queue = undefined;
  return leaving?.discard();
});

/** Resolves once the server has stored every event recorded so far; rejects with an `ApiError`. */
export async function flushEvents(): Promise<void> {
  await membersQueue()?.flush();
}

/** Whatever fails to go stays queued for the next try. */
const tryToDeliver = (): Promise<void> => flushEvents().catch(() => undefined);

export function recordEvent(happening: Happening): void {
  const own = membersQueue();
  if (!own) return recordVisitorEvent(happening);
  own.add(happening);
  // A tap decides who earns, and the purchase may come from another device.
  if (happening.type === 'product_click') void tryToDeliver();
}

/** Mounted once while signed in. It also delivers on reconnecting, and on leaving the app. */
export function useEventDelivery(): void {
  const isOnline = useOnline();
  const isForeground = useForeground();
  useEffect(() => {
    if (!isOnline) return undefined;
    let nextRound: ReturnType<typeof setTimeout> | undefined;
    let isRunning = isForeground;
    const deliver = async (): Promise<void> => {
      await tryToDeliver();
      if (isRunning) nextRound = setTimeout(() => void deliver(), DELIVERY_INTERVAL_MS);
    };
    void deliver();
    return () => {
      isRunning = false;
      clearTimeout(nextRound);
    };
  }, [isOnline, isForeground]);
}
