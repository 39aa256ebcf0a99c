import type { BlueprintSection, Track } from '@/api/types';
import { type Candidate, drawQuestionIds } from '@/features/practice/utils/draw-questions';
import { sumBy } from '@/lib/arrays';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import { BLUEPRINT_SECTIONS } from '@/lib/labels';
import { type RandomSource, shuffleItems } from '@/lib/random-draws';

export interface ExamCandidate extends Candidate {
  blueprint: BlueprintSection;
}

/** Divides `length` among the sections by their shares, rounding by largest remainder. */
export function calculateSectionQuotas(track: Track, length: number) {
  const { sectionWeights } = EXAM_BLUEPRINTS[track];
  const totalWeight = sumBy(BLUEPRINT_SECTIONS, (section) => sectionWeights[section]);
  const shares = BLUEPRINT_SECTIONS.map((section) => ({
    section,
    count: Math.floor((length * sectionWeights[section]) / totalWeight),
    remainder: (length * sectionWeights[section]) % totalWeight,
  }));

  const unassignedCount = length - sumBy(shares, (share) => share.count);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, unassignedCount);
  return shares.map((share) => ({
    section: share.section,
    count: roundedUpShares.includes(share) ? share.count + 1 : share.count,
  }));
}

/** Draws each section's quota, fills any shortfall from the rest of `pool`, and shuffles. */
export function sampleQuestionIds(
  pool: ExamCandidate[],
  { track, length }: { track: Track; length: number },
  random: RandomSource,
): string[] {
  const quotaIds = new Set(
    calculateSectionQuotas(track, length).flatMap(({ section, count }) => {
      const sectionPool = pool.filter(({ blueprint }) => blueprint === section);
      return drawQuestionIds(sectionPool, count, random);
    }),
  );
  if (quotaIds.size === length) return shuffleItems([...quotaIds], random);

  const remainingPool = pool.filter(({ id }) => !quotaIds.has(id));
  const shortfallIds = drawQuestionIds(remainingPool, length - quotaIds.size, random);
  return shuffleItems([...quotaIds, ...shortfallIds], random);
}
