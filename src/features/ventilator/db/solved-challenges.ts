import { like } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { milestones } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';

/** A solved challenge is stored as a milestone: it syncs, and is never revoked. */
const CODE_PREFIX = 'ventilator:';

export async function readSolvedChallengeIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ code: milestones.code })
    .from(milestones)
    .where(like(milestones.code, `${CODE_PREFIX}%`));
  return rows.map(({ code }) => code.slice(CODE_PREFIX.length));
}

export async function saveSolvedChallenge(tx: Database, challengeId: string): Promise<void> {
  if ((await readSolvedChallengeIds(tx)).includes(challengeId)) return;
  await saveRecord(tx, 'milestones', {
    code: `${CODE_PREFIX}${challengeId}`,
    earnedAt: new Date().toISOString(),
  });
}
