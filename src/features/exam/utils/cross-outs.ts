import type { ExamSession } from '@/api/types';
import type { Question } from '@/features/questions/db/question-queries';
import { hasQuestionChanged } from '@/features/questions/utils/question-changes';

/** Returns none after the question has changed, because its options may have moved. */
export function getCrossedOutIndexes(
  session: ExamSession,
  question: Pick<Question, 'id' | 'version' | 'promptVersion'>,
): number[] {
  const crossOut = session.crossedOutOptions[question.id];
  return crossOut && !hasQuestionChanged(question, crossOut) ? crossOut.optionIndexes : [];
}
