import * as fc from 'fast-check';

import type { BlueprintSection, Track } from '@/api/types';
import { BLUEPRINT_SECTIONS, TRACKS } from '@/lib/labels';
import { createSeededRandom } from '@test/seeded-random';

import {
  calculateSectionQuotas,
  type ExamCandidate,
  sampleQuestionIds,
} from '../utils/sample-questions';

type SectionCounts = Record<BlueprintSection, number>;

interface Sample {
  sizes: SectionCounts;
  track: Track;
  length: number;
  seed: number;
}

const SHARES_OF_TOTAL: Record<Track, SectionCounts> = {
  usCombined: { I: 25 / 160, II: 25 / 160, III: 50 / 160, DCJ: 60 / 160 },
  usMultipleChoice: { I: 50 / 140, II: 20 / 140, III: 70 / 140, DCJ: 0 },
  canadian: { I: 25 / 160, II: 25 / 160, III: 50 / 160, DCJ: 60 / 160 },
};

/** Builds unseen questions with the ids `<section>-0`, `<section>-1` and so on. */
function buildPool(sizes: SectionCounts): ExamCandidate[] {
  return BLUEPRINT_SECTIONS.flatMap((blueprint) =>
    Array.from({ length: sizes[blueprint] }, (_, index) => ({
      id: `${blueprint}-${index}`,
      blueprint,
      lastAnsweredAt: null,
      isLastCorrect: null,
    })),
  );
}

function countInSection(ids: string[], section: BlueprintSection): number {
  return ids.filter((id) => id.startsWith(`${section}-`)).length;
}

it.each<[Track, number, number[]]>([
  ['usCombined', 185, [29, 29, 58, 69]],
  ['usCombined', 30, [5, 5, 9, 11]],
  ['usMultipleChoice', 160, [57, 23, 80, 0]],
  ['canadian', 160, [25, 25, 50, 60]],
])('divides a %s exam of %i by largest remainder', (track, length, expectedCounts) => {
  expect(calculateSectionQuotas(track, length).map(({ count }) => count)).toEqual(expectedCounts);
});

it('draws the unseen questions of each section first', () => {
  const pool = buildPool({ I: 9, II: 9, III: 9, DCJ: 9 }).map((candidate) =>
    candidate.id.endsWith('-4')
      ? candidate
      : { ...candidate, lastAnsweredAt: '2027-03-01T00:00:00.000Z', isLastCorrect: false },
  );

  const ids = sampleQuestionIds(pool, { track: 'usCombined', length: 4 }, createSeededRandom(1));

  expect(ids.sort()).toEqual(['DCJ-4', 'I-4', 'II-4', 'III-4']);
});

describe('for any pool, track and length', () => {
  const sectionSize = fc.oneof(fc.nat(10), fc.nat(150));
  const samples = fc.record({
    sizes: fc.record({ I: sectionSize, II: sectionSize, III: sectionSize, DCJ: sectionSize }),
    track: fc.constantFrom(...TRACKS),
    length: fc.integer({ min: 1, max: 185 }),
    seed: fc.nat(),
  });

  function drawIds({ sizes, seed, ...options }: Sample): string[] {
    return sampleQuestionIds(buildPool(sizes), options, createSeededRandom(seed));
  }

  function assertProperty(assertSample: (sample: Sample) => void): void {
    fc.assert(fc.property(samples, assertSample), { seed: 2027, numRuns: 300 });
  }

  it('repeats no question', () => {
    assertProperty((sample) => {
      const ids = drawIds(sample);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it('draws the requested length, or the whole of a smaller pool', () => {
    assertProperty((sample) => {
      expect(drawIds(sample)).toHaveLength(Math.min(sample.length, buildPool(sample.sizes).length));
    });
  });

  it('keeps each section within one question of its share when the pool allows', () => {
    assertProperty((sample) => {
      const getShare = (section: BlueprintSection) =>
        sample.length * SHARES_OF_TOTAL[sample.track][section];
      const sizes = { ...sample.sizes };
      for (const section of BLUEPRINT_SECTIONS) sizes[section] += Math.ceil(getShare(section));

      const ids = drawIds({ ...sample, sizes });

      for (const section of BLUEPRINT_SECTIONS)
        expect(Math.abs(countInSection(ids, section) - getShare(section))).toBeLessThan(1);
    });
  });

  it('leaves a section short of its share only when that section is exhausted', () => {
    assertProperty((sample) => {
      const ids = drawIds(sample);
      for (const section of BLUEPRINT_SECTIONS) {
        const share = Math.floor(sample.length * SHARES_OF_TOTAL[sample.track][section]);
        expect(countInSection(ids, section)).toBeGreaterThanOrEqual(
          Math.min(share, sample.sizes[section]),
        );
      }
    });
  });

  it('draws the same exam from the same random source', () => {
    assertProperty((sample) => {
      expect(drawIds(sample)).toEqual(drawIds(sample));
    });
  });
});
