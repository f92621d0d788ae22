import { api, SECOND_MS } from '@bogosa/contract';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { invalidate } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { acceptTotals } from '../liveTotals';

const BURST_MS = 250;
const LONGEST_WAIT_MS = 2 * SECOND_MS;

export function refetchStudio(): Promise<void> {
  return invalidate(
    api.getStudio,
    api.listStudioVideos,
    api.listDeadTags,
    api.getFunnel,
    api.getTimeline,
    api.listEarnings,
    api.listPayouts,
    api.getPayoutAccount,
    api.getOutlook,
    api.getMonth,
    api.listMonthLines,
    api.getSellerBalance,
  );
}

/** The totals move at once. Charts and lists follow, once for a whole burst of sales. */
export function useEarningUpdates(): void {
  const [refetchSoon] = useState(() =>
    debounce(refetchStudio, BURST_MS, { maxWait: LONGEST_WAIT_MS }),
  );
  useEffect(() => refetchSoon.cancel, [refetchSoon]);

  useSocketEvent('connect', refetchStudio);
  useSocketEvent('standing:update', () => void refetchSoon());
  useSocketEvent('balance:update', () => void refetchSoon());
  useSocketEvent('order:update', ({ role, move }) => {
    if (role === 'seller' && move === 'pay') void refetchSoon();
  });
  useSocketEvent('earning:update', (update) => {
    acceptTotals(update, 'update');
    void refetchSoon();
  });
}
