import type { ErrorBody } from './types';

/** `unreachable` covers a network failure, a timeout and a response that is not the API's. */
export type ApiErrorCode = ErrorBody['code'] | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

interface ApiResult<Data> {
  data?: Data;
  error?: ErrorBody;
  response: Response;
}

/** Throws an `ApiError` unless the request succeeded. */
export function assertSuccess({ error, response }: ApiResult<unknown>): void {
  if (response.ok) return;
  throw new ApiError(error?.code ?? 'unreachable', error?.message ?? `HTTP ${response.status}`);
}

/** Returns the body of a successful response, and throws an `ApiError` otherwise. */
export function getResponseData<Data>(result: ApiResult<Data>): Data {
  assertSuccess(result);
  if (result.data === undefined) throw new ApiError('unreachable', 'The response has no body.');
  return result.data;
}
