import { calculatePercent } from '@/lib/format';

import type { ModuleCounts } from './attempt-counts';
import { MIN_MODULE_ATTEMPT_COUNT } from './readiness';

/** Lists the attempted modules from the lowest accuracy, then those with too few attempts for one. */
export function rankModules(modules: ModuleCounts[]) {
  const measuredModules = modules
    .filter(({ attemptCount }) => attemptCount >= MIN_MODULE_ATTEMPT_COUNT)
    .map((module) => ({
      ...module,
      accuracyPercent: calculatePercent(module.correctCount, module.attemptCount),
    }))
    .sort((first, second) => first.accuracyPercent - second.accuracyPercent);
  const unmeasuredModules = modules
    .filter(({ attemptCount }) => attemptCount > 0 && attemptCount < MIN_MODULE_ATTEMPT_COUNT)
    .map((module) => ({ ...module, accuracyPercent: null }));

  return [...measuredModules, ...unmeasuredModules];
}
