import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Config } from '../../config.ts';
import { memoizeByIdentity } from '../../lib/memoize.ts';
import { consumePoint } from './rate-limits.ts';

const WINDOW_SECONDS = 24 * 60 * 60;

/** Counts bytes in memory, because a counter in PostgreSQL would add a write to every sync call. */
const getLimiter = memoizeByIdentity(
  ({ dailyBytesPerUser }: Config) =>
    new RateLimiterMemory({ points: dailyBytesPerUser, duration: WINDOW_SECONDS }),
);

/**
 * Runs `transfer` and counts the JSON size of its result against the daily quota of `userId`.
 * Throws `rate_limited` instead if earlier calls have exhausted the quota.
 */
export async function meterTransfer<Result extends object>(
  config: Config,
  userId: string,
  transfer: () => Promise<Result>,
): Promise<Result> {
  const limiter = getLimiter(config);
  await consumePoint(limiter, userId);
  const result = await transfer();
  await limiter.penalty(userId, Buffer.byteLength(JSON.stringify(result)));
  return result;
}
