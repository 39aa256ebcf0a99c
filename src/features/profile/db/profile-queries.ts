import type { Profile } from '@/api/types';
import type { Database } from '@/db/connection';
import { profiles } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getNextTimestamp } from '@/lib/dates';

export type ProfileChanges = Partial<Omit<Profile, 'userId' | 'email' | 'updatedAt'>>;

/** Returns null until the first sync has brought the profile. */
export async function readProfile(db: Database): Promise<Profile | null> {
  const [profile = null] = await db.select().from(profiles);
  return profile;
}

export async function updateProfile(tx: Database, changes: ProfileChanges): Promise<void> {
  const profile = await readProfile(tx);
  if (!profile) throw new Error('updateProfile was called before the profile was downloaded.');

  await saveRecord(tx, 'profile', {
    ...profile,
    ...changes,
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    updatedAt: getNextTimestamp(new Date(), profile.updatedAt),
  });
}
