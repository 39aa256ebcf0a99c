import { parseDecimal } from '../parse-decimal';

it.each([
  ['7.28', 7.28],
  ['7,28', 7.28],
  ['.4', 0.4],
  [' 55 ', 55],
  ['7.', 7],
  ['−2', -2],
  ['２０', 20],
])('parses %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', '.', '7.2.8', '1,000.5', '1e3', '0x10', 'Infinity', '5 5'])(
  'refuses %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
