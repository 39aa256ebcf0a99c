import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

// As psql does, connect as the operating system's user when the address names none.
pg.defaults.user = userInfo().username;

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/eupnea_dev';

const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

/** Returns the address of another database on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE))
      throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database beside the development one, and returns its address. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `eupnea_test_${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}
