import type { Localized } from '@bogosa/contract';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { get, useFormContext } from 'react-hook-form';

import { common } from '../text/common';
import { useTranslator } from '../text/language';

export function FieldProblem({ name, id }: { name: string; id?: string }): ReactNode {
  const { t } = useTranslator();
  const { errors } = useFormContext().formState;
  // A list's own problem sits under `root`, beside those of its rows.
  const message: Localized | undefined =
    get(errors, `${name}.message`) ?? get(errors, `${name}.root.message`);
  if (!message) return null;
  return (
    <p id={id} className="problem" role="alert">
      {t(message)}
    </p>
  );
}

interface FieldProps extends ComponentProps<'input'> {
  name: string;
  label: Localized | string;
  /** Makes it a box of that many lines. */
  rows?: number;
}

export function Field({ name, label, rows, ...input }: FieldProps): ReactNode {
  const { t } = useTranslator();
  const id = useId();
  const { register, getFieldState, formState } = useFormContext();
  const control = {
    id,
    autoComplete: 'off',
    'aria-invalid': getFieldState(name, formState).invalid,
    'aria-describedby': `${id}-problem`,
    ...register(name, { valueAsNumber: input.type === 'number' }),
  };
  return (
    <div className="field">
      <label htmlFor={id}>{t(label)}</label>
      {rows ? <textarea rows={rows} {...control} /> : <input {...control} {...input} />}
      <FieldProblem name={name} id={`${id}-problem`} />
    </div>
  );
}

export function Checkbox({ name, label }: FieldProps): ReactNode {
  const { t } = useTranslator();
  const { register } = useFormContext();
  return (
    <label className="row">
      <input type="checkbox" {...register(name)} />
      {t(label)}
    </label>
  );
}

/** A name in both languages, as `name` and `nameKo` or the like. */
export function NameFields({ name }: { name: string }): ReactNode {
  return (
    <div className="columns">
      <Field name={name} label={common.name} />
      <Field name={`${name}Ko`} label={common.nameKo} />
    </div>
  );
}
