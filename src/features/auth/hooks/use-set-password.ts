import { useMutation } from '@tanstack/react-query';

import { assertSuccess } from '@/api/api-error';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useRuntime } from '@/store/runtime-context';

/** `accessToken` is the one that the magic link yielded: the server refuses a refreshed one. */
export function useSetPassword(accessToken: string) {
  const { publicApi } = useRuntime();
  const mutation = useMutation({
    async mutationFn(password: string) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      assertSuccess(await publicApi.PUT('/account/password', { body: { password }, headers }));
    },
  });

  return {
    setPassword: useExclusiveMutate(mutation),
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
