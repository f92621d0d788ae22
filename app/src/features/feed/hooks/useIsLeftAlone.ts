import { SECOND_MS } from '@bogosa/contract';
import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useHasLasted } from '@/components';

/** Time to tap what one has just scrolled to. */
const GRACE_MS = 3 * SECOND_MS;

/** False while a finger or a mouse is on the scroller that takes these props, and a while after. */
export function useIsLeftAlone(): [isLeftAlone: boolean, props: ScrollViewProps] {
  // A phone cancels the touch when a drag begins, so each kind of contact is followed apart.
  const [contacts, setContacts] = useState<Record<string, boolean>>();
  const note = (kind: string, isOn: boolean) => () =>
    setContacts((before) => ({ ...before, [kind]: isOn }));
  const isReleased = contacts !== undefined && !Object.values(contacts).includes(true);
  return [
    useHasLasted(isReleased, GRACE_MS) || contacts === undefined,
    {
      onTouchStart: note('touch', true),
      onTouchEnd: note('touch', false),
      onTouchCancel: note('touch', false),
      onScrollBeginDrag: note('drag', true),
      onScrollEndDrag: note('drag', false),
      onPointerEnter: note('pointer', true),
      onPointerLeave: note('pointer', false),
    },
  ];
}
