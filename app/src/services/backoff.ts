import { SECOND_MS } from '@bogosa/contract';

const LONGEST_MS = 10 * SECOND_MS;

/**
 * How long to wait after that many earlier failures: `firstMs`, doubling, and then up to as much
 * again at random, so that phones that were turned away together do not come back together.
 */
export function backoffMs(firstMs: number, failures: number): number {
  return Math.min(firstMs * 2 ** failures, LONGEST_MS) * (1 + Math.random());
}
