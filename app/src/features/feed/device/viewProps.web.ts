import type { CSSProperties, HTMLAttributes } from 'react';

type DomProps = HTMLAttributes<HTMLElement>;

export const OUT_OF_REACH: DomProps = { 'aria-hidden': true, inert: true };

export const SIDEWAYS_ONLY: CSSProperties = { touchAction: 'pan-x' };

export function adjustable(onAdjust: (direction: -1 | 1) => void): DomProps {
  return {
    tabIndex: 0,
    onKeyDown: ({ key }) => {
      if (key === 'ArrowLeft') onAdjust(-1);
      if (key === 'ArrowRight') onAdjust(1);
    },
  };
}

export const switchThumb = (color: string): object => ({
  thumbColor: color,
  activeThumbColor: color,
});
