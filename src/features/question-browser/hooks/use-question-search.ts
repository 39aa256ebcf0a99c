import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { MS_PER_MINUTE } from '@/lib/dates';
import { splitSearchTerms } from '@/lib/search-text';
import { useLocalQuery } from '@/store/local-data-hooks';

import { searchQuestions } from '../db/search-questions';
import type { BrowserFilters } from '../utils/browser-filters';

const INITIAL_LIMIT = 40;

/** Reads the first matches on each keystroke, and twice as many on each call of `loadMore`. */
export function useQuestionSearch(searchText: string, filters: BrowserFilters) {
  const scope = useQuestionScope();
  const terms = splitSearchTerms(searchText);
  const searchKey = JSON.stringify([terms, filters]);
  const [page, setPage] = useState({ searchKey, limit: INITIAL_LIMIT });
  const request = {
    terms,
    filters,
    limit: page.searchKey === searchKey ? page.limit : INITIAL_LIMIT,
  };

  const query = useLocalQuery(
    ['questionSearch', scope, request],
    // The previous results stay on screen during a read, and need the request that found them.
    async (db) => ({ ...request, ...(await searchQuestions(db, scope, request)) }),
    { placeholderData: keepPreviousData, gcTime: MS_PER_MINUTE },
  );

  function loadMore() {
    const { data } = query;
    if (data && data.limit < data.totalCount) setPage({ searchKey, limit: 2 * data.limit });
  }

  return { query, searchKey, loadMore };
}
