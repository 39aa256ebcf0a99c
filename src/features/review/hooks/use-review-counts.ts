import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readReviewCounts } from '../db/review-queries';

export function useReviewCounts() {
  const scope = useQuestionScope();
  return useLocalQuery(['reviewCounts', scope], (db) => readReviewCounts(db, scope));
}
