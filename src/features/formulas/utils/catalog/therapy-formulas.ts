import { ROOM_AIR_FIO2 } from '@/features/blood-gas/utils/blood-gas';
import { formatDecimal } from '@/lib/decimals';
import { drawItem, drawNumber } from '@/lib/random-draws';
import { MINUTES_PER_HOUR } from '@/lib/units';

import { formatMath } from '../format-math';
import { createGreaterThanConstraint, defineFormula } from '../formula';
import { CHOICE_INPUTS } from '../formula-inputs';
import {
  calculateAirEntrainmentTotalFlow,
  calculateAirToOxygenRatio,
  calculateCylinderDuration,
  calculatePercentSolutionDose,
  CYLINDER_FACTORS_L_PER_PSIG,
  MG_PER_ML_PER_PERCENT,
} from '../therapy';

/** The rounded air-to-oxygen ratios that students memorize, by FiO₂. */
const MEMORIZED_AIR_RATIOS = new Map([
  [0.24, 25],
  [0.28, 10],
  [0.35, 5],
  [0.4, 3],
  [0.5, 1.7],
  [0.6, 1],
]);

/** Albuterol, racemic epinephrine, lidocaine and acetylcysteine. */
const COMMON_SOLUTIONS = [
  { strengthsPercent: [0.5], volumesMl: [0.25, 0.5, 1, 2] },
  { strengthsPercent: [2.25], volumesMl: [0.25, 0.5] },
  { strengthsPercent: [1, 2, 4], volumesMl: [2, 3, 4, 5] },
  { strengthsPercent: [10, 20], volumesMl: [3, 4, 5] },
];

export const THERAPY_FORMULAS = [
  defineFormula({
    id: 'cylinder-duration',
    title: 'Cylinder duration',
    keywords: 'oxygen tank time psig',
    equation: '(Gauge − reserve) × factor ÷ flow',
    unit: 'min',
    decimalPlaces: 0,
    note: 'The factors are 0.16 for D, 0.28 for E and 3.14 for H, in L/psig. Enter a reserve of 0 for the time until empty.',
    choiceNames: ['cylinderSize'],
    inputNames: ['gaugePressurePsig', 'residualPressurePsig', 'flowLPerMin'],
    exampleValues: { flowLPerMin: 6 },
    constraints: [createGreaterThanConstraint('gaugePressurePsig', 'residualPressurePsig')],
    calculateResult: calculateCylinderDuration,
    listSteps({ cylinderSize, gaugePressurePsig, residualPressurePsig, flowLPerMin }) {
      const factor = CYLINDER_FACTORS_L_PER_PSIG[cylinderSize];
      const usablePsig = gaugePressurePsig - residualPressurePsig;
      return [
        [
          'Usable pressure',
          formatMath`${gaugePressurePsig} − ${residualPressurePsig} = ${usablePsig} psig`,
        ],
        ['Usable oxygen', formatMath`${usablePsig} × ${factor} = ${usablePsig * factor} L`],
        ['Divide by the flow', formatMath`${usablePsig * factor} ÷ ${flowLPerMin}`],
      ];
    },
    describeResult(minutes) {
      const hours = minutes / MINUTES_PER_HOUR;
      return hours >= 2 ? `About ${formatDecimal(hours, 1)} hours` : undefined;
    },
    drawValues: (random) => ({
      cylinderSize: drawItem(random, CHOICE_INPUTS.cylinderSize.options).value,
      gaugePressurePsig: drawNumber(random, 1200, 2200, 100),
      residualPressurePsig: drawItem(random, [200, 500]),
      flowLPerMin: drawItem(random, [2, 3, 4, 5, 6, 8, 10]),
    }),
  }),
  defineFormula({
    id: 'air-entrainment-total-flow',
    title: 'Air-entrainment total flow',
    keywords: 'Venturi mask magic box air-to-oxygen',
    equation: 'Oxygen flow × (air ratio + 1)',
    unit: 'L/min',
    decimalPlaces: 0,
    note: 'The exact air-to-oxygen ratio is (1 − FiO₂) ÷ (FiO₂ − 0.21). A memorized ratio, such as 3:1 at 0.40, gives a slightly different flow.',
    inputNames: ['fio2', 'oxygenFlowLPerMin'],
    constraints: [
      {
        inputName: 'fio2',
        message: 'With oxygen flowing, FiO₂ must be above 0.21.',
        isMet: ({ fio2 }) => fio2 > ROOM_AIR_FIO2,
      },
    ],
    calculateResult: calculateAirEntrainmentTotalFlow,
    calculateAlternativeResult({ fio2, oxygenFlowLPerMin }) {
      const ratio = MEMORIZED_AIR_RATIOS.get(fio2) ?? calculateAirToOxygenRatio({ fio2 });
      return oxygenFlowLPerMin * (ratio + 1);
    },
    listSteps({ fio2, oxygenFlowLPerMin }) {
      const ratio = calculateAirToOxygenRatio({ fio2 });
      return [
        ['Air-to-oxygen ratio', formatMath`(1 − ${fio2}) ÷ (${fio2} − 0.21) = ${ratio}`],
        ['Total parts', formatMath`${ratio} + 1 = ${ratio + 1}`],
        ['Multiply by the oxygen flow', formatMath`${ratio + 1} × ${oxygenFlowLPerMin}`],
      ];
    },
    drawValues(random) {
      const fio2 = drawItem(random, [...MEMORIZED_AIR_RATIOS.keys()]);
      // A mask runs at a low oxygen flow when it entrains the most air.
      const oxygenFlowLPerMin = fio2 < 0.3 ? drawNumber(random, 3, 5) : drawNumber(random, 8, 15);
      return { fio2, oxygenFlowLPerMin };
    },
  }),
  defineFormula({
    id: 'percent-solution-dose',
    title: 'Dose from a percent solution',
    keywords: 'drug medication concentration mg/mL',
    equation: 'Percent strength × 10 × volume',
    unit: 'mg',
    decimalPlaces: 2,
    note: 'A 1% solution holds 1 g in 100 mL, which is 10 mg/mL.',
    inputNames: ['strengthPercent', 'solutionVolumeMl'],
    calculateResult: calculatePercentSolutionDose,
    listSteps({ strengthPercent, solutionVolumeMl }) {
      const mgPerMl = strengthPercent * MG_PER_ML_PER_PERCENT;
      return [
        ['Concentration', formatMath`${strengthPercent} × 10 = ${mgPerMl} mg/mL`],
        ['Multiply by the volume', formatMath`${mgPerMl} × ${solutionVolumeMl}`],
      ];
    },
    drawValues(random) {
      const { strengthsPercent, volumesMl } = drawItem(random, COMMON_SOLUTIONS);
      return {
        strengthPercent: drawItem(random, strengthsPercent),
        solutionVolumeMl: drawItem(random, volumesMl),
      };
    },
  }),
];
