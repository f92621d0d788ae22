import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/context';
import { isOnline } from '@/services/online';

/** A `refreshControl` that spins for the member's own pull, not for background refetches. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const pull = (): void => {
    // Offline, a refetch waits for the connection and the spinner would never stop.
    if (!isOnline()) return;
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
