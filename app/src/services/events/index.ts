import { api, SECOND_MS } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { call } from '@/services/api';
import { backoffMs } from '@/services/backoff';
import { useForeground } from '@/services/foreground';
import { useOnline } from '@/services/online';
import { createMemberValue, useSession } from '@/services/session';
import { EventQueue, hasTap, type Happening } from './EventQueue';
import { eventStoreOf } from './eventStore';
import { recordVisitorEvent, withVisitorsTaps } from './visitor';

const DELIVERY_INTERVAL_MS = 2 * SECOND_MS;

const delivery = createMemberValue<{ queue?: EventQueue }>(
  () => ({}),
  ({ queue }) => queue?.discard(),
);

function membersQueue(): EventQueue | undefined {
  const { member } = useSession.getState();
  if (!member) return undefined;
  return (delivery().queue ??= new EventQueue({
    store: withVisitorsTaps(eventStoreOf(member.id)),
    // Without a tap they can wait for the next round, and must not hold up one that comes meanwhile.
    send: (events) =>
      call(api.sendEvents, { body: { events } }, hasTap(events) ? {} : { retries: 0 }),
    now: Date.now,
    newId: randomUUID,
  }));
}

/** Resolves once the server has stored every event recorded so far; rejects with an `ApiError`. */
export async function flushEvents(): Promise<void> {
  await membersQueue()?.flush();
}

/** The same for the taps among them. */
export async function flushTaps(): Promise<void> {
  await membersQueue()?.flushTaps();
}

/** Whatever fails to go stays queued for the next try. */
const tryToDeliver = (): Promise<boolean> =>
  flushEvents().then(
    () => true,
    () => false,
  );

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
    const deliver = async (failures = 0): Promise<void> => {
      const isDelivered = await tryToDeliver();
      if (!isRunning) return;
      nextRound = isDelivered
        ? setTimeout(() => void deliver(), DELIVERY_INTERVAL_MS)
        : setTimeout(() => void deliver(failures + 1), backoffMs(DELIVERY_INTERVAL_MS, failures));
    };
    void deliver();
    return () => {
      isRunning = false;
      clearTimeout(nextRound);
    };
  }, [isOnline, isForeground]);
}
