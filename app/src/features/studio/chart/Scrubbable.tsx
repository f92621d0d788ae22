import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { space } from '@/constants';

interface ScrubbableProps {
  /** Gets the distance from the chart's left edge of a tap, a drag or a mouse. */
  onPoint: (x: number) => void;
  children: ReactElement;
}

export function Scrubbable({ onPoint, children }: ScrubbableProps): ReactElement {
  const point = ({ x }: { x: number }): void => onPoint(x);
  // It yields to the screen's scrolling unless the finger moves sideways.
  const drag = Gesture.Pan()
    .withTestId('chart')
    .runOnJS(true)
    .activeOffsetX([-space.xs, space.xs])
    .failOffsetY([-space.md, space.md])
    .onStart(point)
    .onUpdate(point);
  const tap = Gesture.Tap().runOnJS(true).onEnd(point);
  const hover = Gesture.Hover().runOnJS(true).onUpdate(point);
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(hover, Gesture.Race(drag, tap))}
      touchAction="pan-y"
    >
      {children}
    </GestureDetector>
  );
}
