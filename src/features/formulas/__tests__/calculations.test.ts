import { getFormula } from './get-formula';
import { DEFAULT_VALUES } from '../utils/default-values';
import { FORMULAS } from '../utils/formula-catalog';
import type { FormulaValues } from '../utils/formula-inputs';
import { solveFormula } from '../utils/solve-formula';

const ROOM_AIR = { fio2: 0.21, barometricPressureMmHg: 760, paco2MmHg: 40 };
const CONTENTS = { arterialOxygenContentMlPerDl: 18, venousOxygenContentMlPerDl: 14 };
const PRESSURES = { peakPressureCmH2O: 40, plateauPressureCmH2O: 15, peepCmH2O: 5 };
const BREATHS = { tidalVolumeMl: 400, respiratoryRatePerMin: 24 };
const CYLINDER = { gaugePressurePsig: 1700, residualPressurePsig: 200, flowLPerMin: 6 };

/** The formula's id, its inputs, its unrounded result and the last step of its working. */
const WORKED_EXAMPLES: [string, Partial<FormulaValues>, number, string][] = [
  ['alveolar-oxygen-pressure', ROOM_AIR, 99.73, '149.73 − 50 ≈ 100 mm Hg'],
  ['alveolar-arterial-gradient', { ...ROOM_AIR, pao2MmHg: 90 }, 9.73, '99.73 − 90 ≈ 10 mm Hg'],
  ['pf-ratio', { pao2MmHg: 68, fio2: 0.4 }, 170, '68 ÷ 0.4 = 170'],
  [
    'oxygenation-index',
    { fio2: 0.8, meanAirwayPressureCmH2O: 20, pao2MmHg: 60 },
    26.667,
    '1,600 ÷ 60 ≈ 26.7',
  ],
  [
    'fio2-for-target-pao2',
    { fio2: 0.3, pao2MmHg: 60, targetPao2MmHg: 80 },
    0.4,
    '0.3 × 80 ÷ 60 = 0.40',
  ],
  [
    'arterial-oxygen-content',
    { hemoglobinGPerDl: 15, sao2Percent: 98, pao2MmHg: 100 },
    19.998,
    '19.698 + 0.3 ≈ 20 mL/dL',
  ],
  ['shunt-fraction', { ...CONTENTS, capillaryOxygenContentMlPerDl: 20 }, 0.333, '2 ÷ 6 ≈ 0.33'],
  ['minute-ventilation', BREATHS, 9.6, '0.4 × 24 = 9.6 L/min'],
  [
    'minute-ventilation',
    { tidalVolumeMl: 6, respiratoryRatePerMin: 40 },
    0.24,
    '0.006 × 40 = 0.24 L/min',
  ],
  ['alveolar-ventilation', { ...BREATHS, deadSpaceMl: 150 }, 6, '250 × 24 ÷ 1,000 = 6 L/min'],
  ['dead-space-fraction', { paco2MmHg: 40, mixedExpiredPco2MmHg: 28 }, 0.3, '12 ÷ 40 = 0.30'],
  ['rapid-shallow-breathing-index', BREATHS, 60, '24 ÷ 0.4 = 60 breaths/min/L'],
  [
    'rate-for-target-paco2',
    { respiratoryRatePerMin: 12, paco2MmHg: 55, targetPaco2MmHg: 40 },
    16.5,
    '12 × 55 ÷ 40 = 16.5 breaths/min',
  ],
  [
    'ie-ratio',
    { respiratoryRatePerMin: 20, inspiratoryTimeSeconds: 0.8 },
    2.75,
    '0.8 : 2.2 ≈ 1:2.8',
  ],
  ['static-compliance', { ...PRESSURES, tidalVolumeMl: 500 }, 50, '500 ÷ 10 = 50 mL/cm H₂O'],
  ['dynamic-compliance', { ...PRESSURES, tidalVolumeMl: 490 }, 14, '490 ÷ 35 = 14 mL/cm H₂O'],
  ['airway-resistance', { ...PRESSURES, flowLPerMin: 75 }, 20, '25 ÷ 1.25 = 20 cm H₂O/L/s'],
  [
    'time-constant',
    { resistanceCmH2OPerLPerSecond: 20, complianceMlPerCmH2O: 60 },
    1.2,
    '20 × 0.06 = 1.2 s',
  ],
  [
    'time-constant',
    { resistanceCmH2OPerLPerSecond: 30, complianceMlPerCmH2O: 0.8 },
    0.024,
    '30 × 0.0008 = 0.024 s',
  ],
  [
    'mean-arterial-pressure',
    { systolicPressureMmHg: 120, diastolicPressureMmHg: 80 },
    93.333,
    '280 ÷ 3 ≈ 93 mm Hg',
  ],
  [
    'systemic-vascular-resistance',
    { meanArterialPressureMmHg: 80, centralVenousPressureMmHg: 8, cardiacOutputLPerMin: 4 },
    1440,
    '18 × 80 = 1,440 dyn·s/cm⁵',
  ],
  [
    'pulmonary-vascular-resistance',
    { meanPulmonaryArteryPressureMmHg: 35, wedgePressureMmHg: 10, cardiacOutputLPerMin: 5 },
    400,
    '5 × 80 = 400 dyn·s/cm⁵',
  ],
  [
    'fick-cardiac-output',
    { ...CONTENTS, oxygenConsumptionMlPerMin: 250 },
    6.25,
    '250 ÷ (4 × 10) ≈ 6.3 L/min',
  ],
  ['cylinder-duration', { ...CYLINDER, cylinderSize: 'D' }, 40, '240 ÷ 6 = 40 min'],
  ['cylinder-duration', { ...CYLINDER, cylinderSize: 'E' }, 70, '420 ÷ 6 = 70 min'],
  ['cylinder-duration', { ...CYLINDER, cylinderSize: 'H' }, 785, '4,710 ÷ 6 = 785 min'],
  [
    'air-entrainment-total-flow',
    { fio2: 0.4, oxygenFlowLPerMin: 10 },
    41.579,
    '4.158 × 10 ≈ 42 L/min',
  ],
  [
    'percent-solution-dose',
    { strengthPercent: 2.25, solutionVolumeMl: 0.5 },
    11.25,
    '22.5 × 0.5 = 11.25 mg',
  ],
  ['predicted-body-weight', { sex: 'male', height: 70 }, 73, '50 + 2.3 × 10 = 73 kg'],
  [
    'predicted-body-weight',
    { sex: 'female', heightUnit: 'cm', height: 165.1 },
    57,
    '45.5 + 2.3 × 5 = 57 kg',
  ],
  [
    'anion-gap',
    { sodiumMeqPerL: 140, chlorideMeqPerL: 100, hco3MeqPerL: 15 },
    25,
    '140 − 115 = 25 mEq/L',
  ],
  ['winters-formula', { hco3MeqPerL: 12 }, 26, '1.5 × 12 + 8 = 26 mm Hg'],
  ['pack-years', { packsPerDay: 1.5, yearsSmoked: 25 }, 37.5, '1.5 × 25 = 37.5 pack-years'],
];

