import { useEarningUpdates } from '../hooks/useEarningUpdates';

/** Listens while the studio is closed too, so that it opens on the latest totals. */
export function EarningsListener(): null {
  useEarningUpdates();
  return null;
}
