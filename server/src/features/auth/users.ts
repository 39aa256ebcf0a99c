import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { profiles, users } from '../../db/schema/accounts.ts';
import { createSession, type SessionGrant } from './sessions.ts';

/** Keyboards differ in how they encode an accented letter. */
const PASSWORD_NORMALIZATION_FORM = 'NFKC';

/** Hashes with Argon2id, the library's default. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(PASSWORD_NORMALIZATION_FORM));
}

/** Returns the new user's id, or null if `email` is already registered. */
export function createUser(
  db: Database,
  values: typeof users.$inferInsert,
): Promise<string | null> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values(values)
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) return null;

    await tx.insert(profiles).values({ userId: user.id });
    return user.id;
  });
}

/** Creates a user and a session, or returns null if `email` is already registered. */
export async function signUpWithPassword(
  db: Database,
  email: string,
  password: string,
): Promise<SessionGrant | null> {
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const userId = await createUser(tx, { email, passwordHash });
    return userId ? createSession(tx, userId) : null;
  });
}

/** Creates a session for the user with these credentials, or returns null. */
export async function logInWithPassword(
  db: Database,
  email: string,
  password: string,
): Promise<SessionGrant | null> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user?.passwordHash) {
    // Takes as long as a verification, so that timing does not reveal registered addresses.
    await hashPassword(password);
    return null;
  }
  const { id: userId, passwordHash } = user;
  if (!(await verify(passwordHash, password.normalize(PASSWORD_NORMALIZATION_FORM)))) return null;

  return db.transaction(async (tx) => {
    // Read again under a lock: a password replaced during verification must not open a session.
    const [lockedUser] = await tx.select().from(users).where(eq(users.id, userId)).for('share');
    return lockedUser?.passwordHash === passwordHash ? createSession(tx, userId) : null;
  });
}
