import { keepPreviousData } from '@tanstack/react-query';

import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readModuleProgress } from '../db/module-progress';

export function useModuleProgress() {
  const scope = useQuestionScope();
  return useLocalQuery(['moduleProgress', scope], (db) => readModuleProgress(db, scope), {
    placeholderData: keepPreviousData,
  });
}
