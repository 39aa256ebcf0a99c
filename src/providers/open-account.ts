import { createAuthenticatedClient } from '@/api/authenticated-client';
import { openUserDatabase } from '@/db/user-database';
import { loadEntitlementStore, refreshEntitlement } from '@/features/billing/db/entitlement-cache';
import { downloadContent } from '@/features/content/api/download-content';
import { syncRecords } from '@/features/sync/api/sync-records';
import { createBackgroundTask } from '@/lib/background-task';
import { createQueryClient } from '@/lib/query-client';
import type { Account } from '@/store/account-context';
import type { Runtime } from '@/store/runtime-context';

/** Opens the database of `userId`, and wires what follows a write, a pull and a download. */
export async function openAccount(
  { services, sessionStore }: Runtime,
  userId: string,
): Promise<Account> {
  const { db, closeDatabase } = await openUserDatabase(services.sqlite, userId);
  const api = createAuthenticatedClient(services, sessionStore, userId);
  const billing = services.createBilling(api);
  const entitlementStore = await loadEntitlementStore(db);
  const queryClient = createQueryClient();

  async function refreshQueries(): Promise<void> {
    // Invalidation alone would keep the result of a first read that began before the change.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }

  const recordSync = createBackgroundTask(() => syncRecords(db, api).finally(refreshQueries));

  const contentSync = createBackgroundTask(async (reportProgress) => {
    await refreshEntitlement({ db, entitlementStore }, billing);
    await downloadContent(db, api, reportProgress);
    await refreshQueries();
  });

  return {
    userId,
    db,
    api,
    billing,
    queryClient,
    entitlementStore,
    recordSync,
    contentSync,

    async syncAll() {
      await Promise.all([recordSync.runNow(), contentSync.runNow()]);
    },

    async runWrite(write) {
      const result = await db.transaction(write);
      recordSync.runSoon();
      await refreshQueries();
      return result;
    },

    async close() {
      recordSync.stop();
      contentSync.stop();
      await closeDatabase();
    },
  };
}
