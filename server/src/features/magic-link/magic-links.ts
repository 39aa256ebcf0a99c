import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { authSessions, magicLinks, users } from '../../db/schema/accounts.ts';
import { generateToken, hashToken } from '../auth/opaque-tokens.ts';
import { createSession } from '../auth/sessions.ts';
import { createUser } from '../auth/users.ts';

export const LINK_LIFETIME_MINUTES = 15;

function matchesUnexpiredCode(code: string) {
  return and(eq(magicLinks.codeHash, hashToken(code)), gt(magicLinks.expiresAt, sql`now()`));
}

/** Earlier codes stay valid, so that an attacker's request cannot cancel the owner's link. */
export async function issueLinkCode(db: Database, email: string): Promise<string> {
  const code = generateToken();
  await db.insert(magicLinks).values({
    codeHash: hashToken(code),
    email,
    expiresAt: sql`now() + make_interval(mins => ${LINK_LIFETIME_MINUTES})`,
  });
  return code;
}

/** Returns the account that `code` would sign in, or null if the code is unknown or expired. */
export async function findLinkAccount(db: Database, code: string) {
  const [account] = await db
    .select({ email: magicLinks.email, userId: users.id })
    .from(magicLinks)
    .leftJoin(users, eq(users.email, magicLinks.email))
    .where(matchesUnexpiredCode(code));
  return account ?? null;
}

async function lockOrCreateUser(tx: Database, email: string) {
  await createUser(tx, { email });
  const [user] = await tx.select().from(users).where(eq(users.email, email)).for('update');
  return user;
}

/** An attacker may have registered the address, so its password and sessions are revoked. */
async function confirmEmail(tx: Database, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ emailConfirmedAt: sql`now()`, passwordHash: null })
    .where(eq(users.id, userId));
  await tx.delete(authSessions).where(eq(authSessions.userId, userId));
}

/** Consumes `code` and creates a session, or returns null if the code is unknown or expired. */
export function redeemLinkCode(db: Database, code: string) {
  return db.transaction(async (tx) => {
    const [link] = await tx.delete(magicLinks).where(matchesUnexpiredCode(code)).returning();
    const user = link && (await lockOrCreateUser(tx, link.email));
    if (!user) return null;

    const isFirstLink = user.emailConfirmedAt === null;
    if (isFirstLink) await confirmEmail(tx, user.id);
    return {
      grant: { ...(await createSession(tx, user.id)), canSetPassword: true },
      isPasswordCleared: isFirstLink && user.passwordHash !== null,
    };
  });
}
