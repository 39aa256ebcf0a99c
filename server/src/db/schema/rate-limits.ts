import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});
