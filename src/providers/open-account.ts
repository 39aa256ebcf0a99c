import { createAuthenticatedClient } from '@/api/authenticated-client';
import { openUserDatabase } from '@/db/user-database';
import { loadEntitlementStore, refreshEntitlement } from '@/features/billing/db/entitlement-cache';
import { downloadContent } from '@/features/content/api/download-content';
import { downloadChallenges } from '@/features/daily-challenge/api/download-challenges';
import { createProgressTracker } from '@/features/progress/db/progress-tracker';
import { syncRecords } from '@/features/sync/api/sync-records';
import { type BackgroundTask, createBackgroundTask } from '@/lib/background-task';
import { getLocalDate } from '@/lib/dates';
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
    // Building the reads' SQL takes several milliseconds, so a pending render goes first.
    await new Promise((resolve) => setTimeout(resolve));
    await queryClient.invalidateQueries();
  }

  const progressTracker = await createProgressTracker({ db, entitlementStore }, () => {
    recordSync.scheduleDebouncedRun();
    return refreshQueries();
  });

  const recordSync: BackgroundTask = createBackgroundTask(() =>
    syncRecords(db, api).then(progressTracker.updateAfterSync).finally(refreshQueries),
  );

  // A task of its own, so that its failure is retried without failing the content download.
  const challengeSync = createBackgroundTask(async () => {
    const downloadedCount = await downloadChallenges(db, api, getLocalDate(new Date()));
    if (downloadedCount > 0) await refreshQueries();
  });

  const contentSync = createBackgroundTask(async (reportProgress) => {
    await refreshEntitlement({ db, entitlementStore }, billing);
    await downloadContent(db, api, reportProgress);
    await refreshQueries();
    await Promise.all([challengeSync.runNow(), progressTracker.updateAfterSync()]);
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

    async runWrite(write, onCommit) {
      const result = await db.transaction(write);
      onCommit?.(result);
      progressTracker.updateAfterWrite();
      recordSync.scheduleDebouncedRun();
      await refreshQueries();
      return result;
    },

    async close() {
      recordSync.stop();
      contentSync.stop();
      challengeSync.stop();
      progressTracker.stop();
      await closeDatabase();
    },
  };
}
