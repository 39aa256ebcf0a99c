import { useExamExpiry } from '@/features/exam/hooks/use-exam-expiry';
import { useExamReconciliation } from '@/features/exam/hooks/use-exam-reconciliation';

/** Renders nothing, so that its queries and its clock re-render no screen. */
export function ExamMonitor() {
  useExamExpiry();
  useExamReconciliation();
  return null;
}
