import { keepPreviousData } from '@tanstack/react-query';

import type { QuestionFilters } from '@/db/question-conditions';
import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { countMatches } from '../db/question-pool';

export function useMatchCounts(filters: QuestionFilters) {
  const scope = useQuestionScope();
  return useLocalQuery(['matchCounts', scope, filters], (db) => countMatches(db, scope, filters), {
    placeholderData: keepPreviousData,
  });
}
