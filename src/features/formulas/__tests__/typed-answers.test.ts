import { getFormula } from './get-formula';
import { DEFAULT_CHOICES, DEFAULT_VALUES } from '../utils/default-values';
import { isDrillAnswerCorrect } from '../utils/drills';
import { parseFormulaForm } from '../utils/parse-formula-form';

it.each([
  ['fio2-for-target-pao2', '50', true],
  ['fio2-for-target-pao2', '50%', true],
  ['fio2-for-target-pao2', '0.5%', false],
  ['ie-ratio', '1:3', true],
  ['ie-ratio', '3:1', false],
  ['minute-ventilation', '7,5 l/min', true],
  ['minute-ventilation', '7.5 mL', false],
  ['time-constant', '50', false],
])('grades the %s answer %j as %s', (formulaId, answerText, expected) => {
  const drill = { formula: getFormula(formulaId), values: DEFAULT_VALUES };

  expect(isDrillAnswerCorrect(drill, answerText)).toBe(expected);
});

it('accepts a shunt of 8.3% rounded to a whole percentage', () => {
  const values = {
    ...DEFAULT_VALUES,
    capillaryOxygenContentMlPerDl: 18.5,
    arterialOxygenContentMlPerDl: 18,
    venousOxygenContentMlPerDl: 12.5,
  };

  expect(isDrillAnswerCorrect({ formula: getFormula('shunt-fraction'), values }, '8')).toBe(true);
});

it.each([
  ['2', true],
  ['12', false],
])('reports whether more typing can raise a plateau of %s above PEEP: %s', (text, expected) => {
  const { fields } = parseFormulaForm(getFormula('static-compliance'), {
    choices: DEFAULT_CHOICES,
    texts: { plateauPressureCmH2O: text, peepCmH2O: '14', tidalVolumeMl: '400' },
  });

  expect(fields[0]).toMatchObject({ name: 'plateauPressureCmH2O', isIncomplete: expected });
});
