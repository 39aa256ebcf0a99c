import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes ISO 8601 strings, as the API does. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  // PostgreSQL would round a finer fraction, possibly into a year that the API refuses.
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
});

/** User-typed text, stored with JSON escapes because `text` cannot hold NUL or a lone surrogate. */
export const escapedText = customType<{ data: string; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value).slice(1, -1),
  fromDriver: (value) => String(JSON.parse(`"${value}"`)),
});
