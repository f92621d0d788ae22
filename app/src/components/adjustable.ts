import type { ViewProps } from 'react-native';

/** Lets a slider be moved without dragging. */
export function adjustable(onAdjust: (direction: -1 | 1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
