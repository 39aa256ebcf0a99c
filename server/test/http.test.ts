import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { createOpenApiDocument } from '../src/http/openapi-document.ts';
import { OPENAPI_FILE_PATH } from '../src/lib/paths.ts';
import { routes } from '../src/routes.ts';
import { createTestServer } from './support/test-server.ts';

const { publicClient } = await createTestServer();

it('reports health', async () => {
  expect(await publicClient.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers an unknown path with not_found', async () => {
  expect(await publicClient.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('answers malformed JSON with invalid_request', async () => {
  const response = await publicClient.post('/auth/login').type('json').send('{"email":');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('answers an oversized body with payload_too_large', async () => {
  const response = await publicClient.post('/auth/login').send({ email: 'x'.repeat(5_000_000) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it('has an OpenAPI file that matches the routes', () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE_PATH, 'utf8'))).toEqual(
    createOpenApiDocument(routes),
  );
});
