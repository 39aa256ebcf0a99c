import { useLocalQuery } from '@/store/local-data-hooks';

import { readNoteText } from '../db/note-queries';

export function useNoteText(questionId: string) {
  return useLocalQuery(['noteText', questionId], (db) => readNoteText(db, questionId));
}
