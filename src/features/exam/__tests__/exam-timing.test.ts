import {
  calculateExamDurationMs,
  calculatePaceMinutes,
  calculateTimeUsedMs,
  isOverdue,
} from '../utils/exam-timing';
import { formatCountdown, formatDuration } from '../utils/format-time';

it.each([
  [30, '36 min'],
  [80, '1 h 36 min'],
  [160, '3 h 12 min'],
  [185, '3 h 42 min'],
])('allows %i questions %s', (questionCount, expected) => {
  expect(formatDuration(calculateExamDurationMs(questionCount))).toBe(expected);
});

it.each([
  [13_320_000, '3:42:00'],
  [3_600_000, '1:00:00'],
  [3_599_000, '59:59'],
  [2_159_001, '36:00'],
  [1, '0:01'],
  [0, '0:00'],
])('shows %i ms left as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  ['2027-03-10T09:35:59.999Z', false],
  ['2027-03-10T09:36:00.000Z', true],
])('at %s, an exam that ends at 09:36 is overdue: %s', (now, expected) => {
  expect(isOverdue({ endsAt: '2027-03-10T09:36:00.000Z' }, new Date(now))).toBe(expected);
});

it('never finds an untimed exam overdue', () => {
  expect(isOverdue({ endsAt: null }, new Date('2099-01-01'))).toBe(false);
});

it.each([
  [1_008_000, -1],
  [1_009_000, 0],
  [1_151_000, 0],
  [1_400_000, 5],
])('puts %i ms left for 15 questions at a pace of %i minutes', (remainingMs, expected) => {
  expect(calculatePaceMinutes(remainingMs, 15)).toBe(expected);
});

describe('time used', () => {
  const times = { startedAt: '2027-03-10T09:00:00.000Z', submittedAt: '2027-03-10T12:01:00.000Z' };
  const answerTimestamps = ['2027-03-10T12:00:00.000Z', '2027-03-10T09:02:00.000Z'];

  it('includes the breaks of a timed exam', () => {
    expect(calculateTimeUsedMs({ ...times, timed: true }, answerTimestamps)).toBe(181 * 60_000);
  });

  it('caps each break of an untimed exam at 10 minutes', () => {
    expect(calculateTimeUsedMs({ ...times, timed: false }, answerTimestamps)).toBe(13 * 60_000);
  });
});
