import { keepPreviousData } from '@tanstack/react-query';

import type { Track } from '@/api/types';
import type { Database } from '@/db/connection';
import type { QuestionFilters } from '@/db/question-conditions';
import { readContentCursor } from '@/features/content/db/content-queries';
import { countMatches } from '@/features/practice/db/question-pool';
import { useLocalQuery } from '@/store/local-data-hooks';

async function readPoolStatus(db: Database, track: Track, filters: QuestionFilters) {
  // Between a purchase and its download, the phone holds only the free questions.
  const { hasFullAccess } = await readContentCursor(db);
  const { openCount } = await countMatches(db, { track, hasFullAccess }, filters);
  return { isDownloaded: hasFullAccess, matchCount: openCount };
}

/** Counts the matches on `track`, which need not be the track of the student's profile. */
export function useExamPool(track: Track, filters: QuestionFilters) {
  return useLocalQuery(['examPool', track, filters], (db) => readPoolStatus(db, track, filters), {
    placeholderData: keepPreviousData,
  });
}
