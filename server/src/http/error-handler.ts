import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { ApiError, STATUS_BY_ERROR_CODE } from './api-error.ts';

/** The shape of the errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('internal_error', 'Internal server error.');
  if (clientError.status === STATUS_BY_ERROR_CODE.payload_too_large) {
    return new ApiError(
      'payload_too_large',
      `The request body exceeds ${clientError.limit} bytes.`,
    );
  }
  return new ApiError('invalid_request', 'The request body is not valid UTF-8 JSON.');
}

export const handleError: ErrorRequestHandler = (error, _req, res, _next) => {
  const { code, message, headers } = convertToApiError(error);
  if (code === 'internal_error') res.err = error;
  res.status(STATUS_BY_ERROR_CODE[code]).set(headers).json({ code, message });
};
