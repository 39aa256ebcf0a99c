import type { Answer } from '@/api/types';
import { useLocalQuery, useWriteThrough } from '@/store/local-data-hooks';

import {
  type PracticeSession,
  readPracticeSession,
  saveCurrentIndex,
  savePracticeAnswer,
} from '../db/practice-sessions';

function getQueryKey(sessionId: string) {
  return ['practiceSession', sessionId];
}

export function usePracticeSession(sessionId: string) {
  return useLocalQuery(getQueryKey(sessionId), (db) => readPracticeSession(db, sessionId));
}

function applyAnswer(session: PracticeSession, answer: Answer): PracticeSession {
  const items = session.items.map((item) =>
    item.question.id === answer.questionId ? { ...item, answer } : item,
  );
  return { ...session, items };
}

function applyCurrentIndex(session: PracticeSession, currentIndex: number): PracticeSession {
  return { ...session, currentIndex };
}

export function usePracticeWrites(sessionId: string) {
  const queryKey = getQueryKey(sessionId);
  return {
    saveChoice: useWriteThrough(queryKey, savePracticeAnswer, applyAnswer),
    moveToIndex: useWriteThrough(queryKey, saveCurrentIndex, applyCurrentIndex),
  };
}
