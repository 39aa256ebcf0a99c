import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { profiles, users } from '../../db/schema/accounts.ts';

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

/** Returns the id of the user with these credentials, or null. */
export async function verifyCredentials(
  db: Database,
  email: string,
  password: string,
): Promise<string | null> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user?.passwordHash) {
    // Takes as long as a verification, so that timing does not reveal registered addresses.
    await hashPassword(password);
    return null;
  }
  const isMatch = await verify(user.passwordHash, password.normalize(PASSWORD_NORMALIZATION_FORM));
  return isMatch ? user.id : null;
}
