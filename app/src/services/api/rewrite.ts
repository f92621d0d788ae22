import { replaceEqualDeep } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export type CachedRecord = Record<string, unknown>;

/** Gives the record as it should now be, or null if it is gone. */
type Rewrite = (record: CachedRecord) => CachedRecord | null;

function rewritten(value: unknown, rewrite: Rewrite): unknown {
  if (Array.isArray(value)) {
    return value.flatMap((item: unknown) => {
      const kept = isRecord(item) ? rewrite(item) : item;
      return kept === null && item !== null ? [] : [rewritten(kept, rewrite)];
    });
  }
  if (!isRecord(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, rewritten(field, rewrite)]),
  );
}

function isRecord(value: unknown): value is CachedRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Rewrites every cached answer, and every item of every list in one, whichever call it came from.
 * The copy kept on the device follows. An answer that is itself gone is asked for again.
 */
export function rewriteCached(rewrite: Rewrite): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const answer = isRecord(state.data) ? rewrite(state.data) : state.data;
    if (answer === null) {
      void queryClient.resetQueries({ queryKey, exact: true });
      continue;
    }
    const next = replaceEqualDeep(state.data, rewritten(answer, rewrite));
    if (next !== state.data) {
      queryClient.setQueryData(queryKey, next, { updatedAt: state.dataUpdatedAt });
    }
  }
}
