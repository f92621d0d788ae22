import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets = {
  read: (key: string): Promise<string | null> => getItemAsync(key),
  write: (key: string, value: string): Promise<void> => setItemAsync(key, value),
  erase: (key: string): Promise<void> => deleteItemAsync(key),
};
