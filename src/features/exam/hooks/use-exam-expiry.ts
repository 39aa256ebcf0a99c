import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useClock } from '@/lib/use-clock';
import { useAccount } from '@/store/account-context';
import { useLocalMutation, useLocalQuery } from '@/store/local-data-hooks';
import { showToast } from '@/store/toast-store';

import { expireExam } from '../db/exam-lifecycle';
import { readExamsInProgress } from '../db/exam-summaries';
import { isOverdue } from '../utils/exam-timing';

/** Scores the exam in progress when its time has run out, whichever screen is open. */
export function useExamExpiry(): void {
  const { recordSync } = useAccount();
  const pathname = usePathname();
  const { data: exams } = useLocalQuery(['examsInProgress'], readExamsInProgress);
  const expiry = useLocalMutation(expireExam);
  const overdueExamId = useClock((now) => exams?.find((exam) => isOverdue(exam, now))?.id);

  const expireAndNotify = useEffectEvent((examId: string) =>
    expiry.mutate(examId, {
      onSuccess(hasExpired) {
        if (!hasExpired || pathname.startsWith(`/exams/${examId}`)) return;
        showToast({
          message: 'Time ran out on your exam.',
          action: {
            label: 'See results',
            onPress: () => router.navigate(`/exams/${examId}/results`),
          },
        });
      },
    }),
  );

  useEffect(() => {
    if (!overdueExamId) return;

    let isCancelled = false;
    // Another phone may have submitted the exam or added answers. A failed sync resolves too.
    void recordSync.runNow().then(() => {
      if (!isCancelled) expireAndNotify(overdueExamId);
    });
    return () => {
      isCancelled = true;
    };
  }, [overdueExamId, recordSync]);
}
