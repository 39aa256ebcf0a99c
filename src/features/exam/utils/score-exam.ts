import type { Answer, BlueprintSection, Track } from '@/api/types';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import { calculatePercent } from '@/lib/format';
import { BLUEPRINT_SECTION_LABELS, BLUEPRINT_SECTIONS } from '@/lib/labels';

export interface TaggedItem {
  blueprint: BlueprintSection;
  moduleName: string;
  answer: Pick<Answer, 'correct'> | undefined;
}

export interface Score {
  label: string;
  correctCount: number;
  questionCount: number;
  /** Unrounded. */
  percent: number;
  meetsPassLine: boolean;
}

/** Scores the whole exam and each group that has questions. An unanswered question is wrong. */
export function scoreExam(track: Track, items: TaggedItem[]) {
  const { passLinePercent, parts } = EXAM_BLUEPRINTS[track];

  function scoreGroup(label: string, isInGroup: (item: TaggedItem) => boolean): Score {
    const groupItems = items.filter(isInGroup);
    const correctCount = groupItems.filter(({ answer }) => answer?.correct).length;
    const percent = calculatePercent(correctCount, groupItems.length);
    const meetsPassLine = percent >= passLinePercent;
    return { label, correctCount, questionCount: groupItems.length, percent, meetsPassLine };
  }

  const overall = scoreGroup('Overall', () => true);
  const partScores = parts.map(({ name, sections }) =>
    scoreGroup(name, ({ blueprint }) => sections.includes(blueprint)),
  );
  const sections = BLUEPRINT_SECTIONS.map((section) =>
    scoreGroup(BLUEPRINT_SECTION_LABELS[section], ({ blueprint }) => blueprint === section),
  );
  const modules = [...new Set(items.map(({ moduleName }) => moduleName))].map((name) =>
    scoreGroup(name, ({ moduleName }) => moduleName === name),
  );

  return {
    passLinePercent,
    overall,
    /** The scores that must each meet the pass line. */
    parts: parts.length > 0 ? partScores.filter(hasQuestions) : [overall],
    sections: sections.filter(hasQuestions),
    /** Weakest first. */
    modules: modules.sort((first, second) => first.percent - second.percent),
  };
}

export type ExamScores = ReturnType<typeof scoreExam>;

function hasQuestions({ questionCount }: Score): boolean {
  return questionCount > 0;
}

export function getExamHeadline({ parts }: ExamScores): string {
  const failedPartCount = parts.filter(({ meetsPassLine }) => !meetsPassLine).length;
  if (failedPartCount === 0) return 'You reached the pass line';
  return failedPartCount < parts.length ? 'One part to work on' : 'Not at the pass line yet';
}
