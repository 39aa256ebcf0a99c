import { useEffect } from 'react';

import { useIsOffline } from '@/lib/connectivity';
import { useForegroundEffect } from '@/lib/use-foreground-effect';
import { useAccount } from '@/store/account-context';

/** Syncs at launch, on reconnecting and on returning to the foreground. */
export function useSyncTriggers(): void {
  const { syncAll } = useAccount();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) void syncAll();
  }, [isOffline, syncAll]);

  useForegroundEffect(syncAll);
}
