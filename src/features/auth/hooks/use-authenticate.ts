import { useMutation } from '@tanstack/react-query';

import { getResponseData } from '@/api/api-error';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useRuntime } from '@/store/runtime-context';

import type { Credentials } from '../utils/credential-schemas';

export function useAuthenticate(path: '/auth/login' | '/auth/signup') {
  const { publicApi, sessionStore } = useRuntime();
  const mutation = useMutation({
    async mutationFn(credentials: Credentials) {
      const session = getResponseData(await publicApi.POST(path, { body: credentials }));
      await sessionStore.getState().saveSession(session);
    },
  });

  return {
    sendCredentials: useExclusiveMutate(mutation),
    isSending: mutation.isPending,
    error: mutation.error,
  };
}
