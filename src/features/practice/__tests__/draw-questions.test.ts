import { drawQuestionIds } from '../utils/draw-questions';

const CANDIDATES = [
  { id: 'recent', lastAnsweredAt: '2027-03-05T00:00:00.000Z', isLastCorrect: true },
  { id: 'old', lastAnsweredAt: '2027-03-01T00:00:00.000Z', isLastCorrect: true },
  { id: 'missed', lastAnsweredAt: '2027-03-09T00:00:00.000Z', isLastCorrect: false },
  { id: 'unseen', lastAnsweredAt: null, isLastCorrect: null },
];

it('draws unseen, then missed, then least recently seen questions', () => {
  expect(drawQuestionIds(CANDIDATES, 10, () => 0.5)).toEqual(['unseen', 'missed', 'old', 'recent']);
});

it('draws no more than the requested count', () => {
  expect(drawQuestionIds(CANDIDATES, 2, () => 0.5)).toHaveLength(2);
});
