import { useLocalQuery } from '@/store/local-data-hooks';

import { readExamInProgress } from '../db/exam-summaries';

export function useExamInProgress() {
  return useLocalQuery(['examInProgress'], readExamInProgress);
}
