import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// An upload goes on while the phone is locked, and may need a new token then.
const KEEPING = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key: string): Promise<string | null> => getItemAsync(key),
  write: (key: string, value: string): Promise<void> => setItemAsync(key, value, KEEPING),
  erase: (key: string): Promise<void> => deleteItemAsync(key),
  /** A phone runs one copy of the app. */
  onErasedElsewhere: (_key: string, _listener: () => void): void => undefined,
};
