import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { USER_ID } from '@test/factories';
import { createMemorySqliteDriver } from '@test/memory-sqlite-driver';

import { createDatabase, type Database } from '../connection';
import { migrateDatabase } from '../migrate';
import migrationBundle from '../migrations/migrations';
import { profiles } from '../schema/records';
import { openUserDatabase } from '../user-database';

const ROWS_SCRIPT = readFileSync(path.join(__dirname, 'release-1.0.0-rows.sql'), 'utf8');

/** Creates a user's database as release 1.0.0 stored it. */
async function createReleasedDatabase() {
  const driver = createMemorySqliteDriver();
  const { db } = createDatabase(await driver.openConnection(`user-${USER_ID}.db`));
  await migrateDatabase(db, [migrationBundle.migrations.m0000]);
  for (const [statement] of ROWS_SCRIPT.matchAll(/^insert .*/gm)) await db.run(sql.raw(statement));
  return { db, driver };
}

/** Returns each stored value as "table.column = value". */
async function listStoredValues(db: Database): Promise<string[]> {
  const columns = await db.values<[string, string]>(sql`
    select tables.name, columns.name from sqlite_schema tables, pragma_table_info(tables.name) columns
  `);
  const storedValues: string[] = [];
  for (const [table, column] of columns) {
    const rows = await db.values(
      sql`select ${sql.identifier(column)} from ${sql.identifier(table)}`,
    );
    storedValues.push(...rows.map(([value]) => `${table}.${column} = ${JSON.stringify(value)}`));
  }
  return storedValues;
}

it('keeps every value that 1.0.0 stored', async () => {
  const released = await createReleasedDatabase();
  const expectedValues = await listStoredValues(released.db);

  const { db } = await openUserDatabase(released.driver, USER_ID);

  expect(expectedValues).toContain('record_cursors.revision = 12');
  expect(await listStoredValues(db)).toEqual(expect.arrayContaining(expectedValues));
});

it('reads the profile that 1.0.0 stored', async () => {
  const { driver } = await createReleasedDatabase();

  const { db } = await openUserDatabase(driver, USER_ID);

  expect(await db.select().from(profiles)).toEqual([
    {
      userId: USER_ID,
      email: 'student@example.com',
      track: 'canadian',
      examDate: '2027-06-15',
      dailyGoal: 35,
      reminderTime: '18:30',
      streakAlerts: true,
      timezone: 'America/Toronto',
      onboardedAt: '2027-03-01T15:00:00.000Z',
      updatedAt: '2027-03-02T15:00:00.000Z',
      fieldTimestamps: {},
      restoredAt: null,
    },
  ]);
});
