import { keepPreviousData } from '@tanstack/react-query';

import { useQuestionScope } from '@/features/billing/hooks/use-access';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { useToday } from '@/lib/use-clock';
import { useLocalQuery } from '@/store/local-data-hooks';

import { readDashboard } from '../db/dashboard';

export function useDashboard() {
  const { dailyGoal, examDate } = useProfile();
  const inputs = { scope: useQuestionScope(), plan: { dailyGoal, examDate }, today: useToday() };
  return useLocalQuery(['dashboard', inputs], (db) => readDashboard(db, inputs), {
    placeholderData: keepPreviousData,
  });
}
