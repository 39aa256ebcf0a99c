import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { refreshTokens, users } from '../src/db/schema/accounts.ts';
import { createTestServer, generateEmail, PASSWORD } from './support/test-server.ts';

const { db, publicClient, createClient, createFreeUser } = await createTestServer();

const signUp = (email: string, password: string) =>
  publicClient.post('/auth/signup').send({ email, password });
const logIn = (email: string, password: string) =>
  publicClient.post('/auth/login').send({ email, password });
const refreshSession = (refreshToken: string) =>
  publicClient.post('/auth/refresh').send({ refreshToken });

afterEach(() => {
  vi.useRealTimers();
});

describe('sign-up', () => {
  it('refuses an email that differs from a registered one only in case and spaces', async () => {
    await createFreeUser('taken@example.com');

    const response = await signUp('  Taken@Example.COM ', PASSWORD);

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  it.each([
    [7, 400],
    [8, 200],
    [128, 200],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const response = await signUp(generateEmail(), '🫁'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });

  it('stores the password as an Argon2id hash', async () => {
    const { userId } = await createFreeUser();

    const [user] = await db.select().from(users).where(eq(users.id, userId));

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores no refresh token in plain text', async () => {
    const { refreshToken } = await createFreeUser();

    expect(JSON.stringify(await db.select().from(refreshTokens))).not.toContain(refreshToken);
  });
});

describe('login', () => {
  it('accepts the email in any case', async () => {
    const { email, userId } = await createFreeUser();

    const response = await logIn(` ${email.toUpperCase()}`, PASSWORD);

    expect(response.body.userId).toBe(userId);
  });

  it('accepts another Unicode encoding of the same password', async () => {
    const email = generateEmail();
    await signUp(email, 'inhaloth\u00e9rapeute');

    expect((await logIn(email, 'inhalothe\u0301rapeute')).status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const { email } = await createFreeUser();

    const response = await logIn(email, 'wrong password');

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('refuses an unknown email with the same error', async () => {
    const response = await logIn(generateEmail(), PASSWORD);

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });
});

describe('access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets %i', async (minuteCount, expectedStatus) => {
    const { client } = await createFreeUser();

    vi.setSystemTime(Date.now() + minuteCount * 60_000);

    expect((await client.get('/profile')).status).toBe(expectedStatus);
  });
});

describe('refresh token', () => {
  it('stays valid while its successor is unused', async () => {
    const { refreshToken } = await createFreeUser();
    await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(200);
  });

  it('keeps an earlier successor valid after a repeated request', async () => {
    const { refreshToken } = await createFreeUser();
    const firstResponse = await refreshSession(refreshToken);
    await refreshSession(refreshToken);

    expect((await refreshSession(firstResponse.body.refreshToken)).status).toBe(200);
  });

  it('is refused once its successor has been used', async () => {
    const { refreshToken } = await createFreeUser();
    const { body: successor } = await refreshSession(refreshToken);
    await refreshSession(successor.refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('is refused after it expires', async () => {
    const { refreshToken } = await createFreeUser();
    await db.update(refreshTokens).set({ expiresAt: '2020-01-01T00:00:00Z' });

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });
});

describe('logout', () => {
  const logOut = (refreshToken: string) => publicClient.post('/auth/logout').send({ refreshToken });

  it('revokes the refresh token', async () => {
    const { refreshToken } = await createFreeUser();
    await logOut(refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('revokes the access token', async () => {
    const { client, refreshToken } = await createFreeUser();
    await logOut(refreshToken);

    expect((await client.get('/profile')).status).toBe(401);
  });

  it('leaves another device signed in', async () => {
    const { email, refreshToken } = await createFreeUser();
    const { body: otherSession } = await logIn(email, PASSWORD);
    await logOut(refreshToken);

    expect((await createClient(otherSession.accessToken).get('/profile')).status).toBe(200);
  });
});
