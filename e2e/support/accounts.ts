import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import { getResponseData } from '@/api/api-error';
import type { paths } from '@/api/schema';
import type { Profile } from '@/api/types';

import { getApiUrl } from './scratch-server';

export const PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `student-${randomUUID().slice(0, 8)}@example.com`;
}

interface AccountOptions {
  apiUrl?: string;
  isPaid?: boolean;
  profile?: Partial<Profile>;
}

/** Creates an onboarded account through the API, and returns it with a client that acts for it. */
export async function createAccount({
  apiUrl: baseUrl = getApiUrl(),
  isPaid = false,
  profile,
}: AccountOptions = {}) {
  const email = generateEmail();
  const session = getResponseData(
    await createClient<paths>({ baseUrl }).POST('/auth/signup', {
      body: { email, password: PASSWORD },
    }),
  );
  const api = createClient<paths>({
    baseUrl,
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });

  const now = new Date().toISOString();
  const body = {
    ...getResponseData(await api.GET('/profile')),
    onboardedAt: now,
    updatedAt: now,
    ...profile,
  };
  getResponseData(await api.PUT('/profile', { body }));
  if (isPaid) getResponseData(await api.POST('/entitlement', { body: { receipt: 'fake:annual' } }));

  return { email, api };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;
