import type { Profile } from '@/api/types';
import type { Database } from '@/db/connection';
import { profiles } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';

import { applyProfileChanges, type ProfileChanges } from '../utils/profile-changes';

/** Returns null until the first sync has brought the profile. */
export async function readProfile(db: Database): Promise<Profile | null> {
  const [profile = null] = await db.select().from(profiles);
  return profile;
}

export async function updateProfile(tx: Database, changes: ProfileChanges): Promise<void> {
  const profile = await readProfile(tx);
  if (!profile) throw new Error('updateProfile was called before the profile was downloaded.');

  const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const editedProfile = applyProfileChanges(profile, { ...changes, timezone }, new Date());
  await saveRecord(tx, 'profile', editedProfile);
}
