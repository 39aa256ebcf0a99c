import { expect, it } from 'vitest';

import { createTestServer } from './support/test-server.ts';

const { publicClient } = await createTestServer();

it('sends JSON without the headers that only a page needs', async () => {
  const { headers } = await publicClient.get('/health');

  expect(Object.keys(headers).sort()).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
    'date',
    'strict-transport-security',
    'vary',
    'x-content-type-options',
  ]);
});

it('sends the magic-link page with the browser policies', async () => {
  const { headers } = await publicClient.get('/auth/magic');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'SAMEORIGIN',
  });
});
