import type { Answer } from '@/api/types';
import { useWriteThrough } from '@/store/local-data-hooks';

import { saveExamChoice } from '../db/exam-edits';
import type { QuestionItem } from '../db/exam-queries';

export const PLAYER_QUERY_NAME = 'examPlayer';

interface PlayerData {
  details: QuestionItem | null;
}

function applyAnswer(data: PlayerData, answer: Answer | undefined): PlayerData {
  if (!answer || data.details?.questionId !== answer.questionId) return data;
  return { ...data, details: { ...data.details, answer } };
}

/** A choice shows only once it is committed, so killing the app never loses one that was shown. */
export function useSaveChoice(examId: string) {
  return useWriteThrough([PLAYER_QUERY_NAME, examId], saveExamChoice, applyAnswer);
}
