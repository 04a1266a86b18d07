import { AxiosError, isAxiosError } from 'axios';

import { errors as errorMessages } from '@/i18n/en/errors';
import type { TranslationKey } from '@/i18n/translate';

import type { ErrorCode, ErrorResponse } from './schema.generated';

type ClientErrorCode = 'OFFLINE' | 'TIMEOUT' | 'SERVER_UNREACHABLE' | 'UNKNOWN';

type ApiErrorCode = ErrorCode | ClientErrorCode;

/** Every failed request rejects with this error. `status` is `null` when no response arrived. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | null;

  constructor(code: ApiErrorCode, message: string, status: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** False for a proxy's error page, and for a code that is newer than this build. */
function isKnownErrorResponse(body: unknown): body is ErrorResponse {
  return (
    typeof body === 'object' && body !== null && 'code' in body && `${body.code}` in errorMessages
  );
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('UNKNOWN', String(error));

  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'TIMEOUT' : 'SERVER_UNREACHABLE', error.message);
  }

  const { data, status } = error.response;
  return isKnownErrorResponse(data)
    ? new ApiError(data.code, data.message, status)
    : new ApiError('UNKNOWN', error.message, status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Fails to compile when the server has an error code that `i18n/en/errors.ts` lacks. */
export function getErrorTranslationKey(error: unknown): TranslationKey {
  return `errors.${convertToApiError(error).code}`;
}
