import { parseNumberInput } from '../number-input';

const PACO2 = { label: 'PaCO₂', unit: 'mm Hg', min: 10, max: 150 };
const PEEP = { label: 'PEEP', unit: 'cm H₂O', min: 0, max: 50 };
const PRESSURE = { label: 'Pressure', unit: 'psig', min: 50, max: 3000 };
const HEIGHT = { label: 'Height', unit: 'cm', min: 122, max: 229 };
const FIO2 = { label: 'FiO₂', min: 0.21, max: 1, isFraction: true };

it.each([
  ['55 mm Hg', 55, PACO2],
  ['55MMHG', 55, PACO2],
  ['55 m', 55, PACO2],
  ['5 cmH2O', 5, PEEP],
  ['\u200e55\u00a0\n', 55, PACO2],
  ['2 200 psi', 2200, PRESSURE],
  ['2\u202f200,5', 2200.5, PRESSURE],
  ['40%', 0.4, FIO2],
  ['21 %', 0.21, FIO2],
])('parses %j as %d', (text, value, input) => {
  expect(parseNumberInput(text, input)).toEqual({ value });
});

it.each([
  ['12 kPa', 'Enter a number (mm Hg).', PACO2],
  ['55%', 'Enter a number (mm Hg).', PACO2],
  ['–5', 'PEEP must be from 0 to 50.', PEEP],
  ['0.4%', 'FiO₂ must be from 0.21 to 1.0.', FIO2],
  ['28.5', 'FiO₂ must be from 0.21 to 1.0. For 28.5%, enter 0.285.', FIO2],
])('refuses %j with %j', (text, expected, input) => {
  expect(parseNumberInput(text, input).error).toBe(expected);
});

it.each([
  ['1', '170', HEIGHT],
  ['2,', '2,200', PRESSURE],
])('defers the error for %j, which is the start of %s', (text, _completeText, input) => {
  expect(parseNumberInput(text, input).isIncomplete).toBe(true);
});
