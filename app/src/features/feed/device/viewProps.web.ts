import type { CSSProperties, HTMLAttributes } from 'react';

type DomProps = HTMLAttributes<HTMLElement>;

export const OUT_OF_REACH: DomProps = { 'aria-hidden': true, inert: true };

export const SIDEWAYS_ONLY: CSSProperties = { touchAction: 'pan-x' };

// With `hidden`, a browser still scrolls to whatever takes the focus, and never scrolls back.
export const CLIPPED: CSSProperties = { overflow: 'clip' };

export const switchThumb = (color: string): object => ({
  thumbColor: color,
  activeThumbColor: color,
});
