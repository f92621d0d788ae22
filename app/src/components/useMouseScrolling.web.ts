import { useEffect } from 'react';
import { CLICK_SLOP } from '@/constants';

function sidewaysListAround(element: HTMLElement | null): HTMLElement | null {
  if (!element) return null;
  const scrolls = getComputedStyle(element).overflowX === 'auto';
  if (scrolls && element.scrollWidth > element.clientWidth) return element;
  return sidewaysListAround(element.parentElement);
}

function followDrag({ pointerType, button, target, clientX: startX }: PointerEvent): void {
  if (pointerType !== 'mouse' || button !== 0 || !(target instanceof HTMLElement)) return;
  const list = sidewaysListAround(target);
  if (!list) return;
  const startLeft = list.scrollLeft;
  const dragging = new AbortController();
  const options = { capture: true, signal: dragging.signal };
  let hasMoved = false;

  const move = ({ clientX }: PointerEvent): void => {
    hasMoved ||= Math.abs(clientX - startX) > CLICK_SLOP;
    if (!hasMoved) return;
    list.style.scrollSnapType = 'none';
    list.scrollLeft = startLeft + startX - clientX;
  };
  const release = (): void => {
    list.style.scrollSnapType = '';
    // The click that ends the drag is still to come.
    setTimeout(() => dragging.abort());
  };
  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', release, options);
  window.addEventListener('pointercancel', release, options);
  window.addEventListener('dragstart', (event) => event.preventDefault(), options);
  window.addEventListener('click', (event) => hasMoved && event.stopPropagation(), options);
}

/** Lets a mouse drag any sideways list, since those have no scroll bar. */
export function useMouseScrolling(): void {
  useEffect(() => {
    window.addEventListener('pointerdown', followDrag, true);
    return () => window.removeEventListener('pointerdown', followDrag, true);
  }, []);
}
