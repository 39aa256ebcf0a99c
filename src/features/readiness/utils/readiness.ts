import type { Track } from '@/api/types';
import { sumBy } from '@/lib/arrays';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';

import {
  type AttemptCounts,
  countAttempts,
  type QuestionGroup,
  type SectionCounts,
} from './attempt-counts';
import { estimateScoreRange, type ScoreRange } from './score-range';

export const MIN_ATTEMPT_COUNT = 50;
export const MIN_SECTION_ATTEMPT_COUNT = 5;
/** With fewer first attempts, a module's accuracy is not shown. */
export const MIN_MODULE_ATTEMPT_COUNT = 5;

export interface Estimate {
  range: ScoreRange;
  /** The parts that must each reach the pass line. Empty for an exam that is scored as a whole. */
  parts: { name: string; range: ScoreRange }[];
}

export function countSectionShortfall({ attemptCount }: AttemptCounts): number {
  return Math.max(0, MIN_SECTION_ATTEMPT_COUNT - attemptCount);
}

function estimateExam(sections: SectionCounts[], track: Track): Estimate {
  return {
    range: estimateScoreRange(sections),
    parts: EXAM_BLUEPRINTS[track].parts.map((part) => ({
      name: part.name,
      range: estimateScoreRange(sections.filter(({ section }) => part.sections.includes(section))),
    })),
  };
}

export function calculateReadiness(groups: QuestionGroup[], track: Track) {
  const { total, sections, modules } = countAttempts(groups, track);
  const remainingCount = Math.max(
    MIN_ATTEMPT_COUNT - total.attemptCount,
    sumBy(sections, countSectionShortfall),
  );

  return {
    total,
    sections,
    modules,
    /** The fewest further first attempts that give an estimate. */
    remainingCount,
    /** Whether the open questions are enough for an estimate. */
    isReachable:
      total.unseenCount >= remainingCount &&
      sections.every((section) => section.unseenCount >= countSectionShortfall(section)),
    estimate: remainingCount === 0 ? estimateExam(sections, track) : null,
  };
}

export type Readiness = ReturnType<typeof calculateReadiness>;
