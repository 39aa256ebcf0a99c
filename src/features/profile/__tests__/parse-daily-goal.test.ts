import { parseDailyGoal } from '../utils/daily-goal';

it.each([
  ['4', null],
  ['5', 5],
  ['200', 200],
  ['201', null],
  ['20,5', null],
  ['', null],
])('parses the goal %j as %p', (text, expected) => {
  expect(parseDailyGoal(text)).toBe(expected);
});
