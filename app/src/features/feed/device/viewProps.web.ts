import type { CSSProperties, HTMLAttributes } from 'react';

type DomProps = HTMLAttributes<HTMLElement>;

export const OUT_OF_REACH: DomProps = { 'aria-hidden': true, inert: true };

export const SIDEWAYS_ONLY: CSSProperties = { touchAction: 'pan-x' };

export const switchThumb = (color: string): object => ({
  thumbColor: color,
  activeThumbColor: color,
});
