import { trackChanges, type Submission } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

interface FormSaveOptions<Values, Answer> {
  /** What the form opened with, in the shape in which it is sent. */
  opened?: Partial<Values>;
  send: (submission: Submission<Values>) => Promise<Answer>;
  /** Called once, and should leave the form. */
  onSaved: (answer: Answer) => void;
  /** Without it, a failure is a toast. */
  onError?: (error: Error) => void;
}

interface FormSave<Values> {
  save: (values: Values) => void;
  isSaving: boolean;
}

/** Saves a form once, through double taps and lost replies. */
export function useFormSave<Values extends object, Answer>({
  opened = {},
  send,
  onSaved,
  onError,
}: FormSaveOptions<Values, Answer>): FormSave<Values> {
  const [idempotencyKey] = useState(randomUUID);
  const [changesIn] = useState(() => trackChanges(opened));
  // A second tap can come before the render that disables the button.
  const isSent = useRef(false);
  const saving = useMutation({
    meta: { inlineError: onError !== undefined },
    mutationFn: (values: Values) => send({ values, changes: changesIn(values), idempotencyKey }),
    onSuccess: (answer) => onSaved(answer),
    onError: (error) => {
      isSent.current = false;
      onError?.(error);
    },
  });

  return {
    save: (values) => {
      if (isSent.current) return;
      isSent.current = true;
      saving.mutate(values);
    },
    isSaving: saving.isPending || saving.isSuccess,
  };
}
