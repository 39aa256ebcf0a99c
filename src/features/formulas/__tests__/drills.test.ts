import { createSeededRandom } from '@test/seeded-random';

import { getFormula } from './get-formula';
import { DEFAULT_VALUES } from '../utils/default-values';
import {
  drawNextFormula,
  generateDrill,
  isDrillAnswerCorrect,
  listDrillData,
} from '../utils/drills';
import { FORMULAS } from '../utils/formula-catalog';
import type { FormulaValues } from '../utils/formula-inputs';
import { buildFormulaForm, parseFormulaForm } from '../utils/parse-formula-form';
import { solveFormula } from '../utils/solve-formula';

const PLAUSIBLE_RESULTS: Record<string, [min: number, max: number]> = {
  'alveolar-oxygen-pressure': [100, 500],
  'alveolar-arterial-gradient': [20, 450],
  'pf-ratio': [50, 450],
  'oxygenation-index': [4, 50],
  'fio2-for-target-pao2': [0.3, 0.7],
  'arterial-oxygen-content': [8, 23],
  'shunt-fraction': [0.05, 0.4],
  'minute-ventilation': [4, 15],
  'alveolar-ventilation': [2, 10],
  'dead-space-fraction': [0.2, 0.7],
  'rapid-shallow-breathing-index': [35, 190],
  'rate-for-target-paco2': [10, 30],
  'ie-ratio': [1, 6],
  'static-compliance': [15, 80],
  'dynamic-compliance': [10, 55],
  'airway-resistance': [4, 40],
  'time-constant': [0.1, 2],
  'mean-arterial-pressure': [50, 120],
  'systemic-vascular-resistance': [400, 2300],
  'pulmonary-vascular-resistance': [60, 700],
  'fick-cardiac-output': [2.5, 10],
  'cylinder-duration': [10, 3200],
  'air-entrainment-total-flow': [15, 135],
  'percent-solution-dose': [1, 1000],
  'predicted-body-weight': [45, 85],
  'anion-gap': [8, 30],
  'winters-formula': [15, 40],
  'pack-years': [5, 120],
};

function buildDrill(formulaId: string, inputs: Partial<FormulaValues> = {}) {
  return { formula: getFormula(formulaId), values: { ...DEFAULT_VALUES, ...inputs } };
}

describe.each(FORMULAS)('$id', (formula) => {
  const random = createSeededRandom(1);
  const drills = Array.from({ length: 200 }, () => generateDrill(random, formula));

  it('draws values that the calculator accepts', () => {
    for (const { values } of drills)
      expect(parseFormulaForm(formula, buildFormulaForm(formula, values)).values).not.toBeNull();
  });

  it('has plausible results', () => {
    const [min, max] = PLAUSIBLE_RESULTS[formula.id] ?? [NaN, NaN];
    const results = drills.map(({ values }) => formula.calculateResult(values));

    expect(Math.min(...results)).toBeGreaterThanOrEqual(min);
    expect(Math.max(...results)).toBeLessThanOrEqual(max);
  });

  it('accepts the result as displayed, unrounded or truncated', () => {
    for (const drill of drills) {
      const result = formula.calculateResult(drill.values);
      const answerTexts = [
        solveFormula(formula, drill.values).resultText.replace('1:', ''),
        result.toFixed(6),
        result.toFixed(6).slice(0, formula.decimalPlaces - 6),
      ];
      expect(answerTexts.filter((text) => !isDrillAnswerCorrect(drill, text))).toEqual([]);
    }
  });

  it('refuses an answer that is 15% off', () => {
    for (const drill of drills) {
      const result = formula.calculateResult(drill.values);
      const answerTexts = [0.85, 1.15].map((factor) => (factor * result).toFixed(4));
      expect(answerTexts.filter((text) => isDrillAnswerCorrect(drill, text))).toEqual([]);
    }
  });
});

it.each([
  ['15', false],
  ['16', true],
  ['16,5', true],
  ['17', true],
  ['17.4', false],
  ['', false],
])('grades %j for a rate of 16.5 as %s', (answerText, expected) => {
  const drill = buildDrill('rate-for-target-paco2', { respiratoryRatePerMin: 12, paco2MmHg: 55 });

  expect(isDrillAnswerCorrect(drill, answerText)).toBe(expected);
});

it.each(['23', '25'])('refuses %s for an anion gap of exactly 24', (answerText) => {
  expect(isDrillAnswerCorrect(buildDrill('anion-gap'), answerText)).toBe(false);
});

it.each(['50', '48'])('accepts a total flow of %s, from the exact or memorized ratio', (text) => {
  const drill = buildDrill('air-entrainment-total-flow', { fio2: 0.4, oxygenFlowLPerMin: 12 });

  expect(isDrillAnswerCorrect(drill, text)).toBe(true);
});

it('accepts a dead space fraction of 0.5 as a percentage', () => {
  expect(isDrillAnswerCorrect(buildDrill('dead-space-fraction'), '50')).toBe(true);
});

it('never draws the same formula twice in a row', () => {
  const previousFormula = getFormula('alveolar-oxygen-pressure');

  expect(drawNextFormula(() => 0, previousFormula).id).toBe('alveolar-arterial-gradient');
});

it('lists the choices and values of a drill with their units', () => {
  expect(listDrillData(buildDrill('cylinder-duration', { flowLPerMin: 6 }))).toEqual([
    { label: 'Cylinder', value: 'Size E' },
    { label: 'Gauge pressure', value: '1,700 psig' },
    { label: 'Reserve', value: '200 psig' },
    { label: 'Flow', value: '6 L/min' },
  ]);
});
