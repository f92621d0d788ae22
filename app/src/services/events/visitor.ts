import { api } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { call } from '@/services/api';
import type { EventStore, Happening } from './EventQueue';
import { eventStoreOf } from './eventStore';

const visitorsTaps = eventStoreOf('visitor');
const viewedIds = new Set<string>();

/** A tap waits on the device for whoever signs in. A view is counted once, if it gets through. */
export function recordVisitorEvent(happening: Happening): void {
  const { type, videoId } = happening;
  if (type === 'product_click') {
    visitorsTaps.add({ ...happening, id: randomUUID(), at: Date.now() }).catch(() => undefined);
  } else if (type === 'view' && !viewedIds.has(videoId)) {
    viewedIds.add(videoId);
    call(api.sendVisitorViews, { body: { videoIds: [videoId] } }).catch(() => undefined);
  }
}

/** A member's store, which first takes over the taps made here before they signed in. */
export function withVisitorsTaps(store: EventStore): EventStore {
  return {
    ...store,
    readAll: async () => {
      const taps = await visitorsTaps.readAll();
      for (const tap of taps) await store.add(tap);
      await visitorsTaps.remove(taps.map(({ id }) => id));
      return store.readAll();
    },
  };
}
