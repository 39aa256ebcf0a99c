import { eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { profiles, users } from '../../db/schema/accounts.ts';
import { createRevokedTokenError } from '../auth/access-tokens.ts';
import { mergeProfiles } from './merge-profiles.ts';
import type { ProfileUpdate } from './schemas.ts';

export async function readProfile(db: Database, userId: string) {
  const [profile] = await db
    .select({ ...getTableColumns(profiles), email: users.email })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, userId));
  if (!profile) throw createRevokedTokenError();
  return profile;
}

export function updateProfile(db: Database, userId: string, update: ProfileUpdate): Promise<void> {
  const matchesUser = eq(profiles.userId, userId);
  return db.transaction(async (tx) => {
    const [stored] = await tx.select().from(profiles).where(matchesUser).for('update');
    if (!stored) throw createRevokedTokenError();

    await tx.update(profiles).set(mergeProfiles(stored, update)).where(matchesUser);
  });
}
