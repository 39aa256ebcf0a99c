import { formatDecimal, formatHundredths } from '../decimals';

it.each([
  [2200, 0, '2,200'],
  [7.5, 2, '7.5'],
  [1.005, 2, '1.01'],
  [-3, 0, '−3'],
  [-0.2, 0, '0'],
])('formats %d to %d decimal places as %j', (value, decimalPlaces, expected) => {
  expect(formatDecimal(value, decimalPlaces)).toBe(expected);
});

it.each([
  [7.4, '7.40'],
  [7.349, '7.349'],
])('formats the pH %d as %j', (value, expected) => {
  expect(formatHundredths(value)).toBe(expected);
});
