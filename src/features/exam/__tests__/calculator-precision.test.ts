import {
  applyKey,
  type CalculatorKey,
  formatDisplay,
  INITIAL_CALCULATOR_STATE,
} from '../utils/calculator';

it.each<[CalculatorKey[], string]>([
  [['.', '1', '+', '.', '2', '−', '.', '3', '='], '0'],
  [['.', '7', '×', '3', '=', '−', '2', '.', '1', '='], '0'],
  [['1', '÷', '3', '+', '1', '=', '×', '3', '='], '4'],
  [['0', '+', '0', '='], '0'],
])('shows no binary error after %j', (keys, expected) => {
  expect(formatDisplay(keys.reduce(applyKey, INITIAL_CALCULATOR_STATE)).value).toBe(expected);
});
