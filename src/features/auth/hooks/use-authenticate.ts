import { useMutation } from '@tanstack/react-query';

import { getResponseData } from '@/api/api-error';
import { useRuntime } from '@/store/runtime-context';

import type { Credentials } from '../utils/credential-schemas';

export function useAuthenticate(path: '/auth/login' | '/auth/signup') {
  const { publicApi, sessionStore } = useRuntime();

  return useMutation({
    async mutationFn(credentials: Credentials) {
      const session = getResponseData(await publicApi.POST(path, { body: credentials }));
      await sessionStore.getState().saveSession(session);
    },
  });
}
