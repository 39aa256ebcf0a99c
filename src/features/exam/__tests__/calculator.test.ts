import {
  applyKey,
  type CalculatorKey,
  formatDisplay,
  INITIAL_CALCULATOR_STATE,
} from '../utils/calculator';

const KEYS: CalculatorKey[] = [
  '0',
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '.',
  '+',
  '−',
  '×',
  '÷',
  '=',
  'clear',
  'delete',
];

/** Presses the key that starts with each character of `sequence`: "c" clears and "d" deletes. */
function pressKeys(sequence: string) {
  const keys = [...sequence].flatMap((character) =>
    KEYS.filter((key) => key.startsWith(character)),
  );
  return formatDisplay(keys.reduce(applyKey, INITIAL_CALCULATOR_STATE));
}

it.each([
  ['multiplies and divides before it subtracts', '713×.21−40÷.8=', '99.73'],
  ['divides from left to right', '100÷5÷2=', '10'],
  ['hides binary rounding error', '.1+.2=', '0.3'],
  ['continues from a result at full precision', '1÷3=×3=', '1'],
  ['continues from a negative result', '2−5=×2=', '-6'],
  ['starts over on a digit after a result', '1+1=7', '7'],
  ['keeps the result on a second equals', '2+3==', '5'],
  ['uses the last of two operators', '6+×2=', '12'],
  ['ignores a trailing operator', '6×=', '6'],
  ['starts from 0 on a leading operator', '−4=', '-4'],
  ['ignores a second decimal point', '1.2.5', '1.25'],
  ['drops leading zeros', '007', '7'],
  ['limits an operand to 10 characters', '123456789012', '1234567890'],
  ['deletes a digit', '125d', '12'],
  ['deletes an operator', '12+d3', '123'],
  ['deletes the sign along with the last digit', '2−5=×dd+1=', '1'],
  ['clears everything', '12+3c', '0'],
  ['refuses to divide by zero', '5÷0=', 'Can’t divide by 0'],
  ['recovers after dividing by zero', '5÷0=+2=', '2'],
])('%s', (_name, sequence, expectedValue) => {
  expect(pressKeys(sequence).value).toBe(expectedValue);
});

it('shows the expression above its result', () => {
  expect(pressKeys('500÷20=')).toEqual({ expression: '500 ÷ 20 =', value: '25' });
});
