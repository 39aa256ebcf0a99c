import { formatCount } from '@/lib/format';

import type { ModuleProgress } from '../db/module-progress';

type Counts = Pick<ModuleProgress, 'questionCount' | 'openCount' | 'answeredCount'>;

export function describeModuleProgress({
  questionCount,
  openCount,
  answeredCount,
}: Counts): string {
  // After a plan lapses, more questions can be answered than are still open.
  const isFreeSample = openCount > 0 && openCount < questionCount && answeredCount <= openCount;

  if (isFreeSample) {
    return answeredCount > 0
      ? `${answeredCount} of ${openCount} free answered`
      : formatCount(openCount, 'free question');
  }
  return answeredCount > 0
    ? `${answeredCount} of ${questionCount} answered`
    : formatCount(questionCount, 'question');
}
