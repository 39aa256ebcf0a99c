import dayjs from 'dayjs';
import { and, arrayContains, eq, sql } from 'drizzle-orm';

import type { Database } from '../src/db/connection.ts';
import { profiles } from '../src/db/schema/accounts.ts';
import { questions } from '../src/db/schema/content.ts';
import { createUser, hashPassword } from '../src/features/auth/users.ts';
import { grantEntitlement } from '../src/features/entitlement/entitlements.ts';
import { pushRecords } from '../src/features/sync/push-records.ts';
import { generateHistory, HISTORY_TRACK } from './generate-history.ts';

const FREE_EMAIL = 'free@example.com';
const PAID_EMAIL = 'paid@example.com';
const PASSWORD = 'breathe-easy';
const DAYS_UNTIL_EXAM = 42;

export const TEST_LOGINS_MESSAGE = [
  `Test logins, both with the password ${PASSWORD}:`,
  `  ${FREE_EMAIL} (a new free account)`,
  `  ${PAID_EMAIL} (paid, with a month of history)`,
].join('\n');

async function seedPaidAccount(tx: Database, userId: string, now: Date): Promise<void> {
  const timestamp = now.toISOString();
  await grantEntitlement(tx, userId, { plan: 'lifetime', expiresAt: null });
  await tx
    .update(profiles)
    .set({
      track: HISTORY_TRACK,
      examDate: dayjs(now).add(DAYS_UNTIL_EXAM, 'day').format('YYYY-MM-DD'),
      onboardedAt: timestamp,
      updatedAt: timestamp,
    })
    .where(eq(profiles.userId, userId));

  const bank = await tx
    .select()
    .from(questions)
    .where(and(eq(questions.isRetired, false), arrayContains(questions.tracks, [HISTORY_TRACK])))
    // Mixes the modules, in the same order on every machine.
    .orderBy(sql`md5(${questions.id})`);
  const { rejected } = await pushRecords(tx, userId, generateHistory(bank, now));
  if (rejected.length > 0)
    throw new Error(`generateHistory returned invalid records: ${JSON.stringify(rejected)}`);
}

/** Creates each test login that is missing, and leaves an existing one unchanged. */
export async function seedTestLogins(db: Database, now: Date): Promise<void> {
  const passwordHash = await hashPassword(PASSWORD);

  await db.transaction(async (tx) => {
    const emailConfirmedAt = now.toISOString();
    await createUser(tx, { email: FREE_EMAIL, passwordHash, emailConfirmedAt });
    const paidUserId = await createUser(tx, { email: PAID_EMAIL, passwordHash, emailConfirmedAt });
    if (paidUserId) await seedPaidAccount(tx, paidUserId, now);
  });
}
