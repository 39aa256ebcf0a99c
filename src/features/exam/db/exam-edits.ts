// Each edit names the state to reach, not a step to take, so that a double tap acts once.
import type { ExamSession } from '@/api/types';
import type { Database } from '@/db/connection';
import { type Choice, readSessionAnswer, saveAnswer } from '@/features/questions/db/answer-queries';
import type { Question } from '@/features/questions/db/question-queries';
import { toggleItem } from '@/lib/arrays';

import { editExam, saveDerivedChange, saveExamEdit } from './exam-lifecycle';
import { getCrossedOutIndexes } from '../utils/cross-outs';

type ExamEdit<Fields> = Fields & { examId: string };

interface CrossOut {
  question: Pick<Question, 'id' | 'version' | 'promptVersion'>;
  optionIndex: number;
  isCrossedOut: boolean;
}

async function applyCrossOut(
  tx: Database,
  session: ExamSession,
  { question, optionIndex, isCrossedOut }: CrossOut,
): Promise<void> {
  const optionIndexes = getCrossedOutIndexes(session, question);
  if (optionIndexes.includes(optionIndex) === isCrossedOut) return;

  const crossedOutOptions = {
    ...session.crossedOutOptions,
    [question.id]: {
      questionVersion: question.version,
      optionIndexes: toggleItem(optionIndexes, optionIndex),
    },
  };
  await saveExamEdit(tx, session, { crossedOutOptions });
}

export function saveCrossOut(tx: Database, { examId, ...crossOut }: ExamEdit<CrossOut>) {
  return editExam(tx, examId, (session) => applyCrossOut(tx, session, crossOut));
}

/** Choosing an option that is crossed out also restores it. */
export function saveExamChoice(
  tx: Database,
  {
    examId,
    question,
    chosenIndex,
  }: ExamEdit<{ question: Choice['question'] & CrossOut['question']; chosenIndex: number }>,
) {
  return editExam(tx, examId, async (session) => {
    await applyCrossOut(tx, session, {
      question,
      optionIndex: chosenIndex,
      isCrossedOut: false,
    });

    const previous = await readSessionAnswer(tx, examId, question.id);
    if (previous?.chosenIndex === chosenIndex && previous.questionVersion === question.version)
      return previous;
    return saveAnswer(tx, { question, chosenIndex, sessionId: examId, source: 'exam' });
  });
}

export function saveExamFlag(
  tx: Database,
  { examId, questionId, isFlagged }: ExamEdit<{ questionId: string; isFlagged: boolean }>,
) {
  return editExam(tx, examId, async (session) => {
    if (session.flags.includes(questionId) === isFlagged) return;
    await saveExamEdit(tx, session, { flags: toggleItem(session.flags, questionId) });
  });
}

/** Moving through a stale copy must not overwrite flags that another device set meanwhile. */
export function saveExamIndex(
  tx: Database,
  { examId, currentIndex }: ExamEdit<{ currentIndex: number }>,
) {
  return editExam(tx, examId, (session) => saveDerivedChange(tx, session, { currentIndex }));
}
