import { expect, it } from 'vitest';

import { refreshTokens } from '../src/db/schema/accounts.ts';
import { createTestServer } from './support/test-server.ts';

const { db, publicClient, createFreeUser } = await createTestServer();

it('stores a reused refresh token and at most 50 successors', async () => {
  const { refreshToken } = await createFreeUser();

  for (let requestCount = 0; requestCount < 55; requestCount += 1)
    await publicClient.post('/auth/refresh').send({ refreshToken }).expect(200);

  expect(await db.$count(refreshTokens)).toBe(51);
});
