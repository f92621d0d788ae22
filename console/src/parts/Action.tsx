import type { Localized } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import type { MouseEventHandler, ReactNode } from 'react';

import { common } from '../text/common';
import { useTranslator } from '../text/language';
import { Button, type ButtonProps } from './Button';
import { DialogButton } from './Dialog';
import { Problem } from './Problem';

interface ActionProps extends Pick<ButtonProps, 'label' | 'look'> {
  run(): Promise<unknown>;
}

/** A double click's second half would land on whatever has taken the button's place. */
function once(act: () => void): MouseEventHandler {
  return ({ detail: clicks }) => clicks <= 1 && act();
}

/** A button that makes one call, and shows a refusal beside itself. */
export function Action({ run, ...button }: ActionProps): ReactNode {
  const action = useMutation({ mutationFn: run });
  return (
    <>
      <Button {...button} disabled={action.isPending} onClick={once(action.mutate)} />
      <Problem error={action.error} />
    </>
  );
}

interface ConfirmationProps extends ActionProps {
  onClose(): void;
}

/** The foot of a dialog that asks before one call. */
export function Confirmation({ run, onClose, ...button }: ConfirmationProps): ReactNode {
  const action = useMutation({ mutationFn: run, onSuccess: onClose });
  return (
    <>
      <Problem error={action.error} />
      <div className="buttons">
        <Button label={common.cancel} onClick={onClose} />
        <Button {...button} disabled={action.isPending} onClick={once(action.mutate)} />
      </div>
    </>
  );
}

/** An action that cannot be undone, so it asks first. */
export function FinalAction({
  warning,
  ...action
}: ActionProps & { warning: Localized }): ReactNode {
  const { t } = useTranslator();
  return (
    <DialogButton label={action.label} look="danger">
      {(close) => (
        <>
          <p>{t(warning)}</p>
          <Confirmation {...action} look="danger" onClose={close} />
        </>
      )}
    </DialogButton>
  );
}
