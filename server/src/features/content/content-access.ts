import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { entitlements } from '../../db/schema/accounts.ts';
import { contentVersions } from '../../db/schema/content.ts';
import { memoizeByIdentity } from '../../lib/memoize.ts';
import { isEntitlementActive } from '../entitlement/entitlements.ts';

const getAccessQuery = memoizeByIdentity((db: Database) =>
  db
    .select({
      version: contentVersions.version,
      entitlement: { active: entitlements.active, expiresAt: entitlements.expiresAt },
    })
    .from(contentVersions)
    .leftJoin(entitlements, eq(entitlements.userId, sql.placeholder('userId')))
    .prepare('select_content_access'),
);

/** Returns the content version and the access level of `userId`, in one round trip. */
export async function readContentAccess(db: Database, userId: string) {
  const [row] = await getAccessQuery(db).execute({ userId });
  if (!row) throw new Error('content_versions has no row.');

  const { version, entitlement } = row;
  return { version, hasFullAccess: entitlement !== null && isEntitlementActive(entitlement) };
}
