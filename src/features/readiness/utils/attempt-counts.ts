import type { BlueprintSection, Track } from '@/api/types';
import { sumBy } from '@/lib/arrays';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import { BLUEPRINT_SECTIONS } from '@/lib/labels';

export interface QuestionGroup {
  moduleId: string;
  moduleName: string;
  section: BlueprintSection;
  firstResult: 'correct' | 'incorrect' | 'unseen';
  questionCount: number;
  openCount: number;
}

export interface AttemptCounts {
  questionCount: number;
  attemptCount: number;
  correctCount: number;
  openCount: number;
  /** Open questions that have no first attempt yet. */
  unseenCount: number;
}

export interface SectionCounts extends AttemptCounts {
  section: BlueprintSection;
  /** The section's number of scored items in the blueprint. */
  weight: number;
}

export interface ModuleCounts extends AttemptCounts {
  id: string;
  name: string;
  /** The expected fraction of a simulated exam that is drawn from the module. */
  examShare: number;
}

function sumGroups(groups: QuestionGroup[]): AttemptCounts {
  const attempted = groups.filter(({ firstResult }) => firstResult !== 'unseen');
  const correct = groups.filter(({ firstResult }) => firstResult === 'correct');
  const unseen = groups.filter(({ firstResult }) => firstResult === 'unseen');
  return {
    questionCount: sumBy(groups, (group) => group.questionCount),
    attemptCount: sumBy(attempted, (group) => group.questionCount),
    correctCount: sumBy(correct, (group) => group.questionCount),
    openCount: sumBy(groups, (group) => group.openCount),
    unseenCount: sumBy(unseen, (group) => group.openCount),
  };
}

function sumSection(groups: QuestionGroup[], section: BlueprintSection): AttemptCounts {
  return sumGroups(groups.filter((group) => group.section === section));
}

function calculateExamShare(moduleGroups: QuestionGroup[], sections: SectionCounts[]): number {
  const expectedItemCount = sumBy(
    sections.filter(({ questionCount }) => questionCount > 0),
    ({ section, weight, questionCount }) =>
      (weight * sumSection(moduleGroups, section).questionCount) / questionCount,
  );
  return expectedItemCount / sumBy(sections, ({ weight }) => weight);
}

/** Totals `allGroups` overall, by section and by module, without the sections that `track` omits. */
export function countAttempts(allGroups: QuestionGroup[], track: Track) {
  const { sectionWeights } = EXAM_BLUEPRINTS[track];
  const groups = allGroups.filter(({ section }) => sectionWeights[section] > 0);

  const sections: SectionCounts[] = BLUEPRINT_SECTIONS.map((section) => ({
    section,
    weight: sectionWeights[section],
    ...sumSection(groups, section),
  })).filter(({ weight }) => weight > 0);

  const moduleNames = new Map(groups.map(({ moduleId, moduleName }) => [moduleId, moduleName]));
  const modules: ModuleCounts[] = [...moduleNames].map(([id, name]) => {
    const moduleGroups = groups.filter(({ moduleId }) => moduleId === id);
    const examShare = calculateExamShare(moduleGroups, sections);
    return { id, name, examShare, ...sumGroups(moduleGroups) };
  });

  return { total: sumGroups(groups), sections, modules };
}
