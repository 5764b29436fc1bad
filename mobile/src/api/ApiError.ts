import type { ErrorBody, ErrorCode } from './types';

/** `network_error` stands for no response, a timeout, and a response that is not the API's. */
export type ApiErrorCode = ErrorCode | 'network_error';

const TOKEN_ERROR_CODES: string[] = [
  'invalid_token',
  'session_ended',
  'account_erased',
] satisfies ErrorCode[];

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly errorCode: ApiErrorCode,
    /** The HTTP status, or null if the API did not answer. */
    readonly status: number | null = null,
    readonly details: ErrorBody['details'] = {},
    message: string = errorCode,
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [408, 429].includes(this.status);
  }

  /** Whether the same request can succeed after the next sign-in or password change. */
  get isSessionError(): boolean {
    return this.status === 401 || this.errorCode === 'password_change_required';
  }
}

/** Whether `code` says that the server refused a token. */
export function isTokenErrorCode(code: string): boolean {
  return TOKEN_ERROR_CODES.includes(code);
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError('internal_error', null, {}, String(error));
}
