import type { QuestionFilters } from '@/db/question-conditions';
import { calculatePercent, formatCount, formatPercent } from '@/lib/format';
import { BLUEPRINT_SECTION_LABELS } from '@/lib/labels';

import type { ModuleCounts } from './attempt-counts';
import { countSectionShortfall, MIN_MODULE_ATTEMPT_COUNT, type Readiness } from './readiness';

const SESSION_LENGTH = 10;

export interface Recommendation {
  title: string;
  reason: string;
  moduleId?: string;
  filters: QuestionFilters;
  count: number;
}

function findMaxBy<Item>(items: Item[], getValue: (item: Item) => number): Item | undefined {
  return [...items].sort((first, second) => getValue(second) - getValue(first))[0];
}

/** The score points gained if the module's accuracy rose to `scorePercent`. */
function calculateGain(module: ModuleCounts, scorePercent: number): number {
  // Laplace smoothing: one miss is not 0%, and an unattempted module counts as 50%.
  const smoothedPercent = calculatePercent(module.correctCount + 1, module.attemptCount + 2);
  return module.examShare * (scorePercent - smoothedPercent);
}

function recommendModule(modules: ModuleCounts[], scorePercent: number): Recommendation | null {
  const module = findMaxBy(
    modules.filter(({ openCount }) => openCount > 0),
    (candidate) => calculateGain(candidate, scorePercent),
  );
  if (!module) return null;

  const share = `About ${Math.max(1, Math.round(100 * module.examShare))}% of a mock exam`;
  const accuracy = formatPercent(calculatePercent(module.correctCount, module.attemptCount));
  return {
    title: module.name,
    reason:
      module.attemptCount < MIN_MODULE_ATTEMPT_COUNT
        ? `${share}, and still mostly new to you.`
        : `${share}, and you get ${accuracy} right on the first try.`,
    moduleId: module.id,
    filters: { moduleIds: [module.id] },
    count: Math.min(SESSION_LENGTH, module.openCount),
  };
}

function recommendUnseenQuestions({ total, sections }: Readiness): Recommendation | null {
  if (total.unseenCount === 0) return null;

  const section = findMaxBy(
    sections.filter(({ unseenCount }) => unseenCount >= SESSION_LENGTH),
    countSectionShortfall,
  );
  if (section && total.attemptCount > 0 && countSectionShortfall(section) > 0) {
    return {
      title: BLUEPRINT_SECTION_LABELS[section.section],
      reason: `This section needs ${formatCount(countSectionShortfall(section), 'more answer')}.`,
      filters: { blueprints: [section.section] },
      count: SESSION_LENGTH,
    };
  }
  return {
    title: 'New questions',
    reason: 'Each one you haven’t seen counts toward an estimate.',
    filters: { blueprints: sections.map((counts) => counts.section) },
    count: Math.min(SESSION_LENGTH, total.unseenCount),
  };
}

/** Returns the practice session that would help most, or null if no open question would. */
export function recommendSession(readiness: Readiness): Recommendation | null {
  return readiness.estimate
    ? recommendModule(readiness.modules, readiness.estimate.range.scorePercent)
    : recommendUnseenQuestions(readiness);
}
