import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns.ts';
import { planEnum, trackEnum } from './enums.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text(),
    /** When a magic link first proved that the user reads this address. */
    emailConfirmedAt: isoTimestamp(),
    /** The pull cursor. Each push increments it while holding this row's lock. */
    syncRevision: integer().notNull().default(0),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [check('email_is_lowercase', sql`${table.email} = lower(${table.email})`)],
);

/** Deleting a user deletes every row that has this column. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** One sign-in on one device. Deleting the row revokes its access and refresh tokens. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('auth_sessions_user_id_index').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    parentTokenHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('refresh_tokens_session_id_index').on(table.sessionId)],
);

/** Keyed by address, not by user: the account may not exist until the link is used. */
export const magicLinks = pgTable('magic_links', {
  codeHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const profiles = pgTable('profiles', {
  userId: createUserIdColumn().primaryKey(),
  track: trackEnum().notNull().default('usCombined'),
  examDate: date(),
  dailyGoal: integer().notNull().default(20),
  reminderTime: text(),
  streakAlerts: boolean().notNull().default(false),
  timezone: text().notNull().default('UTC'),
  onboardedAt: isoTimestamp(),
  // Starts at the epoch so that the first edit wins whatever the device clock says.
  updatedAt: isoTimestamp()
    .notNull()
    .default(sql`'epoch'`),
  fieldTimestamps: jsonb().$type<Record<string, string>>().notNull().default({}),
  /** Set only by sql/after-restore.sql. */
  restoredAt: isoTimestamp(),
});

export const entitlements = pgTable(
  'entitlements',
  {
    userId: createUserIdColumn().primaryKey(),
    active: boolean().notNull().default(true),
    plan: planEnum(),
    expiresAt: isoTimestamp(),
  },
  (table) => [check('expires_at_is_a_date_or_null_for_never', sql`isfinite(${table.expiresAt})`)],
);
