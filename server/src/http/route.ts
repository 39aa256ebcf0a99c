import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { type AccessClaims, authenticateRequest } from '../features/auth/access-tokens.ts';
import { formatIssues } from '../lib/field-schemas.ts';
import { ApiError, type ErrorCode } from './api-error.ts';

type RequestSchema = z.ZodType<object> & { shape: { body?: z.ZodType; query?: z.ZodObject } };

/** One definition gives a route its validation, its handler's types and its OpenAPI entry. */
export interface Operation<Input extends RequestSchema = RequestSchema, Output = unknown> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  request: Input;
  /** The body to document, when the handler validates parts that `request` leaves unknown. */
  documentedBody?: z.ZodType;
  /** Omitted for a 204 response. */
  response?: z.ZodType<Output>;
  errorCodes?: ErrorCode[];
}

export interface Route {
  operation: Operation;
  isPublic: boolean;
  handleRequest: (dependencies: Dependencies, req: Request, res: Response) => Promise<void>;
}

type Handler<Context, Output> = (
  context: Dependencies & Context,
  res: Response<NoInfer<Output>>,
) => Promise<void>;

function parseRequest<Input extends RequestSchema>(schema: Input, req: Request): z.output<Input> {
  const result = schema.safeParse({ body: req.body, query: req.query });
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error).join('; '));
  return result.data;
}

/** Defines a route that requires an access token. */
export function defineRoute<Input extends RequestSchema, Output = never>(
  operation: Operation<Input, Output>,
  handler: Handler<z.output<Input> & { auth: AccessClaims }, Output>,
): Route {
  return {
    operation,
    isPublic: false,
    async handleRequest(dependencies, req, res) {
      const auth = await authenticateRequest(dependencies, req);
      await handler({ ...dependencies, ...parseRequest(operation.request, req), auth }, res);
    },
  };
}

export function definePublicRoute<Input extends RequestSchema, Output = never>(
  operation: Operation<Input, Output>,
  handler: Handler<z.output<Input>, Output>,
): Route {
  return {
    operation,
    isPublic: true,
    async handleRequest(dependencies, req, res) {
      await handler({ ...dependencies, ...parseRequest(operation.request, req) }, res);
    },
  };
}
