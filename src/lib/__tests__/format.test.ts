import { formatCount, formatPercent, insertNoBreakSpaces } from '../format';

it.each([
  [1, '1 question'],
  [0, '0 questions'],
  [1200, '1,200 questions'],
])('formats a count of %i', (count, expected) => {
  expect(formatCount(count, 'question')).toBe(expected);
});

it('rounds a percentage down', () => {
  expect(formatPercent(64.99)).toBe('64%');
});

it('joins a value to its unit with no-break spaces', () => {
  expect(insertNoBreakSpaces('2 gases at 64 mm Hg')).toBe('2 gases at 64\u00a0mm\u00a0Hg');
});
