import { useStore } from 'zustand';

import { useIsOffline } from '@/lib/connectivity';
import { useAccount } from '@/store/account-context';
import { useLocalQuery } from '@/store/local-data-hooks';

import { countQueueEntries } from '../db/sync-queue';

export function useSyncStatus() {
  const { recordSync, contentSync } = useAccount();
  const { data: queueCounts } = useLocalQuery(['syncQueueCounts'], countQueueEntries);

  return {
    isOffline: useIsOffline(),
    recordStatus: useStore(recordSync.statusStore),
    contentStatus: useStore(contentSync.statusStore),
    unsyncedCount: queueCounts?.totalCount ?? 0,
    unsyncedAnswerCount: queueCounts?.answerCount ?? 0,
    rejectedCount: queueCounts?.rejectedCount ?? 0,
  };
}
