import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Profile } from '@/api/types';
import type { Database } from '@/db/connection';

import { applyServerProfile } from '../db/server-profile';
import { deleteQueueEntries, markEntryRejected, readQueuedProfile } from '../db/sync-queue';

async function fetchProfile(api: ApiClient): Promise<Profile> {
  return getResponseData(await api.GET('/profile'));
}

/** Pushes the profile if it is queued, and returns the server's copy. */
async function exchangeProfile(db: Database, api: ApiClient): Promise<Profile> {
  const queued = await readQueuedProfile(db);
  if (!queued) return fetchProfile(api);

  const result = await api.PUT('/profile', { body: queued.profile });
  if (result.error?.code === 'invalid_request') {
    await markEntryRejected(db, queued.entryId, result.error.message);
    return fetchProfile(api);
  }
  const mergedProfile = getResponseData(result);
  await deleteQueueEntries(db, [queued.entryId]);
  return mergedProfile;
}

export async function syncProfile(db: Database, api: ApiClient): Promise<void> {
  let isApplied = false;
  while (!isApplied) isApplied = await applyServerProfile(db, await exchangeProfile(db, api));
}
