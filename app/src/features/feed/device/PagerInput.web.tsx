import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CSSProperties, MouseEvent, ReactElement, WheelEvent } from 'react';
import { CLICK_SLOP } from '@/constants';
import { useMessages } from '@/context';
import type { Step } from '../logic/paging';
import { WheelStepper } from '../logic/WheelStepper';
import { messages } from '../messages';
import type { PagerInputProps } from './PagerInput';

const KEY_STEPS: Record<string, Step> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };

/** The wheel, the arrow keys, and two buttons that only screen readers meet. */
export function PagerInput({ isEnabled, onStep, children }: PagerInputProps): ReactElement {
  const text = useMessages(messages);
  const [wheel] = useState(() => new WheelStepper());
  const pressedAtY = useRef(0);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = KEY_STEPS[event.key];
    if (!step || event.altKey || event.metaKey || event.ctrlKey) return;
    event.preventDefault();
    onStep(step);
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [isEnabled]);

  const onWheel = ({ deltaX, deltaY, ctrlKey: isZoom, timeStamp }: WheelEvent): void => {
    if (!isEnabled || isZoom || Math.abs(deltaX) > Math.abs(deltaY)) return;
    const step = wheel.turn(deltaY, timeStamp);
    if (step) onStep(step);
  };

  // The card moves with the mouse, so a drag ends on what it began on, which a browser calls a click.
  const ignoreDrag = (event: MouseEvent): void => {
    const isByPointer = event.detail > 0;
    if (isByPointer && Math.abs(event.clientY - pressedAtY.current) > CLICK_SLOP) {
      event.stopPropagation();
    }
  };

  return (
    <div
      ref={consumeDrags}
      style={FILL}
      onWheel={onWheel}
      onPointerDownCapture={({ clientY }) => (pressedAtY.current = clientY)}
      onClickCapture={ignoreDrag}
      onDragStart={(event) => event.preventDefault()}
    >
      {children}
      <button tabIndex={-1} style={UNSEEN} aria-label={text.previous} onClick={() => onStep(-1)} />
      <button tabIndex={-1} style={UNSEEN} aria-label={text.next} onClick={() => onStep(1)} />
    </div>
  );
}

/**
 * Chromium starts a fling after any drag that the page does not consume, even with nothing to
 * scroll, and swallows the next tap to stop it. Sideways drags are left for the chips to scroll.
 */
function consumeDrags(element: HTMLDivElement): () => void {
  let start = { clientX: 0, clientY: 0 };
  const listening = new AbortController();
  const onStart = ({ touches }: TouchEvent): void => void (start = touches[0] ?? start);
  const onMove = (event: TouchEvent): void => {
    const { clientX, clientY } = event.touches[0] ?? start;
    const travel = Math.abs(clientY - start.clientY);
    const isUpright = travel > CLICK_SLOP && travel > Math.abs(clientX - start.clientX);
    const isScrub = (event.target as Element).closest('[role=slider]') !== null;
    const isOneFinger = event.touches.length === 1;
    if (event.cancelable && isOneFinger && (isUpright || isScrub)) event.preventDefault();
  };
  element.addEventListener('touchstart', onStart, { passive: true, signal: listening.signal });
  element.addEventListener('touchmove', onMove, { passive: false, signal: listening.signal });
  return () => listening.abort();
}

const FILL: CSSProperties = { display: 'flex', flex: 1, minHeight: 0 };
const UNSEEN: CSSProperties = { position: 'absolute', clipPath: 'inset(50%)' };
