import { onTestFinished, vi } from 'vitest';

/** The input of a call on one video. */
export const on = ({ id }, body?) => ({ params: { id }, body });

export const request = (edit, details = {}) => ({
  caption: '',
  visibility: 'public',
  productIds: [],
  edit,
  ...details,
});

/** Lets the process's own time pass, which the shop's clock has no part in, and sweeps. */
export function ownTime(shop) {
  const realNow = performance.now.bind(performance);
  let aheadMs = 0;
  const moved = vi.spyOn(performance, 'now').mockImplementation(() => realNow() + aheadMs);
  onTestFinished(() => moved.mockRestore());
  return (ms) => {
    aheadMs += ms;
    return shop.sweep();
  };
}
