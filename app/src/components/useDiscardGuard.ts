import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { commonMessages, useMessages } from '@/context';
import { confirm } from './confirm';

/** Asks before unsaved input is left behind. Call the result once saved, then leave freely. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const text = useMessages(commonMessages);
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: text.discardTitle,
        message: text.discardMessage,
        confirmLabel: text.discard,
        cancelLabel: text.keepEditing,
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
