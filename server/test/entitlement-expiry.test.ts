import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createTestServer } from './support/test-server.ts';

const { db, createPaidUser } = await createTestServer();

it('refuses an infinite expiry and names the rule', async () => {
  await createPaidUser();

  await expect(
    db.execute(sql`update entitlements set expires_at = 'infinity'`),
  ).rejects.toMatchObject({
    cause: { constraint: 'expires_at_is_a_date_or_null_for_never' },
  });
});
