// A change shows only once it is committed, so killing the app never loses one that was shown.
import type { Answer } from '@/api/types';
import type { Database } from '@/db/connection';
import { type Question, readQuestions } from '@/features/questions/db/question-queries';
import { useWriteThrough } from '@/store/local-data-hooks';

import { saveExamChoice, saveExamIndex } from '../db/exam-edits';
import type { Exam, QuestionItem } from '../db/exam-queries';

export const PLAYER_QUERY_NAME = 'examPlayer';

interface PlayerData {
  exam: Exam;
  details: QuestionItem | null;
}

function applyAnswer(data: PlayerData, answer: Answer | undefined): PlayerData {
  const { exam, details } = data;
  if (!answer || details?.questionId !== answer.questionId) return data;

  const items = exam.items.map((item) =>
    item.index === details.index ? { ...item, answer } : item,
  );
  return { exam: { ...exam, items }, details: { ...details, answer } };
}

function applyCurrentQuestion(data: PlayerData, question: Question | undefined): PlayerData {
  const item = data.exam.items.find(({ questionId }) => questionId === question?.id);
  if (!item || !question) return data;
  return { exam: { ...data.exam, currentIndex: item.index }, details: { ...item, question } };
}

export function useSaveChoice(examId: string) {
  return useWriteThrough([PLAYER_QUERY_NAME, examId], saveExamChoice, applyAnswer);
}

export function useMoveToIndex({ id: examId, questionIds }: Exam) {
  async function openQuestion(tx: Database, currentIndex: number) {
    await saveExamIndex(tx, { examId, currentIndex });
    const [question] = await readQuestions(tx, questionIds.slice(currentIndex, currentIndex + 1));
    return question;
  }

  return useWriteThrough([PLAYER_QUERY_NAME, examId], openQuestion, applyCurrentQuestion);
}
