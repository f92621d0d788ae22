import type { SwitchProps, ViewProps, ViewStyle } from 'react-native';

/** Takes a view, such as an off-screen card, out of reach of touches and screen readers. */
export const OUT_OF_REACH: ViewProps = { 'aria-hidden': true, pointerEvents: 'none' };

/** For a sideways scroller inside the pager, which must leave vertical drags alone. */
export const SIDEWAYS_ONLY: ViewStyle = {};

/** Cuts off what lies outside a view, and lets nothing scroll to it. */
export const CLIPPED: ViewStyle = { overflow: 'hidden' };

export const switchThumb = (color: string): SwitchProps => ({ thumbColor: color });
