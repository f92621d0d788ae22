import type { SwitchProps, ViewProps, ViewStyle } from 'react-native';

/** Takes a view, such as an off-screen card, out of reach of touches and screen readers. */
export const OUT_OF_REACH: ViewProps = { 'aria-hidden': true, pointerEvents: 'none' };

/** For a sideways scroller inside the pager, which must leave vertical drags alone. */
export const SIDEWAYS_ONLY: ViewStyle = {};

/** Lets a slider be moved without dragging. */
export function adjustable(onAdjust: (direction: -1 | 1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

export const switchThumb = (color: string): SwitchProps => ({ thumbColor: color });
