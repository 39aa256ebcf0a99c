import { router } from 'expo-router';

import type { Database } from '@/db/connection';
import { useAccess } from '@/features/billing/hooks/use-access';
import {
  finishPracticeSession,
  resumePracticeSession,
} from '@/features/practice/db/practice-sessions';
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

async function prepareSession(
  tx: Database,
  { sessionId, questionIds, isFinished }: ChallengeProgress,
): Promise<void> {
  await resumePracticeSession(tx, {
    id: sessionId,
    title: CHALLENGE_TITLE,
    source: 'daily',
    questionIds,
  });
  if (isFinished) await finishPracticeSession(tx, sessionId);
}

/** Returns a function that opens a challenge at its next question, or at its results. */
export function useOpenChallenge() {
  const saveSession = useExclusiveMutate(useLocalMutation(prepareSession));

  return (challenge: ChallengeProgress) => {
    const playerPath = `/practice/${challenge.sessionId}`;
    saveSession(challenge, {
      onSuccess: () => router.push(challenge.isFinished ? `${playerPath}/results` : playerPath),
    });
  };
}
