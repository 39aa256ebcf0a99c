import { integer, text } from 'drizzle-orm/sqlite-core';

/** The primary key of a table that holds one row. */
export const SINGLETON_ID = 'singleton';

export function createBooleanColumn() {
  return integer({ mode: 'boolean' }).notNull();
}

export function createJsonColumn<Value>() {
  return text({ mode: 'json' }).$type<Value>();
}

export function createSingletonIdColumn() {
  return text().primaryKey().default(SINGLETON_ID);
}
