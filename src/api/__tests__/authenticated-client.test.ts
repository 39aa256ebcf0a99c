import { createSessionStore } from '@/store/session-store';
import { buildProfile, SESSION, USER_ID } from '@test/factories';
import { createMemorySecureStorage } from '@test/memory-secure-storage';
import { createStubConnection, ErrorResponse, type StubHandlers } from '@test/stub-api';

import { createAuthenticatedClient } from '../authenticated-client';
import { createPublicClient } from '../client';

const REFRESHED_SESSION = { userId: USER_ID, accessToken: 'access-2', refreshToken: 'refresh-2' };

/** The stored access token has expired: only the refreshed one is accepted. */
async function createExpiredClient(handlers: StubHandlers) {
  const connection = createStubConnection({
    'PUT /profile': ({ authorization, body }) =>
      authorization === 'Bearer access-2' ? body : new ErrorResponse(401, 'invalid_token'),
    ...handlers,
  });
  const sessionStore = createSessionStore(createMemorySecureStorage());
  await sessionStore.getState().saveSession(SESSION);
  const api = createAuthenticatedClient(connection, sessionStore, USER_ID);
  const putProfile = () => api.PUT('/profile', { body: buildProfile({ dailyGoal: 35 }) });
  return { putProfile, sessionStore, requests: connection.requests };
}

afterEach(() => {
  jest.useRealTimers();
});

it('repeats a request, with its body, after refreshing the token', async () => {
  const { putProfile } = await createExpiredClient({
    'POST /auth/refresh': () => REFRESHED_SESSION,
  });

  expect((await putProfile()).data?.dailyGoal).toBe(35);
});

it('shares one refresh between concurrent requests', async () => {
  const { putProfile, requests } = await createExpiredClient({
    'POST /auth/refresh': () => REFRESHED_SESSION,
  });

  await Promise.all([putProfile(), putProfile(), putProfile()]);

  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['the network fails', {}],
  ['the server fails', { 'POST /auth/refresh': () => new ErrorResponse(500, 'internal_error') }],
])('stays signed in when %s during a refresh', async (_name, handlers) => {
  const { putProfile, sessionStore } = await createExpiredClient(handlers);

  await expect(putProfile()).rejects.toThrow();

  expect(sessionStore.getState().session).toEqual(SESSION);
});

it('ends the session when the refresh token is refused', async () => {
  const { putProfile, sessionStore } = await createExpiredClient({
    'POST /auth/refresh': () => new ErrorResponse(401, 'invalid_token'),
  });

  await expect(putProfile()).rejects.toThrow();

  expect(sessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
});

it('sends nothing once another user has signed in', async () => {
  const { putProfile, sessionStore, requests } = await createExpiredClient({});
  await sessionStore.getState().saveSession({ ...REFRESHED_SESSION, userId: 'another-user' });

  await expect(putProfile()).rejects.toThrow('signed out');

  expect(requests).toEqual([]);
});

it.each([
  [14_999, []],
  [15_000, [{ code: 'unreachable' }]],
])('after %i ms without a response, has the errors %j', async (durationMs, expectedErrors) => {
  jest.useFakeTimers();
  const api = createPublicClient({
    ...createStubConnection(),
    fetch: (_url, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  });
  const errors: unknown[] = [];
  api.GET('/health').catch((error) => errors.push(error));

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(errors).toMatchObject(expectedErrors);
});
