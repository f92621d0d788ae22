import { namespaceOf } from '@/services/storage';
import type { EventStore, QueuedEvent } from './EventQueue';

export function eventStoreOf(memberId: string): EventStore {
  const { read, put, remove } = namespaceOf<QueuedEvent>('event', memberId);
  return {
    readAll: async () => Object.values(await read()),
    add: (event) => put(event.id, event),
    remove,
  };
}
