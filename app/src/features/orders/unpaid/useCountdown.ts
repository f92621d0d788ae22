import { limits, SECOND_MS } from '@bogosa/contract';
import { useEffect, useState } from 'react';
import { serverNow } from '@/services/api';

/** The milliseconds left to pay, by the server's clock. */
export function useCountdown(expiresAt: string): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const ticking = setInterval(() => setNow(serverNow()), SECOND_MS);
    return () => clearInterval(ticking);
  }, []);
  return Math.min(Math.max(Date.parse(expiresAt) - now, 0), limits.checkout.paymentMs);
}
