import type { Profile } from '@/api/types';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readProfile } from '../db/profile-queries';

export function useProfileQuery() {
  return useLocalQuery(['profile'], readProfile);
}

/** For signed-in screens, which the account layout renders only after the profile has loaded. */
export function useProfile(): Profile {
  const { data: profile } = useProfileQuery();
  if (!profile) throw new Error('useProfile was called before the profile loaded.');
  return profile;
}
