import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@bogosa/contract';
import type { Request, Response } from 'express';

type Caller<E extends Endpoint> = E['access'] extends 'public'
  ? unknown
  : E['access'] extends 'operator'
    ? { operatorId: string }
    : { memberId: string };

/** A request that has passed its endpoint's access rule and schemas. */
export type Call<E extends Endpoint> = Caller<E> & {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  idempotencyKey: E['idempotencyKey'] extends 'required' ? string : string | undefined;
  /** For calls that stream a file in or out; one that `produces` a file answers by itself. */
  request: Request;
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E>>,
): Route {
  return { endpoint, handle };
}
