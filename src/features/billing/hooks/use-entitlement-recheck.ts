import { useEffect } from 'react';

import { useAccount } from '@/store/account-context';

import { useAccess } from './use-access';

/** Checks again when the cached status runs out, so that a renewal needs no action from the student. */
export function useEntitlementRecheck(): void {
  const { contentSync } = useAccount();
  const { accessLevel } = useAccess();

  useEffect(() => {
    if (accessLevel === 'unverified') void contentSync.runNow();
  }, [accessLevel, contentSync]);
}
