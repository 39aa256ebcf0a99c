import type { ExamSession } from '@/api/types';

export function isScoredExam({ status }: Pick<ExamSession, 'status'>): boolean {
  return status === 'submitted' || status === 'expired';
}
