import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createApp } from '../src/app.ts';
import { createTestServer, generateEmail } from './support/test-server.ts';

const server = await createTestServer();
const { db, createFreeUser } = server;

describe('outages', () => {
  it('serves again after PostgreSQL drops every connection', async () => {
    const { client } = await createFreeUser();

    await expect(
      db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() order by pid = pg_backend_pid()`),
    ).rejects.toThrow();

    await expect
      .poll(async () => (await client.get('/sync')).status, { timeout: 20_000 })
      .toBe(200);
  });

  it('releases a connection that drops just before a transaction begins', async () => {
    db.$client.once('acquire', (client) => client.connection.stream.destroy());

    await expect(db.transaction(() => Promise.resolve())).rejects.toThrow();

    expect(db.$client.totalCount - db.$client.idleCount).toBe(0);
  });

  it('answers with unavailable when mail cannot be sent', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };

    const response = await supertest(createApp({ ...server, mailer }))
      .post('/auth/magic/request')
      .send({ email: generateEmail() });

    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });
});
