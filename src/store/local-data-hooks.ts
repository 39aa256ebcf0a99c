import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/connection';

import { useAccount } from './account-context';
import { showToast } from './toast-store';
import { useDeferredIsFocused } from './use-deferred-is-focused';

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
  const isFocused = useDeferredIsFocused();
  return useQuery({ ...options, queryKey, queryFn: () => read(db), subscribed: isFocused });
}

function showSaveError(): void {
  showToast({ message: 'That didn’t save. Check your free storage and try again.' });
}

/**
 * Writes to SQLite in one transaction, and tells the student if the write fails. It calls `onCommit`
 * at once, and succeeds after the queries have been read again.
 */
export function useLocalMutation<Result, Variables = void>(
  write: (tx: Database, variables: Variables) => Promise<Result>,
  onCommit?: (variables: Variables) => void,
) {
  const { runWrite } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) =>
      runWrite(
        (tx) => write(tx, variables),
        () => onCommit?.(variables),
      ),
    onError: showSaveError,
  });
}

/** Like `useLocalMutation`, without a pending state, whose changes would render the caller twice. */
export function useLocalWrite<Result, Variables>(
  write: (tx: Database, variables: Variables) => Promise<Result>,
  onCommit?: (result: Result) => void,
): (variables: Variables) => void {
  const { runWrite } = useAccount();
  return (variables) => {
    runWrite((tx) => write(tx, variables), onCommit).catch(showSaveError);
  };
}

/**
 * A `useLocalWrite` for the most frequent taps. On commit, `applyResult` updates the cached data of
 * `queryKey`, so the screen does not wait for a read.
 */
export function useWriteThrough<Data, Result, Variables>(
  queryKey: readonly unknown[],
  write: (tx: Database, variables: Variables) => Promise<Result>,
  applyResult: (data: Data, result: Result) => Data,
): (variables: Variables) => void {
  const { queryClient } = useAccount();
  return useLocalWrite(write, (result) => {
    queryClient.setQueryData<Data>(queryKey, (data) => data && applyResult(data, result));
  });
}
