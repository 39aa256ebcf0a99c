import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/connection';
import { readContentCursor } from '@/features/content/db/content-queries';
import { listDates } from '@/lib/dates';

import { readStoredDates, saveChallenges } from '../db/daily-challenges';

const PREFETCH_DAY_COUNT = 7;

/** Returns null if the server has no challenge for `date`. */
async function fetchChallenge(api: ApiClient, date: string) {
  const result = await api.GET('/daily', { params: { query: { date } } });
  return result.error?.code === 'not_found' ? null : getResponseData(result);
}

/**
 * Downloads the challenges of `today` and the next 7 days, except those already stored for the
 * access level of the downloaded content. Returns the number downloaded.
 */
export async function downloadChallenges(
  db: Database,
  api: ApiClient,
  today: string,
): Promise<number> {
  const { hasFullAccess } = await readContentCursor(db);
  const storedDates = await readStoredDates(db, hasFullAccess);
  const missingDates = listDates(today, 1 + PREFETCH_DAY_COUNT).filter(
    (date) => !storedDates.includes(date),
  );

  const results = await Promise.all(missingDates.map((date) => fetchChallenge(api, date)));
  const challenges = results.filter((challenge) => challenge !== null);
  await saveChallenges(db, challenges, today);
  return challenges.length;
}
