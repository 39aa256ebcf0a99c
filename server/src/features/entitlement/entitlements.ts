import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { entitlements } from '../../db/schema/accounts.ts';
import type { Purchase } from './receipt-verifier.ts';

export function isEntitlementActive({
  active,
  expiresAt,
}: Pick<typeof entitlements.$inferSelect, 'active' | 'expiresAt'>): boolean {
  const isExpired = expiresAt !== null && Date.parse(expiresAt) <= Date.now();
  return active && !isExpired;
}

export async function readEntitlement(db: Database, userId: string) {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return { active: false, plan: null, expiresAt: null };

  return { active: isEntitlementActive(row), plan: row.plan, expiresAt: row.expiresAt };
}

/** Keeps an active entitlement that outlasts `purchase`. A null `expiresAt` never expires. */
export async function grantEntitlement(
  db: Database,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  const entitlement = { ...purchase, active: true };
  await db
    .insert(entitlements)
    .values({ userId, ...entitlement })
    .onConflictDoUpdate({
      target: entitlements.userId,
      set: entitlement,
      setWhere: sql`not entitlements.active
        or excluded.expires_at is null
        or excluded.expires_at >= entitlements.expires_at`,
    });
}
