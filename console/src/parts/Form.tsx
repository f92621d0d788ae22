import { type Localized, type Submission, trackChanges } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import {
  FormProvider,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, ISchema } from 'yup';

import { common } from '../text/common';
import { Button } from './Button';
import { Problem } from './Problem';

interface FormProps<Values> {
  /** The contract's own schema, so that the form and the server refuse the same things. */
  schema: ISchema<Values> & AnyObjectSchema;
  initial: NoInfer<DefaultValues<Values>>;
  /** A create sends the values under the key; an edit sends only the changes. */
  submit(values: Values, submission: Omit<Submission<Values>, 'values'>): Promise<unknown>;
  submitLabel?: Localized;
  /** Called after a save, and by Cancel. */
  onClose?(): void;
  children: ReactNode;
}

// `randomUUID` exists only on secure origins, and a console may be reached over plain HTTP.
function randomKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

export function Form<Values extends FieldValues>(props: FormProps<Values>): ReactNode {
  const { schema, initial, submit, submitLabel = common.save, onClose, children } = props;
  const resolver: Resolver<Values> = yupResolver(schema);
  const form = useForm({ resolver, defaultValues: initial });
  const [idempotencyKey] = useState(randomKey);
  const [changesIn] = useState(() => trackChanges(initial as Partial<Values>));
  const saving = useMutation({
    mutationFn: (values: Values) => submit(values, { changes: changesIn(values), idempotencyKey }),
    onSuccess: onClose,
  });

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
        data-unsaved={form.formState.isDirty}
        onSubmit={form.handleSubmit((values) => saving.mutate(values))}
      >
        {children}
        <Problem error={saving.error} />
        <div className="buttons">
          {onClose && <Button label={common.cancel} onClick={onClose} />}
          <Button label={submitLabel} look="primary" type="submit" disabled={saving.isPending} />
        </div>
      </form>
    </FormProvider>
  );
}
