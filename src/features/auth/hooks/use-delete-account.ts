import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { assertSuccess, hasErrorCode } from '@/api/api-error';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useAccount } from '@/store/account-context';
import { useRuntime } from '@/store/runtime-context';

/** Ending the session as `deleted` makes the account provider delete the local database. */
export function useDeleteAccount() {
  const { api } = useAccount();
  const { sessionStore } = useRuntime();
  const mutation = useMutation({
    async mutationFn() {
      assertSuccess(await api.DELETE('/account'));
      await sessionStore.getState().endSession('deleted');
    },
  });

  const isDeletionUnconfirmed = hasErrorCode(mutation.error, 'unreachable');
  useEffect(() => {
    if (isDeletionUnconfirmed) sessionStore.setState({ isDeletionUnconfirmed });
  }, [sessionStore, isDeletionUnconfirmed]);
  useEffect(() => () => sessionStore.setState({ isDeletionUnconfirmed: false }), [sessionStore]);

  return {
    deleteAccount: useExclusiveMutate(mutation),
    isDeleting: mutation.isPending,
    error: mutation.error,
  };
}
