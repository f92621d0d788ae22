import type { Video } from '@bogosa/contract';

/** Of moments that overlap, the one that began last. They come earliest first. */
export function productOnScreen(moments: Video['moments'], positionMs: number): string | undefined {
  return moments.findLast(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs)
    ?.productId;
}
