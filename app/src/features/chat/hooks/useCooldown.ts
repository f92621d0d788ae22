import { SECOND_MS } from '@bogosa/contract';
import { useEffect, useState } from 'react';
import { useSocketEvent } from '@/services/socket';

/** The whole seconds left of the wait that the server's last `error:rate` asked for. */
export function useCooldown(): number {
  const [leftMs, setLeftMs] = useState(0);
  useSocketEvent('error:rate', ({ retryAfterMs }) => setLeftMs(retryAfterMs));
  useEffect(() => {
    if (leftMs <= 0) return;
    const stepMs = leftMs % SECOND_MS || SECOND_MS;
    const timer = setTimeout(() => setLeftMs(leftMs - stepMs), stepMs);
    return () => clearTimeout(timer);
  }, [leftMs]);
  return Math.ceil(leftMs / SECOND_MS);
}
