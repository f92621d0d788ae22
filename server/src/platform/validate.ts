import { type FieldMessage, isLocalized } from '@bogosa/contract';
import * as yup from 'yup';

import { Refusal } from './refusal';

export const UNREADABLE: FieldMessage = {
  en: "The request couldn't be read",
  ko: '요청을 읽을 수 없어요',
};

/** Checks outside input against a schema of the contract, and drops keys that it does not name. */
export function validated<T>(schema: yup.Schema<T>, input: unknown): T {
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true }) as T;
  } catch (error) {
    // yup throws other errors too, for example on a key named `constructor`.
    const failure = yup.ValidationError.isError(error) ? error : undefined;
    const first: unknown = failure?.errors[0];
    const { en, ko, field }: FieldMessage = isLocalized(first) ? first : UNREADABLE;
    const subject = field ? `${field}: ` : '';
    throw new Refusal(
      400,
      'invalid_input',
      { en: subject + en, ko: subject + ko },
      { field: failure?.path },
    );
  }
}
