import type { Profile } from '@/api/types';
import { getNextTimestamp } from '@/lib/dates';

export const EDITABLE_FIELDS = [
  'track',
  'examDate',
  'dailyGoal',
  'reminderTime',
  'streakAlerts',
  'timezone',
  'onboardedAt',
] as const;

export type ProfileChanges = Partial<Pick<Profile, (typeof EDITABLE_FIELDS)[number]>>;

/** Advances the timestamps of only the fields in `changes`: the server merges field by field. */
export function applyProfileChanges(profile: Profile, changes: ProfileChanges, now: Date): Profile {
  const updatedAt = getNextTimestamp(now, profile.updatedAt);
  const fieldTimestamps = Object.fromEntries(
    EDITABLE_FIELDS.map((field) => [
      field,
      field in changes ? updatedAt : (profile.fieldTimestamps[field] ?? profile.updatedAt),
    ]),
  );
  return { ...profile, ...changes, updatedAt, fieldTimestamps };
}
