import type { ExamSession } from '@/api/types';

type SummaryField = 'id' | 'status' | 'track' | 'length' | 'scorePct' | 'startedAt' | 'endsAt';

export interface ExamSummary extends Pick<ExamSession, SummaryField> {
  /** Whether the exam was started on this device. */
  isStartedHere: boolean;
  answeredCount: number;
  correctCount: number;
}
