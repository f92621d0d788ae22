import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '@/navigation';

// Each waits for its target, then for the updates that follow it, such as a form's validation.

export async function press(name: string | RegExp, role = 'button') {
  await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
}

export async function typeInto(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Drags a pan gesture down (or up, if negative) and lets go. */
export const swipe = (gestureId: string, translationY: number) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0, velocityY: 0 },
      { translationY, velocityY: 0 },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );

/** Waits for the app to navigate, and gives the route's params. */
export async function arriveAt(name: string) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
  return navigationRef.getCurrentRoute()?.params;
}
