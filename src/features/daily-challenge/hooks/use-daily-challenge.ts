import { router } from 'expo-router';

import { useAccess } from '@/features/billing/hooks/use-access';
import { resumePracticeSession } from '@/features/practice/db/practice-sessions';
import { useToday } from '@/lib/use-clock';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation, useLocalQuery } from '@/store/local-data-hooks';

import { type ChallengeProgress, readChallengeProgress } from '../db/daily-challenges';

export const CHALLENGE_TITLE = 'Daily Challenge';

export function useDailyChallenge() {
  const today = useToday();
  const { hasFullAccess } = useAccess();
  return useLocalQuery(['dailyChallenge', today, hasFullAccess], (db) =>
    readChallengeProgress(db, today, hasFullAccess),
  );
}

/** Returns a function that opens a challenge at its next question, or at its results. */
export function useOpenChallenge() {
  const resumeSession = useExclusiveMutate(useLocalMutation(resumePracticeSession));

  return ({ sessionId, questionIds, isFinished }: ChallengeProgress) =>
    resumeSession(
      { id: sessionId, title: CHALLENGE_TITLE, source: 'daily', questionIds },
      {
        onSuccess: () =>
          router.push(isFinished ? `/practice/${sessionId}/results` : `/practice/${sessionId}`),
      },
    );
}
