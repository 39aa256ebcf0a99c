import type { BlueprintSection, Track } from '@/api/types';

import { getExamHeadline, scoreExam, type TaggedItem } from '../utils/score-exam';

function buildItems(
  blueprint: BlueprintSection,
  correctCount: number,
  questionCount: number,
): TaggedItem[] {
  return Array.from({ length: questionCount }, (_, index) => ({
    blueprint,
    moduleName: `Module ${blueprint}`,
    answer: { correct: index < correctCount },
  }));
}

it('counts an unanswered question as wrong', () => {
  const unanswered: TaggedItem = { blueprint: 'I', moduleName: 'Module I', answer: undefined };

  expect(scoreExam('usCombined', [...buildItems('I', 3, 3), unanswered]).overall.percent).toBe(75);
});

it.each<[Track, number, number, boolean]>([
  ['usMultipleChoice', 105, 160, false],
  ['usMultipleChoice', 33, 50, true],
  ['usCombined', 120, 185, false],
  ['usCombined', 13, 20, true],
  ['canadian', 13, 20, false],
])(
  'compares %s, %i of %i, with the pass line unrounded',
  (track, correctCount, length, expected) => {
    expect(scoreExam(track, buildItems('I', correctCount, length)).overall.meetsPassLine).toBe(
      expected,
    );
  },
);

describe('with strong knowledge and weak clinical judgment', () => {
  const items = [...buildItems('I', 5, 5), ...buildItems('III', 4, 5), ...buildItems('DCJ', 3, 5)];

  it('scores the two parts of a combined exam', () => {
    expect(scoreExam('usCombined', items).parts).toMatchObject([
      { label: 'Knowledge', percent: 90, meetsPassLine: true },
      { label: 'Clinical judgment', percent: 60, meetsPassLine: false },
    ]);
  });

  it('does not let the overall score pass a combined exam', () => {
    expect(getExamHeadline(scoreExam('usCombined', items))).toBe('One part to work on');
  });

  it('scores a Canadian exam as one part', () => {
    expect(scoreExam('canadian', items).parts).toMatchObject([{ label: 'Overall', percent: 80 }]);
  });

  it('omits a section that has no questions', () => {
    expect(scoreExam('usCombined', items).sections.map(({ label }) => label)).toEqual([
      'Patient data',
      'Interventions',
      'Clinical judgment',
    ]);
  });

  it('lists the weakest module first', () => {
    expect(scoreExam('usCombined', items).modules.map(({ percent }) => percent)).toEqual([
      60, 80, 100,
    ]);
  });
});

it('does not fail a part that the filters left without questions', () => {
  expect(getExamHeadline(scoreExam('usCombined', buildItems('I', 4, 5)))).toBe(
    'You reached the pass line',
  );
});
