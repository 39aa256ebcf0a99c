import type { Profile } from '@/api/types';
import type { Database } from '@/db/connection';
import { mergeServerRecords } from '@/db/synced-records';

import { readQueuedProfile } from './sync-queue';

/** Stores `serverProfile`, or returns false if the local one has edits to push first. */
export function applyServerProfile(db: Database, serverProfile: Profile): Promise<boolean> {
  return db.transaction(async (tx) => {
    const queued = await readQueuedProfile(tx);
    if (queued && queued.rejection === null) return false;

    await mergeServerRecords(tx, 'profile', [serverProfile]);
    return true;
  });
}
