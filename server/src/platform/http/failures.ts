import { type Language, LANGUAGES } from '@bogosa/contract';
import type { ErrorRequestHandler, Request } from 'express';

import { isDatabaseAway, isDiskFull } from '../db/errors';
import { describeError, type Log } from '../log';
import { busy, notFound, Refusal, refusalOf } from '../refusal';
import { UNREADABLE } from '../validate';

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}

/** Express and its body parser mark the client's own mistakes with a 4xx `status`. */
function clientMistake(error: unknown): Refusal | undefined {
  const { status = 500 } = error as { status?: number };
  if (status === 404) return notFound();
  if (status === 413) {
    return new Refusal(413, 'too_large', { en: 'That is too large', ko: '용량이 너무 커요' });
  }
  return status < 500 ? new Refusal(400, 'unreadable', UNREADABLE) : undefined;
}

const BROKEN = {
  status: 500,
  code: 'server_error',
  text: { en: 'Something went wrong on our side', ko: '서버에 문제가 생겼어요' },
  details: {} as Refusal['details'],
};

export function answerFailures(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = refusalOf(error) ?? clientMistake(error);
    if (!refusal || isDiskFull(error)) {
      const requestId = response.get('X-Request-Id');
      log.error('Request failed', { requestId, error: describeError(error) });
    }
    if (response.headersSent) return void response.destroy();

    const { status, code, text, details } = refusal ?? (isDatabaseAway(error) ? busy() : BROKEN);
    response.locals.refusalCode = code;
    if (typeof details.retryAfterMs === 'number') {
      response.set('Retry-After', String(Math.ceil(details.retryAfterMs / 1000)));
    }
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ code, message: text[languageOf(request)], ...details });
  };
}
