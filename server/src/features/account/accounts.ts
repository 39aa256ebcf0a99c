import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { authSessions, magicLinks, users } from '../../db/schema/accounts.ts';
import type { AccessClaims } from '../auth/access-tokens.ts';
import { hashPassword } from '../auth/users.ts';

/** Replaces the password, and revokes every session of the user except `sessionId`. */
export async function setPassword(
  db: Database,
  { userId, sessionId }: AccessClaims,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await tx
      .delete(authSessions)
      .where(and(eq(authSessions.userId, userId), ne(authSessions.id, sessionId)));
  });
}

/** Foreign keys cascade to every table except `magic_links`, which holds only the address. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const email = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
    // Links first: redeeming a link locks its row before the user's, and the reverse could deadlock.
    await tx.delete(magicLinks).where(eq(magicLinks.email, email));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
