import * as yup from 'yup';

import { id, shown } from './fields';

/** `public` ignores a token. `visitor` needs none, but checks one that is sent. */
export type Access = 'public' | 'visitor' | 'member' | 'creator' | 'seller' | 'payee' | 'operator';

/** One HTTP call. The server's router, the app's client and the OpenAPI document all read it. */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Every `:name` in it stands for an id. */
  path: string;
  access: Access;
  query?: yup.AnyObjectSchema;
  body?: yup.AnyObjectSchema;
  /** Without one the answer is 204, unless the call `produces` a file. */
  response?: yup.Schema;
  status?: 201 | 202 | 303;
  idempotencyKey?: 'required' | 'optional';
  /** The media type of a body that is not JSON. */
  consumes?: string;
  /** The media type of an answer that is not JSON. */
  produces?: string;
}

export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Inferred<E, Part extends string, Otherwise> =
  E extends Record<Part, infer S extends yup.ISchema<unknown>> ? yup.InferType<S> : Otherwise;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = Inferred<E, 'query', undefined>;
export type BodyOf<E extends Endpoint> = Inferred<E, 'body', undefined>;
export type ResponseOf<E extends Endpoint> = Inferred<E, 'response', void>;

/** A body with no required field can be left out. */
type BodyInput<Body> = [Body] extends [undefined]
  ? { body?: undefined }
  : Record<never, never> extends Body
    ? { body?: Body }
    : { body: Body };

/** What a caller passes to make the call. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { consumes: typeof XLSX }
    ? { body: ArrayBuffer | Uint8Array }
    : BodyInput<BodyOf<E>>) & {
    query?: QueryOf<E>;
    idempotencyKey?: string;
  };

/** The input as rest arguments, so that a call that needs none can leave it out. */
export type ArgumentsOf<E extends Endpoint> =
  Record<never, never> extends InputOf<E> ? [input?: InputOf<E>] : [input: InputOf<E>];

export function pathOf(call: Endpoint, params: Record<string, string> = {}): string {
  return call.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item>(item: yup.ISchema<Item>): yup.Schema<Page<Item>> {
  return yup.object({ items: shown.list(item), nextCursor: shown.text.nullable() });
}

/** Ids are ordered by time, so the last id of a page is the cursor of the next. */
export const pageQuery = yup.object({ cursor: id() });

export const refusalSchema = yup.object({ code: shown.text, message: shown.text });
export type RefusalBody = yup.InferType<typeof refusalSchema>;
