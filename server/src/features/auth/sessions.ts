import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, inArray, ne, notInArray, sql } from 'drizzle-orm';

import type { Config } from '../../config.ts';
import type { Database } from '../../db/connection.ts';
import { authSessions, refreshTokens } from '../../db/schema/accounts.ts';
import { type AccessClaims, signAccessToken } from './access-tokens.ts';
import { generateToken, hashToken } from './opaque-tokens.ts';

const REFRESH_TOKEN_LIFETIME = '180 days';
/** Bounds the rows that repeated refreshes with one token can create. */
const MAX_SUCCESSOR_COUNT = 50;

export interface SessionGrant extends AccessClaims {
  refreshToken: string;
}

export async function buildSessionResponse(config: Config, grant: SessionGrant) {
  const accessToken = await signAccessToken(config, grant);
  return { userId: grant.userId, accessToken, refreshToken: grant.refreshToken };
}

async function issueRefreshToken(
  db: Database,
  sessionId: string,
  parentTokenHash: string | null,
): Promise<string> {
  const refreshToken = generateToken();
  await db.insert(refreshTokens).values({
    tokenHash: hashToken(refreshToken),
    sessionId,
    parentTokenHash,
    expiresAt: sql`now() + ${REFRESH_TOKEN_LIFETIME}::interval`,
  });
  return refreshToken;
}

function selectSessionId(db: Database, tokenHash: string) {
  return db
    .select({ sessionId: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, sql`now()`)));
}

export function createSession(db: Database, userId: string): Promise<SessionGrant> {
  return db.transaction(async (tx) => {
    const sessionId = randomUUID();
    await tx.insert(authSessions).values({ id: sessionId, userId });
    return { userId, sessionId, refreshToken: await issueRefreshToken(tx, sessionId, null) };
  });
}

/**
 * Issues a successor to `refreshToken`, or returns null if it is unknown or expired. A token stays
 * valid until one of its successors is used, so a lost response does not end the session.
 */
export function rotateRefreshToken(
  db: Database,
  refreshToken: string,
): Promise<SessionGrant | null> {
  const tokenHash = hashToken(refreshToken);

  return db.transaction(async (tx) => {
    const [session] = await tx
      .select()
      .from(authSessions)
      .where(inArray(authSessions.id, selectSessionId(tx, tokenHash)))
      .for('update');
    // Read again under the lock: a concurrent rotation may have revoked the token.
    const [token] = await selectSessionId(tx, tokenHash);
    if (!session || !token) return null;

    const recentSuccessors = tx
      .select({ tokenHash: refreshTokens.tokenHash })
      .from(refreshTokens)
      .where(
        and(eq(refreshTokens.sessionId, session.id), eq(refreshTokens.parentTokenHash, tokenHash)),
      )
      .orderBy(desc(refreshTokens.expiresAt))
      .limit(MAX_SUCCESSOR_COUNT - 1);
    await tx
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.tokenHash, tokenHash),
          notInArray(refreshTokens.tokenHash, recentSuccessors),
        ),
      );
    const successor = await issueRefreshToken(tx, session.id, tokenHash);
    return { userId: session.userId, sessionId: session.id, refreshToken: successor };
  });
}

export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  await db
    .delete(authSessions)
    .where(inArray(authSessions.id, selectSessionId(db, hashToken(refreshToken))));
}
