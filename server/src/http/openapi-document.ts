import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { type ErrorCode, errorSchema, STATUS_BY_ERROR_CODE } from './api-error.ts';
import type { Route } from './route.ts';

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function listErrorCodes({ operation, isPublic }: Route): ErrorCode[] {
  const { body, query } = operation.request.shape;
  const errorCodes = [...(operation.errorCodes ?? [])];
  if (body ?? query) errorCodes.push('invalid_request');
  if (body) errorCodes.push('payload_too_large');
  if (!isPublic) errorCodes.push('invalid_token');
  return [...errorCodes, 'internal_error'];
}

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const { response } = route.operation;
  const responses: ZodOpenApiResponsesObject = response
    ? { 200: { description: 'Success', content: describeJson(response) } }
    : { 204: { description: 'Success' } };

  const errorCodes = listErrorCodes(route);
  for (const status of new Set(errorCodes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const description = errorCodes
      .filter((code) => STATUS_BY_ERROR_CODE[code] === status)
      .join(', ');
    responses[`${status}`] = { description, content: describeJson(errorSchema) };
  }
  return responses;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { operationId, summary, request, documentedBody } = route.operation;
  const body = documentedBody ?? request.shape.body;
  return {
    operationId,
    summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    requestParams: request.shape.query && { query: request.shape.query },
    requestBody: body && { required: true, content: describeJson(body) },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const { path, method } = route.operation;
    paths[path] = { ...paths[path], [method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Eupnea API', version: '1.1.0' },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    paths,
  });
}
