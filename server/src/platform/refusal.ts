import { type Localized, SECOND_MS } from '@bogosa/contract';

import { isDiskFull, violates } from './db/errors';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 503;

/** An expected "no", with a message fit to show. Thrown in a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly text: Localized,
    /** Further fields of the answer. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(text.en);
  }
}

/** Absent and not-yours-to-see answer alike, so that the answer gives nothing away. */
export function notFound(
  text: Localized = { en: "We couldn't find that", ko: '찾을 수 없어요' },
): Refusal {
  return new Refusal(404, 'not_found', text);
}

export function notSignedIn(): Refusal {
  return new Refusal(401, 'not_signed_in', { en: 'Please sign in', ko: '로그인해 주세요' });
}

export function memberNotFound(): Refusal {
  return notFound({ en: "We couldn't find that member", ko: '회원을 찾을 수 없어요' });
}

export function busy(retryAfterMs = SECOND_MS): Refusal {
  const text = { en: 'The shop is busy. Try again in a moment', ko: '잠시 후 다시 시도해 주세요' };
  return new Refusal(503, 'unavailable', text, { retryAfterMs });
}

export function diskFull(): Refusal {
  return new Refusal(503, 'disk_full', {
    en: "The server's disk is full, so this can't be saved right now. Try again later",
    ko: '서버의 디스크가 가득 차서 지금은 저장할 수 없어요. 나중에 다시 시도해 주세요',
  });
}

/** The refusal that an error stands for, counting the database's own of a deleted member's rows. */
export function refusalOf(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) return diskFull();
  if (violates(error, 'member_is_not_deleted')) return notSignedIn();
  if (violates(error, 'other_member_is_not_deleted')) return memberNotFound();
  return undefined;
}

export function tooFast(retryAfterMs: number): Refusal {
  const seconds = Math.ceil(retryAfterMs / 1000);
  const minutes = Math.ceil(seconds / 60);
  const wait =
    seconds <= 90
      ? { en: `${seconds} s`, ko: `${seconds}초` }
      : { en: `${minutes} min`, ko: `${minutes}분` };
  return new Refusal(
    429,
    'too_fast',
    { en: `Too many tries. Try again in ${wait.en}`, ko: `${wait.ko} 뒤에 다시 시도해 주세요` },
    { retryAfterMs },
  );
}
