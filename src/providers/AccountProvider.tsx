import { QueryClientProvider } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { type ReactNode, useEffect, useState } from 'react';

import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { deleteUserDatabase } from '@/db/user-database';
import { type Account, AccountContext } from '@/store/account-context';
import { type Runtime, useRuntime } from '@/store/runtime-context';
import { hideToast } from '@/store/toast-store';

import { openAccount } from './open-account';

/** Orders opening and closing, so that a database is closed before it is opened again. */
const lifecycleMutex = new Mutex();

function closeAccount(
  { services, sessionStore }: Runtime,
  opening: Promise<Account>,
): Promise<void> {
  const isDeleted = sessionStore.getState().endReason === 'deleted';

  return lifecycleMutex.runExclusive(async () => {
    const account = await opening;
    await account.close();
    if (isDeleted) await deleteUserDatabase(services.sqlite, account.userId);
  });
}

/** Holds the account of `userId` open. Key it on `userId`, so that no state outlives the account. */
export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const runtime = useRuntime();
  const [account, setAccount] = useState<Account | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = lifecycleMutex.runExclusive(() => openAccount(runtime, userId));
    opening.then(setAccount, setError);

    return () => {
      hideToast();
      void closeAccount(runtime, opening);
    };
  }, [runtime, userId]);

  if (error) throw error;
  if (!account) return <LoadingScreen />;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
