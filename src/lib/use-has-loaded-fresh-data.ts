import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Becomes true once `query` holds current data, and stays true. A screen that copies the data into
 * state waits for it, because a query first returns the result cached on the previous visit.
 */
export function useHasLoadedFreshData({ isSuccess, isStale }: UseQueryResult): boolean {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && isSuccess && !isStale) setHasLoaded(true);
  return hasLoaded;
}
