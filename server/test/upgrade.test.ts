import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';

import { createScratchDatabase, dropDatabase } from '../dev/database-admin.ts';
import journal from '../migrations/meta/_journal.json' with { type: 'json' };
import { connectDatabase, type Database, migrateDatabase } from '../src/db/connection.ts';
import { readEntitlement } from '../src/features/entitlement/entitlements.ts';
import { readProfile } from '../src/features/profile/profiles.ts';
import { createLogger } from '../src/lib/logger.ts';
import { MIGRATIONS_DIRECTORY } from '../src/lib/paths.ts';
import { findRowsContaining } from './support/catalog.ts';

const RELEASED_MIGRATION_COUNT = 5;
const ROWS_SCRIPT_PATH = path.join(import.meta.dirname, 'support/release-1.0.0-rows.sql');
const USER_ID = '00000000-0000-4000-8000-000000000001';

/** Creates a database as release 1.0.0 stored it. */
async function createReleasedDatabase() {
  const migrationsDirectory = mkdtempSync(path.join(tmpdir(), 'eupnea-migrations-'));
  const databaseUrl = await createScratchDatabase();
  const db = connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    rmSync(migrationsDirectory, { recursive: true });
    await db.$client.end();
    await dropDatabase(databaseUrl);
  });

  cpSync(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  writeFileSync(
    path.join(migrationsDirectory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, RELEASED_MIGRATION_COUNT) }),
  );
  await migrate(db, { migrationsFolder: migrationsDirectory });
  await db.$client.query(readFileSync(ROWS_SCRIPT_PATH, 'utf8'));
  return db;
}

async function readAccountRows(db: Database) {
  const rowsByTable = Object.entries(await findRowsContaining(db, [USER_ID]));
  return Object.fromEntries(
    rowsByTable.map(([table, rows]) => [table, rows.map((json): unknown => JSON.parse(json))]),
  );
}

it('keeps every value that 1.0.0 stored for an account', async () => {
  const db = await createReleasedDatabase();
  const expectedRows = await readAccountRows(db);

  await migrateDatabase(db);

  expect(Object.keys(expectedRows)).toHaveLength(12);
  expect(await readAccountRows(db)).toMatchObject(expectedRows);
});

it('reads the profile that 1.0.0 stored', async () => {
  const db = await createReleasedDatabase();

  await migrateDatabase(db);

  expect(await readProfile(db, USER_ID)).toEqual({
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
  });
});

it.each([
  ['infinity', true],
  ['-infinity', false],
])('reads an entitlement that was stored with the expiry %s', async (expiresAt, isActive) => {
  const db = await createReleasedDatabase();
  await db.$client.query('update entitlements set expires_at = $1', [expiresAt]);

  await migrateDatabase(db);

  expect(await readEntitlement(db, USER_ID)).toMatchObject({ active: isActive, expiresAt: null });
});
