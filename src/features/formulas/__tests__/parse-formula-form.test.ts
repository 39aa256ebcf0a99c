import { assert, constantFrom, double, oneof, property, record } from 'fast-check';

import { getFormula } from './get-formula';
import { DEFAULT_CHOICES } from '../utils/default-values';
import { FORMULAS } from '../utils/formula-catalog';
import { NUMBER_INPUTS, type NumberInputName } from '../utils/formula-inputs';
import { buildFormulaForm, type FormulaForm, parseFormulaForm } from '../utils/parse-formula-form';
import { solveFormula } from '../utils/solve-formula';

/** The shared constants make equal values, and so zero differences, likely. */
function createTextArbitrary(name: NumberInputName) {
  const { min, max } = NUMBER_INPUTS[name];
  return oneof(constantFrom(min, max, 0, 1, 20, 30), double({ min, max })).map(String);
}

function listErrors(formulaId: string, texts: FormulaForm['texts'], choices = DEFAULT_CHOICES) {
  const formula = getFormula(formulaId);
  const exampleTexts = buildFormulaForm(formula).texts;
  const { fields } = parseFormulaForm(formula, { choices, texts: { ...exampleTexts, ...texts } });
  return fields.flatMap(({ error }) => error ?? []);
}

describe.each(FORMULAS)('$id', (formula) => {
  it('accepts its example', () => {
    expect(listErrors(formula.id, {})).toEqual([]);
  });

  it('gives no NaN or Infinity for any accepted input', () => {
    const arbitraries = formula.inputNames.map(
      (name) => [name, createTextArbitrary(name)] as const,
    );
    let acceptedCount = 0;

    assert(
      property(record(Object.fromEntries(arbitraries)), (texts) => {
        const { values } = parseFormulaForm(formula, { texts, choices: DEFAULT_CHOICES });
        if (!values) return;
        acceptedCount += 1;
        expect(Number.isFinite(formula.calculateResult(values))).toBe(true);
        expect(JSON.stringify(solveFormula(formula, values))).not.toMatch(/NaN|Infinity|∞/);
      }),
      { seed: 1, numRuns: 400 },
    );

    expect(acceptedCount).toBeGreaterThan(10);
  });
});

it.each<[string, FormulaForm['texts'], string]>([
  [
    'static-compliance',
    { plateauPressureCmH2O: '5' },
    'Plateau pressure must be above total PEEP.',
  ],
  [
    'static-compliance',
    { plateauPressureCmH2O: '4' },
    'Plateau pressure must be above total PEEP.',
  ],
  ['dynamic-compliance', { peakPressureCmH2O: '5' }, 'Peak pressure must be above total PEEP.'],
  [
    'airway-resistance',
    { peakPressureCmH2O: '20' },
    'Peak pressure must be above plateau pressure.',
  ],
  ['airway-resistance', { flowLPerMin: '0' }, 'Flow must be from 0.01 to 200.'],
  ['alveolar-ventilation', { tidalVolumeMl: '100' }, 'Tidal volume must be above dead space.'],
  ['dead-space-fraction', { paco2MmHg: '20' }, 'PaCO₂ must be above mixed expired PCO₂.'],
  ['ie-ratio', { inspiratoryTimeSeconds: '4' }, 'At this rate, that leaves no time to exhale.'],
  [
    'alveolar-oxygen-pressure',
    { fio2: '0.21', paco2MmHg: '130' },
    'This PaCO₂ leaves no oxygen in the alveoli.',
  ],
  [
    'alveolar-arterial-gradient',
    { pao2MmHg: '300' },
    'PaO₂ can’t be above the alveolar PO₂. Check the FiO₂.',
  ],
  ['shunt-fraction', { capillaryOxygenContentMlPerDl: '17' }, 'CcO₂ must be above CaO₂.'],
  ['fick-cardiac-output', { venousOxygenContentMlPerDl: '18' }, 'CaO₂ must be above CvO₂.'],
  ['mean-arterial-pressure', { systolicPressureMmHg: '70' }, 'Systolic must be above diastolic.'],
  [
    'pulmonary-vascular-resistance',
    { wedgePressureMmHg: '40' },
    'Mean PAP must be above wedge pressure.',
  ],
  ['cylinder-duration', { gaugePressurePsig: '200' }, 'Gauge pressure must be above reserve.'],
  ['cylinder-duration', { residualPressurePsig: '1,000' }, 'Is that 1000 or 1? Retype it.'],
  ['air-entrainment-total-flow', { fio2: '0.21' }, 'With oxygen flowing, FiO₂ must be above 0.21.'],
])('refuses %s with %j', (formulaId, texts, expected) => {
  expect(listErrors(formulaId, texts)).toEqual([expected]);
});

it('applies the height limits of the selected unit', () => {
  const choices = { ...DEFAULT_CHOICES, heightUnit: 'cm' } as const;

  expect(listErrors('predicted-body-weight', { height: '70' }, choices)).toEqual([
    'Height must be from 122 to 229.',
  ]);
});
