import type { Localized } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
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
  submit(values: Values): Promise<unknown>;
  submitLabel?: Localized;
  /** Called after a save, and by Cancel. */
  onClose?(): void;
  children: ReactNode;
}

export function Form<Values extends FieldValues>(props: FormProps<Values>): ReactNode {
  const { schema, initial, submit, submitLabel = common.save, onClose, children } = props;
  const resolver: Resolver<Values> = yupResolver(schema);
  const form = useForm({ resolver, defaultValues: initial });
  const saving = useMutation({ mutationFn: submit, onSuccess: onClose });

  return (
    <FormProvider {...form}>
      <form
        className="stack"
        noValidate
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
