import type { Localized } from '@bogosa/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';

import { useTranslator } from '../text/language';
import { Button, type ButtonProps } from './Button';
import { mayLeave } from './unsaved';

interface DialogProps {
  title: Localized | string;
  onClose(): void;
  children: ReactNode;
}

function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslator();
  const titleId = useId();
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="stack"
      aria-labelledby={titleId}
      onCancel={(escape) => mayLeave() || escape.preventDefault()}
      onClose={onClose}
    >
      <h2 id={titleId}>{t(title)}</h2>
      {children}
    </dialog>
  );
}

interface DialogButtonProps extends Pick<ButtonProps, 'label' | 'look' | 'disabled'> {
  title?: Localized | string;
  children(close: () => void): ReactNode;
}

/** A button that opens a dialog, whose content starts afresh each time. */
export function DialogButton({ title, children, ...button }: DialogButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const queries = useQueryClient();
  const close = (): void => {
    setOpen(false);
    // After a refusal, the list behind may be out of date.
    void queries.invalidateQueries();
  };
  return (
    <>
      <Button {...button} aria-haspopup="dialog" onClick={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title ?? button.label} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </>
  );
}
