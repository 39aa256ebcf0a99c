import { Mutex } from 'async-mutex';
import createClient from 'openapi-fetch';

import type { SessionStore } from '@/store/session-store';

import { ApiError, getResponseData } from './api-error';
import { type ApiClient, type ApiConnection, createPublicClient, sendRequest } from './client';
import type { paths } from './schema';
import type { Session } from './types';

/** A client that acts for `userId` only, and refreshes an expired access token. */
export function createAuthenticatedClient(
  connection: ApiConnection,
  sessionStore: SessionStore,
  userId: string,
): ApiClient {
  const publicClient = createPublicClient(connection);
  const refreshMutex = new Mutex();

  function getSession(): Session {
    const { session } = sessionStore.getState();
    if (session?.userId !== userId)
      throw new ApiError('invalid_token', `User ${userId} is signed out.`);
    return session;
  }

  async function refreshSession(staleSession: Session): Promise<void> {
    // Another request has refreshed it while this one waited for the mutex.
    if (getSession() !== staleSession) return;

    const result = await publicClient.POST('/auth/refresh', {
      body: { refreshToken: staleSession.refreshToken },
    });
    if (getSession() !== staleSession) return;

    if (result.error?.code === 'invalid_token') await sessionStore.getState().endSession('expired');
    await sessionStore.getState().saveSession(getResponseData(result));
  }

  function sendWithToken(request: Request, { accessToken }: Session): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${accessToken}`);
    return sendRequest(connection, request);
  }

  return createClient<paths>({
    baseUrl: connection.apiUrl,
    async fetch(request) {
      const session = getSession();
      const response = await sendWithToken(request, session);
      if (response.status !== 401) return response;

      await refreshMutex.runExclusive(() => refreshSession(session));
      return sendWithToken(request, getSession());
    },
  });
}
