import { keepPreviousData } from '@tanstack/react-query';

import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readReviewList, type ReviewListName } from '../db/review-queries';

/** The data names its list, because the previous list stays on screen during a read. */
export function useReviewList(listName: ReviewListName) {
  const scope = useQuestionScope();
  return useLocalQuery(
    ['reviewList', scope, listName],
    async (db) => ({ listName, summaries: await readReviewList(db, scope, listName) }),
    { placeholderData: keepPreviousData },
  );
}
