import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/store/runtime-context';

/** Signs out on this device at once, then revokes the session if the server can be reached. */
export function useSignOut() {
  const { publicApi, sessionStore } = useRuntime();

  return useMutation({
    async mutationFn() {
      const { session, endSession } = sessionStore.getState();
      await endSession('signedOut');
      if (session)
        await publicApi.POST('/auth/logout', { body: { refreshToken: session.refreshToken } });
    },
  });
}
