import { searchFormulas } from '../utils/formula-catalog';

it.each([
  ['RSBI', ['rapid-shallow-breathing-index']],
  ['P/F', ['pf-ratio']],
  ['hco3', ['anion-gap', 'winters-formula']],
  ["winter's", ['winters-formula']],
  ['  COMPLIANCE   static ', ['static-compliance']],
  ['a-a', ['alveolar-arterial-gradient']],
  ['100%', []],
  ['"', []],
])('finds for %j the formulas %j', (query, expected) => {
  const formulas = searchFormulas(query).flatMap((group) => group.formulas);

  expect(formulas.map(({ id }) => id)).toEqual(expected);
});

it('omits the groups without a match', () => {
  expect(searchFormulas('peep').map(({ title }) => title)).toEqual(['Lung mechanics']);
});
