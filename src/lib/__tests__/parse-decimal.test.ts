import { parseDecimal, parseDecimalCandidates } from '../parse-decimal';

it.each([
  ['7.28', 7.28],
  ['7,28', 7.28],
  ['.4', 0.4],
  [',4', 0.4],
  [' 55 ', 55],
  ['7.', 7],
  ['−2', -2],
  ['２０', 20],
  ['0,083', 0.083],
  ['1,000.5', 1000.5],
])('parses %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', '.', '7.2.8', '7,2,8', '1,00.5', '1e3', '0x10', 'Infinity', '5 5'])(
  'refuses %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it('refuses a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

it('refuses a comma that can separate either decimals or thousands', () => {
  expect(parseDecimal('2,200')).toBeNull();
});

it('lists both candidates for an ambiguous comma', () => {
  expect(parseDecimalCandidates('2,200')).toEqual([2.2, 2200]);
});
