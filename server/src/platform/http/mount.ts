import { finished } from 'node:stream';

import { type Endpoint, isId, limits, SECOND_MS } from '@bogosa/contract';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import type { Admission, Worth } from '../admission';
import type { Context } from '../context';
import { type Gate, VISITOR } from '../gate';
import { Refusal, tooFast } from '../refusal';
import { validated } from '../validate';
import { answerFailures } from './failures';
import type { Route } from './route';
import { isValued, valuationOf } from './worth';

const IDEMPOTENCY_KEY = /^[\x20-\x7e]{1,200}$/;

function readIdempotencyKey(endpoint: Endpoint, request: Request): string | undefined {
  const key = endpoint.idempotencyKey && request.get('Idempotency-Key');
  if (key ? IDEMPOTENCY_KEY.test(key) : endpoint.idempotencyKey !== 'required') {
    return key || undefined;
  }
  throw new Refusal(400, 'invalid_idempotency_key', {
    en: 'Send an Idempotency-Key header of 1 to 200 ASCII characters',
    ko: 'Idempotency-Key 헤더를 ASCII 1~200자로 보내 주세요',
  });
}

function readParams(request: Request): Record<string, string> {
  return Object.fromEntries(
    Object.entries(request.params).map(([name, id]) => [name, String(id).toLowerCase()]),
  );
}

/** An empty value, as in `?cursor=`, is the same as none. */
function readQuery(request: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

function answer({ endpoint, handle }: Route): RequestHandler {
  return async (request, response, next) => {
    if (!Object.values(request.params).every(isId)) return next();
    const call = {
      params: readParams(request),
      query: endpoint.query && validated(endpoint.query, readQuery(request)),
      body: endpoint.body && validated(endpoint.body, request.body ?? {}),
      idempotencyKey: readIdempotencyKey(endpoint, request),
      request,
      response,
      [endpoint.access === 'operator' ? 'operatorId' : 'memberId']: response.locals.callerId,
    };
    const result = await handle(call as never);
    if (endpoint.produces) return;
    if (!endpoint.response) return void response.status(204).end();
    response
      .status(endpoint.status ?? 200)
      .set('Cache-Control', 'no-store')
      .json(result);
  };
}

function waitTurn(admission: Admission, worthOf: (request: Request) => Worth): RequestHandler {
  return async (request, response, next) => {
    const worth = worthOf(request);
    // Money may have moved, so word of a payment is acted on even if nobody waits for the answer.
    const done = await admission.enter(
      worth,
      () => worth !== 'payment' && request.socket.destroyed,
    );
    finished(response, done);
    next();
  };
}

const isVisitor = (response: Response): boolean => response.locals.callerId === VISITOR;

/** Serves each route behind admission, its endpoint's access rule, the rate limit, then its schemas. */
export function mountRoutes(
  app: Express,
  routes: Route[],
  gate: Gate,
  { admission, log }: Context,
): void {
  const answerFailure = answerFailures(log);
  const readJson = express.json({ limit: limits.request.bodyBytes });
  // This guards one process against a flood, so each process counts for itself.
  const limitRate = rateLimit({
    windowMs: SECOND_MS,
    limit: (_request, response) =>
      isVisitor(response)
        ? limits.request.perVisitingAddressPerSecond
        : limits.request.perMemberPerSecond,
    keyGenerator: (request, response) =>
      isVisitor(response) ? ipKeyGenerator(request.ip ?? '') : (response.locals.callerId as string),
    handler: (_request, _response, next) => next(tooFast(SECOND_MS)),
    legacyHeaders: false,
    validate: false,
  });

  // Express tries routes in order, so the busiest go first.
  const rank = ({ endpoint }: Route): number => (isValued(endpoint) ? 0 : 1);
  for (const route of routes.toSorted((one, other) => rank(one) - rank(other))) {
    const { method, path, access, body } = route.endpoint;
    const steps: RequestHandler[] = [];
    const worth = valuationOf(route.endpoint);
    if (typeof worth === 'function') steps.push(readJson, waitTurn(admission, worth));
    else if (worth) steps.push(waitTurn(admission, () => worth));
    if (access !== 'public') {
      steps.push(async (request, response, next) => {
        const token = request.headers.authorization?.replace(/^Bearer +/i, '');
        response.locals.callerId =
          access === 'visitor' && token === undefined
            ? VISITOR
            : (await gate(token, access === 'visitor' ? 'member' : access)).subject;
        next();
      }, limitRate);
    }
    if (body) steps.push(readJson);
    // With a handler of its own, a refusal need not pass every later route.
    app[method](path, ...steps, answer(route), answerFailure);
  }
}
