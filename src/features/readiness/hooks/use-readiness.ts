import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readQuestionGroups } from '../db/first-attempts';
import { calculateReadiness } from '../utils/readiness';

export function useReadiness() {
  const scope = useQuestionScope();
  return useLocalQuery(['readiness', scope], async (db) =>
    calculateReadiness(await readQuestionGroups(db, scope), scope.track),
  );
}
