import { isAxiosError, isCancel } from 'axios';

import type { components } from '@/types/api.generated';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server's stable codes, and those of failures that carry no server response. */
export type ApiErrorCode =
  ErrorResponse['code'] | 'network_error' | 'timeout' | 'cancelled' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The parsed response body, for errors that carry more than a code. */
  readonly body: unknown;

  constructor(code: ApiErrorCode, status: number | null = null, body: unknown = null) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
  }

  get fields(): ErrorResponse['fields'] {
    return isErrorResponse(this.body) ? this.body.fields : undefined;
  }

  /** Whether the same request may succeed later, because the API never judged its content. */
  get isTransient(): boolean {
    return (
      this.status === null || this.status === 429 || this.status >= 500 || this.code === 'unexpected_response'
    );
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && typeof body.code === 'string';
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error)) return new ApiError('network_error');
  if (error.response?.status) {
    const { status, data } = error.response;
    return new ApiError(isErrorResponse(data) ? data.code : 'unexpected_response', status, data);
  }
  const hasTimedOut = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ApiError(hasTimedOut ? 'timeout' : 'network_error');
}

/** Reads the code of an `ApiError` or of its serialised form in RTK Query. */
export function getErrorCode(error: unknown): ApiErrorCode | null {
  return isErrorResponse(error) ? error.code : null;
}
