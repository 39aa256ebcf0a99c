import { parseNumberInput } from '../number-input';

const PH = { label: 'pH', min: 6.8, max: 7.8 };
const PRESSURE = { label: 'Pressure', min: 50, max: 3000 };

it('reports no error for an empty field', () => {
  expect(parseNumberInput(' ', PH)).toEqual({});
});

it('refuses text that is not a number', () => {
  expect(parseNumberInput('abc', PH)).toEqual({ error: 'Enter a number.', isIncomplete: false });
});

it.each([
  ['7,285', 7.285, PH],
  ['2,200', 2200, PRESSURE],
])('parses %j as %d, its only candidate within the limits', (text, value, input) => {
  expect(parseNumberInput(text, input)).toEqual({ value });
});

it('asks which number is meant when both candidates are within the limits', () => {
  expect(parseNumberInput('2,200', { ...PRESSURE, min: 0 })).toEqual({
    error: 'Is that 2200 or 2.2? Retype it.',
  });
});

it.each([
  ['6', true, PH],
  ['6.7', false, PH],
  ['8', false, PH],
  ['2', true, PRESSURE],
  ['2,2', true, PRESSURE],
  ['3001', false, PRESSURE],
])('reports whether more typing can correct %j: %s', (text, expected, input) => {
  expect(parseNumberInput(text, input).isIncomplete).toBe(expected);
});