describe.each(WORKED_EXAMPLES)('%s for %j', (formulaId, inputs, expectedResult, expectedStep) => {
  const formula = getFormula(formulaId);
  const values = { ...DEFAULT_VALUES, ...inputs };

  it(`gives ${expectedResult}`, () => {
    expect(formula.calculateResult(values)).toBeCloseTo(expectedResult, 3);
  });

  it(`ends its working with ${expectedStep}`, () => {
    expect(solveFormula(formula, values).steps.at(-1)?.[1]).toBe(expectedStep);
  });
});

it('has a worked example for every formula', () => {
  const testedIds = new Set(WORKED_EXAMPLES.map(([formulaId]) => formulaId));

  expect([...testedIds]).toEqual(FORMULAS.map(({ id }) => id));
});

it.each<[string, Partial<FormulaValues>, string]>([
  ['winters-formula', { hco3MeqPerL: 12 }, 'Expect 24 to 28 mm Hg in a metabolic acidosis'],
  ['ie-ratio', { respiratoryRatePerMin: 20, inspiratoryTimeSeconds: 2 }, 'An inverse ratio of 2:1'],
  ['cylinder-duration', { ...CYLINDER, cylinderSize: 'H' }, 'About 13.1 hours'],
  ['predicted-body-weight', { sex: 'male', height: 70 }, '6–8 mL/kg is a VT of 438–584 mL'],
  ['fio2-for-target-pao2', { fio2: 0.9, pao2MmHg: 50 }, 'FiO₂ stops at 1.0'],
  ['fio2-for-target-pao2', { fio2: 0.3, pao2MmHg: 150 }, 'Room air'],
])('adds a remark to %s for %j', (formulaId, inputs, expected) => {
  const { remark } = solveFormula(getFormula(formulaId), { ...DEFAULT_VALUES, ...inputs });

  expect(remark).toContain(expected);
});
