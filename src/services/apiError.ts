import type { components } from './generated/api';

type Problem = components['schemas']['Problem'];

/** The status of a request that got no response. */
const NO_RESPONSE = 0;

/** A failed request. `code` is the key of its message under `errors` in the locale files. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly params: Record<string, string> = {}
  ) {
    super(`request failed with status ${status} and code "${code}"`);
  }

  static createUnreachable() {
    return new ApiError(NO_RESPONSE, 'unreachable');
  }

  /** A response without a problem body comes from a proxy or a captive portal. */
  static createFromResponse(status: number, body: unknown) {
    const problem = body as Partial<Problem> | undefined;
    const proxyCode = status === 413 ? 'request_too_large' : 'internal_error';
    return new ApiError(status, problem?.code ?? proxyCode, problem?.params);
  }
}

export function hasErrorCode(error: unknown, code: string) {
  return error instanceof ApiError && error.code === code;
}

export function isUnreachable(error: unknown) {
  return error instanceof ApiError && error.status === NO_RESPONSE;
}

/** The record is missing or hidden from the user. */
export function isUnavailable(error: unknown) {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** The same request may succeed later. A 401 may, once the same user has signed in again. */
export function isRetryable(error: unknown) {
  if (!(error instanceof ApiError)) return false;
  return [NO_RESPONSE, 401, 408, 429].includes(error.status) || error.status >= 500;
}
