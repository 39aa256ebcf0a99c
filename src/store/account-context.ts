import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/api/client';
import type { Entitlement } from '@/api/types';
import type { Database } from '@/db/connection';
import type { BackgroundTask } from '@/lib/background-task';
import type { Billing } from '@/services/billing';

export type CachedEntitlement = Entitlement & { lastCheckedAt: string };

export interface EntitlementState {
  entitlement: CachedEntitlement | null;
}

/** What lives as long as one user is signed in. None of it outlives a sign-out. */
export interface Account {
  userId: string;
  db: Database;
  api: ApiClient;
  billing: Billing;
  queryClient: QueryClient;
  entitlementStore: StoreApi<EntitlementState>;
  /** Pushes and pulls the profile and the records. */
  recordSync: BackgroundTask;
  /** Checks the entitlement, then downloads content. */
  contentSync: BackgroundTask;
  syncAll: () => Promise<void>;
  /** Runs `write` in a transaction, calls `onCommit`, schedules a push and refreshes the queries. */
  runWrite: <Result>(
    write: (tx: Database) => Promise<Result>,
    onCommit?: (result: Result) => void,
  ) => Promise<Result>;
  close: () => Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider.');
  return account;
}
