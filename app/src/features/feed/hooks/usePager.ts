import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN, useSharedValue, withSpring, type SharedValue } from '@/components/motion';
import { REFRESH_PULL, resisted, stepOf, within, type Step } from '../logic/paging';

interface PagerOptions {
  index: number;
  count: number;
  height: number;
  onIndexChange: (index: number) => void;
  /** A step has begun. It is told before anything renders. */
  onDeparture: (index: number) => void;
  onPull?: () => void;
}

/**
 * Pages are counted by turns, not by index in the list. The list can then lose or gain cards on
 * either side, even in mid-swipe, and nothing on screen moves.
 */
export interface Pager {
  /** The page of the card at index 0. */
  firstPage: number;
  /** The page at the top of the screen: a fraction while moving. */
  position: SharedValue<number>;
  /** Where a drag in progress is committed to. */
  leaning: Step;
  gesture: PanGesture;
  step: (step: Step) => void;
}

const SNAP = { mass: 1, stiffness: 420, damping: 40, overshootClamping: true };
/** In a browser, a step's render would hold up the first frames of the slide and of the video. */
const RENDER_AFTER_MS = 100;

export function usePager({
  index,
  count,
  height,
  onIndexChange,
  onDeparture,
  onPull,
}: PagerOptions): Pager {
  const [page, setPage] = useState(0);
  const [leaning, setLeaning] = useState<Step>(0);
  const position = useSharedValue(0);
  // The UI thread's own copies, since a second swipe may begin before React has seen the first.
  const target = useSharedValue(0);
  const drag = useSharedValue<{ from: number; step: Step }>({ from: 0, step: 0 });
  // A pan's translation starts where it is recognised. On a busy device the finger's moves come as
  // one, so that is the end of a flick.
  const touchedAtY = useSharedValue(0);
  const unseenTravel = useSharedValue(0);

  const firstPage = page - index;
  const bounds = { first: firstPage, last: firstPage + count - 1 };

  const arrive = (arrivedAt: number): void => {
    setLeaning(0);
    setPage(arrivedAt);
    onIndexChange(arrivedAt - firstPage);
  };

  const slide = (step: Step, velocity: number): number => {
    'worklet';
    const destination = within(target.get() + step, bounds);
    target.set(destination);
    position.set(withSpring(destination, { ...SNAP, velocity }));
    return destination;
  };

  const gesture = Gesture.Pan()
    .withTestId('pager')
    .activeOffsetY([-8, 8])
    .failOffsetX([-24, 24])
    .onBegin(({ absoluteY }) => touchedAtY.set(absoluteY))
    .onStart(({ absoluteY }) => {
      unseenTravel.set(absoluteY - touchedAtY.get());
      drag.set({ from: position.get(), step: 0 });
    })
    .onUpdate(({ translationY, velocityY }) => {
      const { from, step: before } = drag.get();
      const distance = -translationY / height;
      const reach = { first: target.get() - 1, last: target.get() + 1 };
      position.set(resisted(within(from + distance, reach), bounds));

      const step = stepOf({ distance, velocity: -velocityY / height }, before);
      if (step === before) return;
      drag.set({ from, step });
      scheduleOnRN(setLeaning, step);
    })
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      const travel = unseenTravel.get() + translationY;
      const release = { distance: -travel / height, velocity: -velocityY / height };
      const step = wasReleased ? stepOf(release, drag.get().step) : 0;
      const isPulled = wasReleased && bounds.first - position.get() >= REFRESH_PULL;
      const isMoving = within(target.get() + step, bounds) !== target.get();
      scheduleOnRN(arrive, slide(step, isMoving ? release.velocity : 0));
      if (isPulled && onPull) scheduleOnRN(onPull);
    });

  return {
    firstPage,
    position,
    leaning: within(page + leaning, bounds) === page ? 0 : leaning,
    gesture,
    step: (step) => {
      const destination = slide(step, 0);
      onDeparture(destination - firstPage);
      setTimeout(() => arrive(destination), RENDER_AFTER_MS);
    },
  };
}
