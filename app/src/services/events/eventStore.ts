import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EventStore, QueuedEvent } from './EventQueue';

/** One entry an event, so that two browser tabs never write over each other's queue. */
export function eventStoreOf(memberId: string): EventStore {
  const prefix = `event:${memberId}:`;
  return {
    readAll: async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await AsyncStorage.multiGet(keys);
      return entries.flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedEvent] : []));
    },
    add: (event) => AsyncStorage.setItem(prefix + event.id, JSON.stringify(event)),
    remove: (ids) => AsyncStorage.multiRemove(ids.map((id) => prefix + id)),
  };
}
