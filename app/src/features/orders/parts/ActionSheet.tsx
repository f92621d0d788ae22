import type { ReactElement, ReactNode } from 'react';
import { Button, closeUnlessUnsaved, Notice, Sheet, useDiscardGuard } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { useOnline } from '@/services/online';

interface ActionSheetProps {
  title: string;
  /** Of the button. */
  label: string;
  tone?: 'danger';
  disabled?: boolean;
  /** Something has been typed that closing would lose. */
  isDirty?: boolean;
  isBusy: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks what one action needs. A refusal is left to a toast, since it may take the sheet away. */
export function ActionSheet(props: ActionSheetProps): ReactElement {
  const { title, label, tone, disabled, isDirty = false, isBusy, onSubmit, onClose } = props;
  const { offline } = useMessages(commonMessages);
  const isOnline = useOnline();
  useDiscardGuard(isDirty);
  return (
    <Sheet
      visible
      title={title}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={
        <>
          <Notice tone="warning" message={isOnline ? undefined : offline} />
          <Button
            label={label}
            tone={tone}
            disabled={disabled || !isOnline}
            loading={isBusy}
            onPress={onSubmit}
          />
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}
