import { keepPreviousData } from '@tanstack/react-query';

import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useToday } from '@/lib/use-clock';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readMilestoneOverview } from '../db/milestone-overview';

export function useMilestoneOverview() {
  const scope = useQuestionScope();
  const today = useToday();
  return useLocalQuery(
    ['milestoneOverview', scope, today],
    (db) => readMilestoneOverview(db, scope, today),
    { placeholderData: keepPreviousData },
  );
}
