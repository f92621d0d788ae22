import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { errorMessage, isRefusal } from '@/services/api';
import { toast } from './toast';

/** Shows a failed save beside the field that the server names, or else as a toast. */
export function showRefusal<Values extends FieldValues>(
  error: Error,
  setError: UseFormSetError<Values>,
  fields: FieldPath<Values>[],
): void {
  const field = isRefusal(error) && fields.find((name) => name === error.body.field);
  if (field) setError(field, { message: error.message }, { shouldFocus: true });
  else toast.error(errorMessage(error));
}
