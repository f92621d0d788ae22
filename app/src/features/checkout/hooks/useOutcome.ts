import { api, SECOND_MS, type Checkout } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '@/services/api';
import { haptics } from '@/services/haptics';
import { outcomeOf, type Outcome } from '../outcome';
import { awaitsPayment, usePaymentPhase } from '../paying';

/** The socket brings the news first; this is for when it is down. */
const RECHECK_MS = 5 * SECOND_MS;

export function useOutcome(
  id: string,
  isConfirming: boolean,
): { query: UseQueryResult<Checkout>; outcome?: Outcome } {
  const query = useApiQuery(
    api.getCheckout,
    { params: { id } },
    {
      refetchInterval: ({ state }) =>
        state.data && awaitsPayment(state.data) ? RECHECK_MS : false,
    },
  );
  const phase = usePaymentPhase(id) ?? (isConfirming ? 'confirming' : undefined);
  const outcome = query.data && outcomeOf(query.data, phase);
  useEffect(() => {
    if (outcome === 'paid') haptics.success();
    if (outcome === 'failed') haptics.error();
  }, [outcome]);
  return { query, outcome };
}
