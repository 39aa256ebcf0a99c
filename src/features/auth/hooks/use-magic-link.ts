import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useRuntime } from '@/store/runtime-context';

import { openMagicLink } from '../api/open-magic-link';

/** Opens the link on mount. */
export function useMagicLink(code: string) {
  const runtime = useRuntime();
  const mutation = useMutation({
    mutationFn: (canSwitchAccounts: boolean) => openMagicLink(runtime, code, canSwitchAccounts),
  });
  const { mutate, data: result, error, variables: canSwitchAccounts = false } = mutation;
  const mutateExclusively = useExclusiveMutate(mutation);

  useEffect(() => mutate(false), [mutate]);

  return {
    result,
    error,
    retryLink: () => mutateExclusively(canSwitchAccounts),
    switchAccounts: () => mutateExclusively(true),
  };
}
