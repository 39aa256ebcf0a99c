import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/store/account-context';
import { showToast } from '@/store/toast-store';

import { reconcileExams } from '../db/exam-lifecycle';

/** Reconciles the exams after each sync that has pulled every page, which also retries a failure. */
export function useExamReconciliation(): void {
  const { db, recordSync } = useAccount();

  const { mutate: runReconciliation } = useMutation({
    // `runWrite` would schedule another sync even when nothing changed, and so loop forever.
    mutationFn: () => db.transaction(reconcileExams),
    onSuccess(corrections) {
      if (corrections.some(({ changes }) => changes.status === 'abandoned'))
        showToast({
          message: 'You started an exam on two phones. We kept the one with more answers.',
        });
      // This pushes the corrections before another phone derives its own, and refreshes the queries.
      if (corrections.length > 0) void recordSync.runNow();
    },
  });

  useEffect(() => {
    const unsubscribe = recordSync.statusStore.subscribe(({ isRunning, error }) => {
      if (!isRunning && !error) runReconciliation();
    });
    // The first sync can end before this effect subscribes, so its result cannot be observed.
    const { isRunning, error } = recordSync.statusStore.getState();
    if (!isRunning && !error) recordSync.scheduleDebouncedRun();
    return unsubscribe;
  }, [recordSync, runReconciliation]);
}
