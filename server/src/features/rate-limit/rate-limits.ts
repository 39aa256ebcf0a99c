import { createHmac } from 'node:crypto';

import {
  type RateLimiterAbstract,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

/**
 * No longer than the lifetime of a magic link: while an attacker's requests exhaust the mail limit
 * of an address, its owner holds the valid links that those requests sent.
 */
const WINDOW_SECONDS = 15 * 60;

type RateLimitName = keyof Config['rateLimits'];

function createLimiter({ config, db }: Dependencies, name: RateLimitName) {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config.rateLimits[name],
    duration: WINDOW_SECONDS,
  });
}

/** Keeps email and IP addresses out of the table. */
function hashSubject({ config }: Dependencies, subject: string): string {
  return createHmac('sha256', config.accessTokenSecret)
    .update(`rate limit ${subject}`)
    .digest('hex');
}

/** Throws `rate_limited` if `key` has no point left in `limiter`. */
export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const delaySeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError('rate_limited', `Too many requests. Retry in ${delaySeconds} seconds.`, {
      'Retry-After': String(delaySeconds),
    });
  }
}

/** Counts one request by `subject`, and throws `rate_limited` if it exceeds the limit `name`. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await consumePoint(createLimiter(dependencies, name), hashSubject(dependencies, subject));
}

export async function resetRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, name).delete(hashSubject(dependencies, subject));
}
