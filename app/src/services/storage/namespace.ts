import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Namespace<Value> {
  read: () => Promise<Record<string, Value>>;
  put: (key: string, value: Value) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}

/** A member's values of one kind, an entry each, so that two browser tabs never undo each other. */
export function namespaceOf<Value>(kind: string, memberId: string): Namespace<Value> {
  const prefix = `${kind}:${memberId}:`;
  return {
    read: async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await AsyncStorage.multiGet(keys);
      return Object.fromEntries(
        entries.flatMap(([key, json]) =>
          json ? [[key.slice(prefix.length), JSON.parse(json) as Value]] : [],
        ),
      );
    },
    put: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
  };
}
