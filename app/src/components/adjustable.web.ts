import type { HTMLAttributes } from 'react';

/** A screen reader in a browser moves a slider by sending these keys too. */
export function adjustable(onAdjust: (direction: -1 | 1) => void): HTMLAttributes<HTMLElement> {
  return {
    tabIndex: 0,
    onKeyDown: ({ key }) => {
      if (key === 'ArrowLeft') onAdjust(-1);
      if (key === 'ArrowRight') onAdjust(1);
    },
  };
}
