import { eq, lte, notExists, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../../db/connection.ts';
import { authSessions, magicLinks, refreshTokens } from '../../db/schema/accounts.ts';
import { rateLimits } from '../../db/schema/rate-limits.ts';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(db: Database): Promise<void> {
  await db.delete(magicLinks).where(lte(magicLinks.expiresAt, sql`now()`));
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
  await db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, sql`now()`));

  const sessionTokens = db
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.sessionId, authSessions.id));
  await db.delete(authSessions).where(notExists(sessionTokens));
}

/** Deletes expired rows now and at an interval. Returns the function that stops it. */
export function scheduleCleanup(db: Database, logger: Logger): () => void {
  function runCleanup(): void {
    deleteExpiredRows(db).catch((error: unknown) =>
      logger.error({ err: error }, 'Deleting expired rows failed'),
    );
  }

  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
