import { describe, expect, it } from 'vitest';

import { findRowsContaining } from './support/catalog.ts';
import { buildFullBatch } from './support/record-factories.ts';
import { createTestServer, generateEmail, PASSWORD } from './support/test-server.ts';

const {
  db,
  publicClient,
  createClient,
  createFreeUser,
  createPaidUser,
  requestLinkCode,
  signInWithLink,
} = await createTestServer();

describe('setting a password', () => {
  const setPassword = (accessToken: string) =>
    createClient(accessToken).put('/account/password').send({ password: 'a new password' });

  it('makes the new password sign in', async () => {
    const { email, accessToken } = await signInWithLink(generateEmail());
    await setPassword(accessToken);

    const response = await publicClient
      .post('/auth/login')
      .send({ email, password: 'a new password' });

    expect(response.status).toBe(200);
  });

  it('refuses the token of a password sign-in', async () => {
    const { accessToken } = await createFreeUser();

    expect(await setPassword(accessToken)).toMatchObject({
      status: 403,
      body: { code: 'magic_link_required' },
    });
  });

  it('refuses a refreshed token of a magic-link session', async () => {
    const { refreshToken } = await signInWithLink(generateEmail());
    const { body: session } = await publicClient.post('/auth/refresh').send({ refreshToken });

    expect((await setPassword(session.accessToken)).status).toBe(403);
  });

  it('revokes only the other sessions of the same user', async () => {
    const otherUser = await createFreeUser();
    const otherDevice = await signInWithLink(generateEmail());
    const device = await signInWithLink(otherDevice.email);

    await setPassword(device.accessToken);

    const responses = await Promise.all(
      [device, otherDevice, otherUser].map(({ refreshToken }) =>
        publicClient.post('/auth/refresh').send({ refreshToken }),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
  });
});

describe('deleting the account', () => {
  async function createUserWithRecords() {
    const user = await createPaidUser();
    await user.client.post('/sync').send(buildFullBatch()).expect(200, { rejected: [] });
    await requestLinkCode(user.email);
    await publicClient.post('/auth/login').send({ email: user.email, password: 'wrong password' });
    return user;
  }

  it('leaves the user id and email in no table', async () => {
    const { client, userId, email } = await createUserWithRecords();
    expect(Object.keys(await findRowsContaining(db, [userId, email]))).toEqual(
      expect.arrayContaining(['users', 'answers', 'entitlements', 'magic_links']),
    );

    await client.delete('/account').expect(204);

    expect(await findRowsContaining(db, [userId, email])).toEqual({});
  });

  it('refuses the old access token', async () => {
    const { client } = await createFreeUser();
    await client.delete('/account');

    expect((await client.post('/sync').send(buildFullBatch())).status).toBe(401);
  });

  it('refuses the old refresh token', async () => {
    const { client, refreshToken } = await createFreeUser();
    await client.delete('/account');

    expect((await publicClient.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  it('recreates no rows for a phone that still holds the old tokens', async () => {
    const { client, userId, refreshToken } = await createFreeUser();
    await client.delete('/account');

    await client.post('/sync').send(buildFullBatch());
    await publicClient.post('/auth/refresh').send({ refreshToken });

    expect(await findRowsContaining(db, [userId])).toEqual({});
  });

  it('lets the address start again with no records', async () => {
    const { client, email } = await createUserWithRecords();
    await client.delete('/account');

    const { body: session } = await publicClient
      .post('/auth/signup')
      .send({ email, password: PASSWORD });

    expect((await createClient(session.accessToken).get('/sync')).body.answers).toEqual([]);
  });
});
