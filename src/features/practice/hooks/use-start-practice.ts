import { router } from 'expo-router';

import type { Database } from '@/db/connection';
import type { QuestionFilters, QuestionScope } from '@/db/question-conditions';
import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';
import { showToast } from '@/store/toast-store';

import { createPracticeSession, type NewPracticeSession } from '../db/practice-sessions';
import { filterPlayableIds, readCandidates } from '../db/question-pool';
import { drawQuestionIds } from '../utils/draw-questions';

/** Either a draw from the bank, or specific questions in the order given. */
type QuestionSelection = { filters: QuestionFilters; count: number } | { ids: string[] };

interface PracticeRequest extends Omit<NewPracticeSession, 'questionIds'> {
  questions: QuestionSelection;
}

export const QUICK_10_REQUEST: PracticeRequest = {
  title: 'Quick 10',
  source: 'quick10',
  questions: { filters: {}, count: 10 },
};

async function selectQuestionIds(db: Database, scope: QuestionScope, selection: QuestionSelection) {
  if ('ids' in selection) return filterPlayableIds(db, scope.hasFullAccess, selection.ids);
  return drawQuestionIds(
    await readCandidates(db, scope, selection.filters),
    selection.count,
    Math.random,
  );
}

/** Returns a function that creates a session and opens it in the player. */
export function useStartPractice(navigation: 'push' | 'replace' = 'push') {
  const scope = useQuestionScope();
  const createSession = useExclusiveMutate(
    useLocalMutation(async (tx, { questions, ...session }: PracticeRequest) => {
      const questionIds = await selectQuestionIds(tx, scope, questions);
      return questionIds.length > 0 ? createPracticeSession(tx, { ...session, questionIds }) : null;
    }),
  );

  function openSession(sessionId: string | null) {
    if (sessionId) router[navigation](`/practice/${sessionId}`);
    else showToast({ message: 'Those questions aren’t available on this phone right now.' });
  }

  return (request: PracticeRequest) => createSession(request, { onSuccess: openSession });
}
