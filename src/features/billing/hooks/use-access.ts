import { useStore } from 'zustand';

import type { QuestionScope } from '@/db/question-conditions';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { useClock } from '@/lib/use-clock';
import { useAccount } from '@/store/account-context';

import { getAccessLevel } from '../utils/access';

export function useAccess() {
  const { entitlement } = useStore(useAccount().entitlementStore);
  const accessLevel = useClock((now) => getAccessLevel(entitlement, now));
  return { entitlement, accessLevel, hasFullAccess: accessLevel === 'full' };
}

export function useQuestionScope(): QuestionScope {
  return { track: useProfile().track, hasFullAccess: useAccess().hasFullAccess };
}
