import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out, and the `onLayout` that measures it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
