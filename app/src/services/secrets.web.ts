/** A browser has no keychain. Local storage is as private as the origin's own scripts. */
export const secrets = {
  read: async (key: string): Promise<string | null> => localStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => localStorage.setItem(key, value),
  erase: async (key: string): Promise<void> => localStorage.removeItem(key),
  /** The event reaches every tab but the one that made the change. */
  onErasedElsewhere: (key: string, listener: () => void): void =>
    addEventListener('storage', (change) => {
      if (change.key === key && change.newValue === null) listener();
    }),
};
