import { calculateGaugePosition } from '../utils/gauge-position';

it.each([
  [10, 0],
  [35, 0.4],
  [45, 0.6],
  [55, 0.8],
  [150, 1],
])('positions a PaCO₂ of %d at %d', (value, expected) => {
  expect(calculateGaugePosition(value, { min: 35, max: 45 })).toBeCloseTo(expected);
});
