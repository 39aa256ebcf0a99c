// Each edit names the state to reach, not a step to take, so that a double tap acts once.
import type { ExamSession } from '@/api/types';
import type { Database } from '@/db/connection';
import {
  type Choice,
  readSessionAnswers,
  saveAnswer,
} from '@/features/questions/db/answer-queries';
import { toggleItem } from '@/lib/arrays';

import { editExam, saveExamEdit } from './exam-lifecycle';

type ExamEdit<Fields> = Fields & { examId: string };

interface CrossOut {
  questionId: string;
  optionIndex: number;
  isCrossedOut: boolean;
}

async function applyCrossOut(
  tx: Database,
  session: ExamSession,
  { questionId, optionIndex, isCrossedOut }: CrossOut,
): Promise<void> {
  const optionIndexes = session.crossedOutOptions[questionId] ?? [];
  if (optionIndexes.includes(optionIndex) === isCrossedOut) return;

  const crossedOutOptions = {
    ...session.crossedOutOptions,
    [questionId]: toggleItem(optionIndexes, optionIndex),
  };
  await saveExamEdit(tx, session, { crossedOutOptions });
}

export function saveCrossOut(tx: Database, { examId, ...crossOut }: ExamEdit<CrossOut>) {
  return editExam(tx, examId, (session) => applyCrossOut(tx, session, crossOut));
}

/** Choosing an option that is crossed out also restores it. */
export function saveExamChoice(
  tx: Database,
  { examId, question, chosenIndex }: ExamEdit<Pick<Choice, 'question' | 'chosenIndex'>>,
) {
  return editExam(tx, examId, async (session) => {
    await applyCrossOut(tx, session, {
      questionId: question.id,
      optionIndex: chosenIndex,
      isCrossedOut: false,
    });

    const previous = (await readSessionAnswers(tx, examId)).get(question.id);
    if (previous?.chosenIndex === chosenIndex && previous.questionVersion === question.version)
      return;
    await saveAnswer(tx, { question, chosenIndex, sessionId: examId, source: 'exam' });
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

export function saveExamIndex(
  tx: Database,
  { examId, currentIndex }: ExamEdit<{ currentIndex: number }>,
) {
  return editExam(tx, examId, (session) => saveExamEdit(tx, session, { currentIndex }));
}
