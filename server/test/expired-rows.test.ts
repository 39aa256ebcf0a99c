import { describe, expect, it } from 'vitest';

import { authSessions, magicLinks, refreshTokens } from '../src/db/schema/accounts.ts';
import { rateLimits } from '../src/db/schema/rate-limits.ts';
import { deleteExpiredRows } from '../src/features/maintenance/expired-rows.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const { db, publicClient, createFreeUser, requestLinkCode } = await createTestServer();

describe('cleanup', () => {
  it('deletes expired tokens, sessions, links and rate counters', async () => {
    await requestLinkCode((await createFreeUser()).email);
    await db.update(refreshTokens).set({ expiresAt: '2020-01-01T00:00:00Z' });
    await db.update(magicLinks).set({ expiresAt: '2020-01-01T00:00:00Z' });
    await db.update(rateLimits).set({ expire: 0 });

    await deleteExpiredRows(db);

    const tables = [refreshTokens, authSessions, magicLinks, rateLimits];
    expect(await Promise.all(tables.map((table) => db.$count(table)))).toEqual([0, 0, 0, 0]);
  });

  it('keeps a current session', async () => {
    const { client } = await createFreeUser();

    await deleteExpiredRows(db);

    expect((await client.get('/profile')).status).toBe(200);
  });

  it('keeps a current link', async () => {
    const code = await requestLinkCode(generateEmail());

    await deleteExpiredRows(db);

    expect((await publicClient.post('/auth/magic/verify').send({ code })).status).toBe(200);
  });
});
