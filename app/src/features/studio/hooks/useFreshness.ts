import { SECOND_MS } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useOnline } from '@/services/online';
import { useSocketStatus } from '@/services/socket';

export const POLL_MS = 5 * SECOND_MS;
// Views and clicks send no update, so even a live studio asks now and then.
const LIVE_POLL_MS = 30 * SECOND_MS;

export type Freshness = 'live' | 'polling' | 'offline';

export function useFreshness(): Freshness {
  const online = useOnline();
  const status = useSocketStatus();
  if (!online) return 'offline';
  return status === 'connected' ? 'live' : 'polling';
}

/** The options of every read in the studio. */
export function usePolling(): { refetchInterval: number | false } {
  const intervalMs = useFreshness() === 'live' ? LIVE_POLL_MS : POLL_MS;
  return { refetchInterval: useIsFocused() && intervalMs };
}
