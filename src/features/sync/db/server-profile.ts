import type { Profile } from '@/api/types';
import type { Database } from '@/db/connection';
import { recordCursors } from '@/db/schema/device-state';
import { profiles } from '@/db/schema/records';
import { mergeServerRecords } from '@/db/synced-records';

import { queueAllRecords, readQueuedProfile } from './sync-queue';

/** Restarts the push and the pull once for each restore: the server has lost confirmed records. */
async function recoverFromRestore(tx: Database, restoredAt: string): Promise<void> {
  const [localProfile] = await tx.select().from(profiles);
  if (localProfile?.restoredAt === restoredAt) return;

  await queueAllRecords(tx);
  await tx.delete(recordCursors);
  await tx.update(profiles).set({ restoredAt });
}

/** Stores `serverProfile`, or returns false if the local one has edits to push first. */
export function applyServerProfile(db: Database, serverProfile: Profile): Promise<boolean> {
  return db.transaction(async (tx) => {
    if (serverProfile.restoredAt) await recoverFromRestore(tx, serverProfile.restoredAt);

    const queued = await readQueuedProfile(tx);
    if (queued && queued.rejection === null) return false;

    await mergeServerRecords(tx, 'profile', [serverProfile]);
    return true;
  });
}
