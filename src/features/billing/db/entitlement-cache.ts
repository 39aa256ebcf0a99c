import { createStore } from 'zustand';

import type { Entitlement } from '@/api/types';
import { upsertRows } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { entitlements } from '@/db/schema/device-state';
import type { Billing } from '@/services/billing';
import type { Account, EntitlementState } from '@/store/account-context';

type EntitlementCache = Pick<Account, 'db' | 'entitlementStore'>;

export async function loadEntitlementStore(db: Database) {
  const [entitlement = null] = await db.select().from(entitlements);
  return createStore<EntitlementState>(() => ({ entitlement }));
}

export async function cacheEntitlement(
  { db, entitlementStore }: EntitlementCache,
  checkedEntitlement: Entitlement,
): Promise<void> {
  const entitlement = { ...checkedEntitlement, lastCheckedAt: new Date().toISOString() };
  entitlementStore.setState({ entitlement });
  await upsertRows(db, entitlements, [entitlement]);
}

/** Leaves the cache unchanged if the request fails or a concurrent purchase updated it. */
export async function refreshEntitlement(
  cache: EntitlementCache,
  billing: Pick<Billing, 'getEntitlement'>,
): Promise<void> {
  const stateBeforeCheck = cache.entitlementStore.getState();
  const entitlement = await billing.getEntitlement();
  if (cache.entitlementStore.getState() === stateBeforeCheck)
    await cacheEntitlement(cache, entitlement);
}
