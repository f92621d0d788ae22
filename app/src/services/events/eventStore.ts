import { shelfOf } from '@/services/kept';
import type { EventStore, QueuedEvent } from './EventQueue';

export function eventStoreOf(memberId: string): EventStore {
  const { read, put, remove } = shelfOf<QueuedEvent>('event', memberId);
  return {
    readAll: async () => Object.values(await read()),
    add: (event) => put(event.id, event),
    remove,
  };
}
