import { calculateStreak } from '../utils/streak';

const THREE_DAYS = ['2027-03-01', '2027-03-02', '2027-03-03'];

it('is 0 without answers', () => {
  expect(calculateStreak([], '2027-03-04')).toEqual({
    current: 0,
    longest: 0,
    isActiveToday: false,
  });
});

it('keeps yesterday’s streak until today’s first answer', () => {
  expect(calculateStreak(THREE_DAYS, '2027-03-04')).toMatchObject({
    current: 3,
    isActiveToday: false,
  });
});

it('falls to 0 after a missed day', () => {
  expect(calculateStreak(THREE_DAYS, '2027-03-05').current).toBe(0);
});

it('keeps the longest streak after a missed day', () => {
  expect(calculateStreak(THREE_DAYS, '2027-03-05').longest).toBe(3);
});

it('restarts at 1 with the next answer', () => {
  expect(calculateStreak([...THREE_DAYS, '2027-03-05'], '2027-03-05').current).toBe(1);
});

it('continues across a leap day', () => {
  expect(calculateStreak(['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01').current).toBe(3);
});

it('ignores an answer that a wrong clock dated far ahead', () => {
  expect(calculateStreak([...THREE_DAYS, '2030-01-01'], '2027-03-03').current).toBe(3);
});
