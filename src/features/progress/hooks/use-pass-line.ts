import { useProfile } from '@/features/profile/hooks/use-profile';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';

export function usePassLinePercent(): number {
  return EXAM_BLUEPRINTS[useProfile().track].passLinePercent;
}
