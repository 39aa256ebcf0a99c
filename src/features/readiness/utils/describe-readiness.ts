import type { AccessLevel } from '@/features/billing/utils/access';
import { formatCount, formatPercent } from '@/lib/format';
import { BLUEPRINT_SECTION_LABELS } from '@/lib/labels';

import {
  countSectionShortfall,
  type Estimate,
  MIN_ATTEMPT_COUNT,
  MIN_SECTION_ATTEMPT_COUNT,
  type Readiness,
} from './readiness';
import type { ScoreRange } from './score-range';

const REQUIREMENT = `An estimate needs ${MIN_ATTEMPT_COUNT} different questions, with ${MIN_SECTION_ATTEMPT_COUNT} in each exam section.`;

export function formatScoreRange({ lowPercent, highPercent }: ScoreRange): string {
  return `${Math.floor(lowPercent)}–${formatPercent(highPercent)}`;
}

function compareWithPassLine({ lowPercent, highPercent }: ScoreRange, passLinePercent: number) {
  if (highPercent < passLinePercent) return 'below';
  return lowPercent < passLinePercent ? 'overlapping' : 'above';
}

/** Reports the least favorable of the whole exam and its parts, since each must reach the line. */
export function describeEstimate({ range, parts }: Estimate, passLinePercent: number): string {
  const comparison = compareWithPassLine(range, passLinePercent);
  const findPart = (expected: typeof comparison) =>
    parts.find((part) => compareWithPassLine(part.range, passLinePercent) === expected);
  const partBelow = findPart('below');
  const overlappingPart = findPart('overlapping');

  if (comparison === 'below') return 'Below the pass line for now';
  if (partBelow) return `${partBelow.name} is below the pass line`;
  if (comparison === 'overlapping') return 'Too close to call';
  if (overlappingPart) return `${overlappingPart.name} is too close to call`;
  return 'Above the pass line';
}

function describeUnreachableEstimate(openCount: number, accessLevel: AccessLevel): string {
  if (accessLevel === 'free') {
    return `${REQUIREMENT} The free plan has only ${openCount}, so you’d need full access.`;
  }
  return accessLevel === 'unverified'
    ? `${REQUIREMENT} Connect so that we can confirm your plan and reopen them.`
    : `${REQUIREMENT} There aren’t enough on this phone yet.`;
}

/** Says what is still needed while `readiness` has no estimate. */
export function describeShortfall(readiness: Readiness, accessLevel: AccessLevel): string {
  const { total, sections, remainingCount, isReachable } = readiness;
  if (!isReachable) return describeUnreachableEstimate(total.openCount, accessLevel);
  if (total.attemptCount === 0) return REQUIREMENT;

  const instruction = `Answer ${formatCount(remainingCount, 'new question')} to see your estimate`;
  const shortfalls = sections
    .filter((counts) => countSectionShortfall(counts) > 0)
    .map(
      (counts) => `${countSectionShortfall(counts)} in ${BLUEPRINT_SECTION_LABELS[counts.section]}`,
    );
  if (shortfalls.length === 0) return `${instruction}.`;

  const list = [shortfalls.slice(0, -1).join(', '), shortfalls.at(-1)]
    .filter(Boolean)
    .join(' and ');
  return `${instruction}, with at least ${list}.`;
}
