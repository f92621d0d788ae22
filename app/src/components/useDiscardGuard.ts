import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { commonMessages, currentLanguage } from '@/context';
import { confirm } from './confirm';
import { useUnloadWarning } from './useUnloadWarning';

function confirmDiscard(): Promise<boolean> {
  const text = commonMessages[currentLanguage()];
  return confirm({
    title: text.discardTitle,
    message: text.discardMessage,
    confirmLabel: text.discard,
    cancelLabel: text.keepEditing,
    destructive: true,
  });
}

/** Closes a sheet, asking first if that would lose what was typed into it. */
export async function closeUnlessUnsaved(unsaved: boolean, close: () => void): Promise<void> {
  if (!unsaved || (await confirmDiscard())) close();
}

/** Asks before unsaved input is left behind. Call the result once saved, then leave freely. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
