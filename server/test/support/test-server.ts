import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { afterAll } from 'vitest';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.ts';
import { fakeReceiptVerifier } from '../../dev/fake-receipt-verifier.ts';
import { createApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { connectDatabase, migrateDatabase } from '../../src/db/connection.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { sessionSchema } from '../../src/features/auth/schemas.ts';
import { createLogger } from '../../src/lib/logger.ts';

export const PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Builds the app on a scratch database that is dropped after the calling test file. */
export async function createTestServer(overrides: Partial<Dependencies> = {}) {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `eupnea_test_${randomUUID()}`);
  const config = parseConfig({ DATABASE_URL: databaseUrl, ACCESS_TOKEN_SECRET: 'x'.repeat(32) });
  const logger = createLogger('silent');

  await createDatabaseIfMissing(databaseUrl);
  const db = connectDatabase(databaseUrl, logger);
  afterAll(async () => {
    await db.$client.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(db);

  const dependencies = { config, db, logger, receiptVerifier: fakeReceiptVerifier, ...overrides };
  const app = createApp(dependencies);
  const publicClient = supertest.agent(app);

  function createClient(accessToken: string) {
    return supertest.agent(app).auth(accessToken, { type: 'bearer' });
  }

  async function createFreeUser(email = generateEmail()) {
    const response = await supertest(app).post('/auth/signup').send({ email, password: PASSWORD });
    const session = sessionSchema.parse(response.body);
    return { ...session, email, client: createClient(session.accessToken) };
  }

  async function createPaidUser() {
    const user = await createFreeUser();
    await user.client.post('/entitlement').send({ receipt: 'fake:annual' }).expect(200);
    return user;
  }

  return { ...dependencies, app, publicClient, createClient, createFreeUser, createPaidUser };
}
