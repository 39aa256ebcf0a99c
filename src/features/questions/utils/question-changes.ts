import type { Question } from '../db/question-queries';

/** True if option indexes recorded at `questionVersion` may not fit this copy of `question`. */
export function hasQuestionChanged(
  question: Pick<Question, 'version' | 'promptVersion'>,
  { questionVersion }: { questionVersion: number },
): boolean {
  // A version ahead of this copy was recorded on a device with newer content.
  return questionVersion < question.promptVersion || questionVersion > question.version;
}
