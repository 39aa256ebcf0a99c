import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  invalid_link: 401,
  receipt_refused: 402,
  magic_link_required: 403,
  not_found: 404,
  email_taken: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: 'Error' });

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}
