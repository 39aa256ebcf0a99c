import type { MutateOptions, UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** Returns a `mutate` that ignores calls while one is pending, so that a double tap acts once. */
export function useExclusiveMutate<Result, Variables>({
  mutate,
}: UseMutationResult<Result, Error, Variables>) {
  // `isPending` changes only on the next render, which can come after the second tap.
  const isPendingRef = useRef(false);

  return (
    variables: Variables,
    options?: Pick<MutateOptions<Result, Error, Variables>, 'onSuccess'>,
  ) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutate(variables, {
      ...options,
      onSettled() {
        isPendingRef.current = false;
      },
    });
  };
}
