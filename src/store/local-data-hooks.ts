import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/db/connection';

import { useAccount } from './account-context';
import { showToast } from './toast-store';

type LocalQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'placeholderData' | 'gcTime' | 'enabled'
>;

/**
 * Reads from SQLite. Every write and every sync invalidates all queries: the focused screen reads
 * again at once, and a covered screen when it regains focus. `queryKey` holds every input of `read`.
 */
export function useLocalQuery<Data>(
  queryKey: readonly unknown[],
  read: (db: Database) => Promise<Data>,
  options?: LocalQueryOptions<NoInfer<Data>>,
) {
  const { db } = useAccount();
  const isFocused = useIsFocused();
  return useQuery({ ...options, queryKey, queryFn: () => read(db), subscribed: isFocused });
}

/** Writes to SQLite in one transaction, and tells the student if the write fails. */
export function useLocalMutation<Result, Variables = void>(
  write: (tx: Database, variables: Variables) => Promise<Result>,
) {
  const { runWrite } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) => runWrite((tx) => write(tx, variables)),
    onError: () =>
      showToast({ message: 'That didn’t save. Check your free storage and try again.' }),
  });
}
