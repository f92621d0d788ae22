import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { IconButton, toast } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';

export function CopyButton({ label, value }: { label: string; value: string }): ReactElement {
  const text = useMessages(messages);
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) toast.success(text.copied);
    else toast.error(text.copyFailed);
  };
  return <IconButton icon="copy-outline" size={20} tone="info" label={label} onPress={copy} />;
}
