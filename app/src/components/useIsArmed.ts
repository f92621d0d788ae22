import { useHasLasted } from './useHasLasted';

const DOUBLE_TAP_MS = 400;

/** False at first, for a button that appears where the second half of a double tap would land. */
export function useIsArmed(isUncovered = true): boolean {
  return useHasLasted(isUncovered, DOUBLE_TAP_MS);
}
