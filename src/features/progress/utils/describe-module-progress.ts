import { formatCount } from '@/lib/format';

import type { ModuleProgress } from '../db/module-progress';

type Counts = Pick<ModuleProgress, 'questionCount' | 'openCount' | 'answeredCount'>;

export function describeModuleProgress({
  questionCount,
  openCount,
  answeredCount,
}: Counts): string {
  const isFreeSample = openCount > 0 && openCount < questionCount;

  if (isFreeSample) {
    return answeredCount > 0
      ? `${answeredCount} of ${openCount} free answered`
      : formatCount(openCount, 'free question');
  }
  return answeredCount > 0
    ? `${answeredCount} of ${questionCount} answered`
    : formatCount(questionCount, 'question');
}
