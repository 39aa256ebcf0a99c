import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { bookmarks, examSessions, notes, profiles, streaks } from '@/db/schema/records';
import { RECORD_KINDS, type RecordsByKind, type SyncedKind } from '@/db/synced-records';
import { applyProfileChanges, type ProfileChanges } from '@/features/profile/utils/profile-changes';
import { getLocalDate, getNextTimestamp } from '@/lib/dates';
import { TRACKS } from '@/lib/labels';
import { buildAnswer, buildExamSession, buildNote } from '@test/factories';

import type { RandomChoices } from './random-choices';

export const SYNCED_KINDS: SyncedKind[] = [...RECORD_KINDS, 'profile'];

/** In ascending precedence. */
export const EXAM_STATUSES = ['inProgress', 'abandoned', 'expired', 'submitted'] as const;

const USER_TEXTS = [
  '',
  'null',
  '7.40',
  'PaO₂ 🫁',
  'NUL \0',
  '\ud83e',
  '\\n "\'\n',
  'x'.repeat(2000),
];

interface WriteContext {
  db: Database;
  random: RandomChoices;
  /** The time on the phone's own clock. */
  now: Date;
  /** Writes with the same kind and `keyIndex` conflict, unless each has an id of its own. */
  keyIndex: number;
}

type RecordGenerators = {
  [Kind in SyncedKind]: (context: WriteContext) => Promise<RecordsByKind[Kind]>;
};

export const recordGenerators: RecordGenerators = {
  answers: async ({ random, now, keyIndex }) =>
    buildAnswer({
      questionId: `question-${keyIndex}`,
      correct: random.pickBoolean(),
      sessionId: random.pickItem([null, randomUUID()]),
      answeredAt: now.toISOString(),
      localDate: getLocalDate(now),
    }),

  scenarioAttempts: async ({ random, now, keyIndex }) => ({
    id: randomUUID(),
    scenarioId: `scenario-${keyIndex}`,
    choices: Array.from({ length: random.pickInteger(4) }, () => random.pickInteger(6)),
    points: random.pickInteger(13) - 6,
    completedAt: now.toISOString(),
  }),

  flashcardReviews: async ({ random, now, keyIndex }) => ({
    id: randomUUID(),
    flashcardId: `flashcard-${keyIndex}`,
    lastRating: random.pickBoolean() ? 'knew' : 'again',
    reviewedAt: now.toISOString(),
  }),

  questionReports: async ({ random, now, keyIndex }) => ({
    id: randomUUID(),
    questionId: `question-${keyIndex}`,
    questionVersion: 1,
    reason: 'other',
    comment: random.pickItem(USER_TEXTS),
    createdAt: now.toISOString(),
  }),

  milestones: async ({ now, keyIndex }) => ({
    code: `milestone-${keyIndex}`,
    earnedAt: now.toISOString(),
  }),

  async notes({ db, random, now, keyIndex }) {
    const questionId = `question-${keyIndex}`;
    const [previous] = await db.select().from(notes).where(eq(notes.questionId, questionId));
    const updatedAt = getNextTimestamp(now, previous?.updatedAt);
    const deletedAt = random.pickItem([null, updatedAt]);
    return buildNote({ questionId, text: random.pickItem(USER_TEXTS), updatedAt, deletedAt });
  },

  async bookmarks({ db, random, now, keyIndex }) {
    const questionId = `question-${keyIndex}`;
    const [previous] = await db
      .select()
      .from(bookmarks)
      .where(eq(bookmarks.questionId, questionId));
    const updatedAt = getNextTimestamp(now, previous?.updatedAt);
    const deletedAt = random.pickItem([null, updatedAt]);
    return { questionId, createdAt: previous?.createdAt ?? updatedAt, updatedAt, deletedAt };
  },

  /** The status ignores the stored one, as a write from a screen that a pull has overtaken does. */
  async examSessions({ db, random, now, keyIndex }) {
    const id = `00000000-0000-4000-8000-${String(keyIndex).padStart(12, '0')}`;
    const [previous] = await db.select().from(examSessions).where(eq(examSessions.id, id));
    return buildExamSession({
      id,
      status: random.pickItem(EXAM_STATUSES),
      currentIndex: random.pickInteger(185),
      flags: random.pickItem([[], ['question-1']]),
      crossedOutOptions: {
        'question-1': { questionVersion: 1, optionIndexes: [random.pickInteger(4)] },
      },
      scorePct: random.pickItem([null, (100 * random.pickInteger(186)) / 185]),
      updatedAt: getNextTimestamp(now, previous?.updatedAt),
    });
  },

  async streaks({ db, random, now }) {
    const [previous] = await db.select().from(streaks);
    return {
      current: random.pickInteger(100),
      longest: 100,
      lastActiveDate: getLocalDate(now),
      updatedAt: getNextTimestamp(now, previous?.updatedAt),
    };
  },

  async profile({ db, random, now }) {
    const [previous] = await db.select().from(profiles);
    if (!previous) throw new Error('The phone has no profile: sync it before the first write.');
    const changes = random.pickItem<ProfileChanges>([
      { track: random.pickItem(TRACKS) },
      { examDate: random.pickItem([null, getLocalDate(now)]) },
      { dailyGoal: 5 + random.pickInteger(196) },
      { reminderTime: random.pickItem([null, '00:00', '18:30']) },
      { streakAlerts: random.pickBoolean() },
    ]);
    return applyProfileChanges(previous, changes, now);
  },
};
