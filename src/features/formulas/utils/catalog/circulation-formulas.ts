import { drawNumber } from '@/lib/random-draws';

import {
  calculateFickCardiacOutput,
  calculateMeanArterialPressure,
  calculatePulmonaryVascularResistance,
  calculateSystemicVascularResistance,
} from '../circulation';
import { formatMath } from '../format-math';
import { createGreaterThanConstraint, defineFormula, type WorkingStep } from '../formula';

function listResistanceSteps(
  inletMmHg: number,
  outletMmHg: number,
  flowLPerMin: number,
): WorkingStep[] {
  const dropMmHg = inletMmHg - outletMmHg;
  return [
    ['Pressure drop', formatMath`${inletMmHg} − ${outletMmHg} = ${dropMmHg} mm Hg`],
    ['Wood units', formatMath`${dropMmHg} ÷ ${flowLPerMin} = ${dropMmHg / flowLPerMin}`],
    ['Convert', formatMath`${dropMmHg / flowLPerMin} × 80`],
  ];
}

export const CIRCULATION_FORMULAS = [
  defineFormula({
    id: 'mean-arterial-pressure',
    title: 'Mean arterial pressure',
    keywords: 'MAP blood pressure BP',
    equation: '(Systolic + 2 × diastolic) ÷ 3',
    unit: 'mm Hg',
    decimalPlaces: 0,
    normalRange: '70–100 mm Hg',
    note: 'Diastole counts twice because it lasts about twice as long at a resting heart rate.',
    inputNames: ['systolicPressureMmHg', 'diastolicPressureMmHg'],
    constraints: [createGreaterThanConstraint('systolicPressureMmHg', 'diastolicPressureMmHg')],
    calculateResult: calculateMeanArterialPressure,
    listSteps: ({ systolicPressureMmHg: systolic, diastolicPressureMmHg: diastolic }) => [
      ['Weighted sum', formatMath`${systolic} + 2 × ${diastolic} = ${systolic + 2 * diastolic}`],
      ['Divide by 3', formatMath`${systolic + 2 * diastolic} ÷ 3`],
    ],
    drawValues(random) {
      const diastolicPressureMmHg = drawNumber(random, 44, 96, 2);
      const systolicPressureMmHg = diastolicPressureMmHg + drawNumber(random, 30, 64, 2);
      return { systolicPressureMmHg, diastolicPressureMmHg };
    },
  }),
  defineFormula({
    id: 'systemic-vascular-resistance',
    title: 'Systemic vascular resistance',
    keywords: 'SVR afterload hemodynamics',
    equation: '(MAP − CVP) ÷ CO × 80',
    unit: 'dyn·s/cm⁵',
    decimalPlaces: 0,
    normalRange: 'About 900–1,400 dyn·s/cm⁵',
    note: 'It falls in septic shock, and rises in cardiogenic and hypovolemic shock. Divide by 80 for Wood units.',
    inputNames: ['meanArterialPressureMmHg', 'centralVenousPressureMmHg', 'cardiacOutputLPerMin'],
    constraints: [
      createGreaterThanConstraint('meanArterialPressureMmHg', 'centralVenousPressureMmHg'),
    ],
    calculateResult: calculateSystemicVascularResistance,
    listSteps: (values) =>
      listResistanceSteps(
        values.meanArterialPressureMmHg,
        values.centralVenousPressureMmHg,
        values.cardiacOutputLPerMin,
      ),
    drawValues: (random) => ({
      meanArterialPressureMmHg: drawNumber(random, 60, 100),
      centralVenousPressureMmHg: drawNumber(random, 4, 14),
      cardiacOutputLPerMin: drawNumber(random, 3.5, 8, 0.5),
    }),
  }),
  defineFormula({
    id: 'pulmonary-vascular-resistance',
    title: 'Pulmonary vascular resistance',
    keywords: 'PVR PAWP PCWP hemodynamics',
    equation: '(Mean PAP − wedge) ÷ CO × 80',
    unit: 'dyn·s/cm⁵',
    decimalPlaces: 0,
    normalRange: 'Up to 160 dyn·s/cm⁵',
    note: 'Many textbooks accept up to 250. Divide by 80 for Wood units.',
    inputNames: ['meanPulmonaryArteryPressureMmHg', 'wedgePressureMmHg', 'cardiacOutputLPerMin'],
    constraints: [
      createGreaterThanConstraint('meanPulmonaryArteryPressureMmHg', 'wedgePressureMmHg'),
    ],
    calculateResult: calculatePulmonaryVascularResistance,
    listSteps: (values) =>
      listResistanceSteps(
        values.meanPulmonaryArteryPressureMmHg,
        values.wedgePressureMmHg,
        values.cardiacOutputLPerMin,
      ),
    drawValues(random) {
      const wedgePressureMmHg = drawNumber(random, 6, 20);
      return {
        wedgePressureMmHg,
        meanPulmonaryArteryPressureMmHg: wedgePressureMmHg + drawNumber(random, 6, 28),
        cardiacOutputLPerMin: drawNumber(random, 3.5, 7, 0.5),
      };
    },
  }),
  defineFormula({
    id: 'fick-cardiac-output',
    title: 'Fick cardiac output',
    keywords: 'CO Qt hemodynamics',
    equation: 'VO₂ ÷ ((CaO₂ − CvO₂) × 10)',
    unit: 'L/min',
    decimalPlaces: 1,
    normalRange: '4–8 L/min',
    note: 'CvO₂ is the mixed venous oxygen content. The 10 turns mL/dL into mL/L.',
    inputNames: [
      'arterialOxygenContentMlPerDl',
      'venousOxygenContentMlPerDl',
      'oxygenConsumptionMlPerMin',
    ],
    constraints: [
      createGreaterThanConstraint('arterialOxygenContentMlPerDl', 'venousOxygenContentMlPerDl'),
    ],
    calculateResult: calculateFickCardiacOutput,
    listSteps: ({
      oxygenConsumptionMlPerMin: consumption,
      arterialOxygenContentMlPerDl: arterial,
      venousOxygenContentMlPerDl: venous,
    }) => [
      ['Content difference', formatMath`${arterial} − ${venous} = ${arterial - venous} mL/dL`],
      ['Divide VO₂ by it', formatMath`${consumption} ÷ (${arterial - venous} × 10)`],
    ],
    drawValues(random) {
      const arterial = drawNumber(random, 16, 20, 0.5);
      return {
        arterialOxygenContentMlPerDl: arterial,
        venousOxygenContentMlPerDl: arterial - drawNumber(random, 3.5, 7, 0.5),
        oxygenConsumptionMlPerMin: drawNumber(random, 200, 320, 10),
      };
    },
  }),
];
