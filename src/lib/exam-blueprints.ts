import type { BlueprintSection, Track } from '@/api/types';

interface ExamBlueprint {
  /** The number of scored items in each section. */
  sectionWeights: Record<BlueprintSection, number>;
  passLinePercent: number;
  /** The parts that must each reach the pass line. Empty for an exam that is scored as a whole. */
  parts: { name: string; sections: BlueprintSection[] }[];
}

const COMBINED_SECTION_WEIGHTS = { I: 25, II: 25, III: 50, DCJ: 60 };

export const EXAM_BLUEPRINTS: Record<Track, ExamBlueprint> = {
  usCombined: {
    sectionWeights: COMBINED_SECTION_WEIGHTS,
    passLinePercent: 65,
    parts: [
      { name: 'Knowledge', sections: ['I', 'II', 'III'] },
      { name: 'Clinical judgment', sections: ['DCJ'] },
    ],
  },
  usMultipleChoice: {
    sectionWeights: { I: 50, II: 20, III: 70, DCJ: 0 },
    passLinePercent: 66,
    parts: [],
  },
  // Borrowed from the US exams: the bank is not tagged to the Canadian blueprint.
  canadian: { sectionWeights: COMBINED_SECTION_WEIGHTS, passLinePercent: 66, parts: [] },
};
