import { useMutation } from '@tanstack/react-query';

import { assertSuccess } from '@/api/api-error';
import type { LinkPurpose } from '@/api/types';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useRuntime } from '@/store/runtime-context';

export function useRequestLink(purpose: LinkPurpose) {
  const { publicApi } = useRuntime();
  const mutation = useMutation({
    async mutationFn(email: string) {
      assertSuccess(await publicApi.POST('/auth/magic/request', { body: { email, purpose } }));
    },
  });

  return {
    requestLink: useExclusiveMutate(mutation),
    isSending: mutation.isPending,
    error: mutation.error,
  };
}
