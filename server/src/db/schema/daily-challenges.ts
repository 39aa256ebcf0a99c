import { boolean, date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const dailyChallenges = pgTable(
  'daily_challenges',
  {
    date: date().notNull(),
    hasFullAccess: boolean().notNull(),
    questionIds: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.hasFullAccess] })],
);
