import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createApp } from '../src/app.ts';
import { entitlements } from '../src/db/schema/accounts.ts';
import { rejectingReceiptVerifier } from '../src/features/entitlement/receipt-verifier.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { db, createFreeUser } = server;

it('is inactive for a new account', async () => {
  const { client } = await createFreeUser();

  expect((await client.get('/entitlement')).body).toEqual({
    active: false,
    plan: null,
    expiresAt: null,
  });
});

it('is granted by a verified receipt', async () => {
  const { client } = await createFreeUser();
  await client.post('/entitlement').send({ receipt: 'fake:lifetime' });

  expect((await client.get('/entitlement')).body).toEqual({
    active: true,
    plan: 'lifetime',
    expiresAt: null,
  });
});

it.each([
  ['lifetime', 'monthly', 'lifetime'],
  ['annual', 'monthly', 'annual'],
  ['monthly', 'annual', 'annual'],
  ['monthly', 'lifetime', 'lifetime'],
])('after a %s and a %s receipt, is the %s plan', async (firstPlan, secondPlan, expectedPlan) => {
  const { client } = await createFreeUser();
  await client.post('/entitlement').send({ receipt: `fake:${firstPlan}` });

  const response = await client.post('/entitlement').send({ receipt: `fake:${secondPlan}` });

  expect(response.body.plan).toBe(expectedPlan);
});

it('is granted by a receipt after a lifetime plan was revoked', async () => {
  const { client, userId } = await createFreeUser();
  await db.insert(entitlements).values({ userId, plan: 'lifetime', active: false });

  const response = await client.post('/entitlement').send({ receipt: 'fake:monthly' });

  expect(response.body).toMatchObject({ active: true, plan: 'monthly' });
});

it('is not granted by fields in the request', async () => {
  const { client } = await createFreeUser();
  await client.post('/entitlement').send({ receipt: 'forged', active: true, plan: 'lifetime' });

  expect((await client.get('/entitlement')).body.active).toBe(false);
});

it('is not granted by a development receipt under the production verifier', async () => {
  const { accessToken } = await createFreeUser();
  const app = createApp({ ...server, receiptVerifier: rejectingReceiptVerifier });

  const response = await supertest(app)
    .post('/entitlement')
    .auth(accessToken, { type: 'bearer' })
    .send({ receipt: 'fake:lifetime' });

  expect(response).toMatchObject({ status: 402, body: { code: 'receipt_refused' } });
});

it('is inactive after expiresAt', async () => {
  const { client, userId } = await createFreeUser();
  await db
    .insert(entitlements)
    .values({ userId, plan: 'monthly', expiresAt: '2020-01-01T00:00:00Z' });

  expect((await client.get('/entitlement')).body.active).toBe(false);
});
