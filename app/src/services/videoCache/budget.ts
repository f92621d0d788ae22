export const VIDEO_CACHE_BYTES = 256 * 1024 ** 2;

export interface CacheEntry {
  bytes: number;
  usedAt: number;
}

/** The keys to delete so that the most recently used entries fit in the budget. */
export function overBudget<Key>(entries: [Key, CacheEntry][], budgetBytes: number): Key[] {
  let total = 0;
  return [...entries]
    .sort(([, first], [, second]) => second.usedAt - first.usedAt)
    .filter(([, { bytes }]) => (total += bytes) > budgetBytes)
    .map(([key]) => key);
}
