import { splitSearchTerms } from '../search-text';

it('reads a zero in a formula as the letter O', () => {
  expect(splitSearchTerms('Sp02 PaC02 HC03')).toEqual(['spo2', 'paco2', 'hco3']);
});

it('keeps the zeros of a number', () => {
  expect(splitSearchTerms('102 0.03 P0.1')).toEqual(['102', '0.03', 'p0.1']);
});

it('ignores invisible characters in pasted text', () => {
  expect(splitSearchTerms('\u200bbroncho\u00adspasm')).toEqual(['bronchospasm']);
});
