import { commonMessages, currentLanguage } from '@/context';
import { isOnline } from '@/services/online';

const NO_ANSWER = 0;

/** A call that failed. `status` is 0 when no answer came, so the server may still have acted. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** The whole body of a refusal, for those that carry more than a message. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }

  static unanswered(): ApiError {
    const text = commonMessages[currentLanguage()];
    return isOnline()
      ? new ApiError(NO_ANSWER, 'unreachable', text.unreachable)
      : new ApiError(NO_ANSWER, 'offline', text.offline);
  }

  /** A proxy may answer with a page of its own, so the body is not taken on trust. */
  static fromAnswer(status: number, data: unknown): ApiError {
    const body: Record<string, unknown> = typeof data === 'object' ? { ...data } : {};
    const { code, message } = body;
    return typeof code === 'string' && typeof message === 'string'
      ? new ApiError(status, code, message, body)
      : new ApiError(status, 'unexpected', commonMessages[currentLanguage()].unexpected);
  }
}

/** The server understood and said no, so asking again will not help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** The server had no time for the call and did nothing of it, so any call may be sent again. */
export function isOverloaded(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === 'overloaded';
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : commonMessages[currentLanguage()].unexpected;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
