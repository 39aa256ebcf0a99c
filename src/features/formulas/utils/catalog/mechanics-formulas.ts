import { formatDecimal } from '@/lib/decimals';
import { drawItem, drawNumber } from '@/lib/random-draws';
import { ML_PER_L, SECONDS_PER_MINUTE } from '@/lib/units';

import { formatMath } from '../format-math';
import { createGreaterThanConstraint, defineFormula } from '../formula';
import {
  calculateAirwayResistance,
  calculateDynamicCompliance,
  calculateStaticCompliance,
  calculateTimeConstant,
} from '../mechanics';

export const MECHANICS_FORMULAS = [
  defineFormula({
    id: 'static-compliance',
    title: 'Static compliance',
    keywords: 'Cstat driving pressure',
    equation: 'VT ÷ (Pplat − total PEEP)',
    unit: 'mL/cm H₂O',
    decimalPlaces: 1,
    normalRange: 'About 50–100 mL/cm H₂O',
    note: 'Use total PEEP, measured with an expiratory hold. Ignoring auto-PEEP makes the lungs seem stiffer than they are.',
    inputNames: ['plateauPressureCmH2O', 'peepCmH2O', 'tidalVolumeMl'],
    constraints: [createGreaterThanConstraint('plateauPressureCmH2O', 'peepCmH2O')],
    calculateResult: calculateStaticCompliance,
    listSteps: ({ tidalVolumeMl, plateauPressureCmH2O: plateau, peepCmH2O: peep }) => [
      ['Driving pressure', formatMath`${plateau} − ${peep} = ${plateau - peep} cm H₂O`],
      ['Divide VT by it', formatMath`${tidalVolumeMl} ÷ ${plateau - peep}`],
    ],
    drawValues(random) {
      const peepCmH2O = drawNumber(random, 5, 14);
      return {
        peepCmH2O,
        plateauPressureCmH2O: peepCmH2O + drawNumber(random, 8, 20),
        tidalVolumeMl: drawNumber(random, 350, 600, 10),
      };
    },
  }),
  defineFormula({
    id: 'dynamic-compliance',
    title: 'Dynamic compliance',
    keywords: 'Cdyn',
    equation: 'VT ÷ (PIP − PEEP)',
    unit: 'mL/cm H₂O',
    decimalPlaces: 1,
    normalRange: 'About 30–70 mL/cm H₂O, and below the static value',
    note: 'It falls with either narrow airways or stiff lungs. Compare it with static compliance to tell which.',
    inputNames: ['peakPressureCmH2O', 'peepCmH2O', 'tidalVolumeMl'],
    constraints: [createGreaterThanConstraint('peakPressureCmH2O', 'peepCmH2O')],
    calculateResult: calculateDynamicCompliance,
    listSteps: ({ tidalVolumeMl, peakPressureCmH2O: peak, peepCmH2O: peep }) => [
      ['Pressure above PEEP', formatMath`${peak} − ${peep} = ${peak - peep} cm H₂O`],
      ['Divide VT by it', formatMath`${tidalVolumeMl} ÷ ${peak - peep}`],
    ],
    drawValues(random) {
      const peepCmH2O = drawNumber(random, 5, 12);
      return {
        peepCmH2O,
        peakPressureCmH2O: peepCmH2O + drawNumber(random, 12, 30),
        tidalVolumeMl: drawNumber(random, 350, 600, 10),
      };
    },
  }),
  defineFormula({
    id: 'airway-resistance',
    title: 'Airway resistance',
    keywords: 'Raw transairway',
    equation: '(PIP − Pplat) ÷ flow in L/s',
    unit: 'cm H₂O/L/s',
    decimalPlaces: 1,
    normalRange: 'About 5–10 cm H₂O/L/s with a tube in place',
    note: 'Measure it with constant flow. Secretions, bronchospasm and a kinked tube all raise it.',
    inputNames: ['peakPressureCmH2O', 'plateauPressureCmH2O', 'flowLPerMin'],
    constraints: [createGreaterThanConstraint('peakPressureCmH2O', 'plateauPressureCmH2O')],
    calculateResult: calculateAirwayResistance,
    listSteps: ({ peakPressureCmH2O: peak, plateauPressureCmH2O: plateau, flowLPerMin }) => [
      ['Transairway pressure', formatMath`${peak} − ${plateau} = ${peak - plateau} cm H₂O`],
      ['Flow in L/s', formatMath`${flowLPerMin} ÷ 60 = ${flowLPerMin / SECONDS_PER_MINUTE}`],
      ['Divide', formatMath`${peak - plateau} ÷ ${flowLPerMin / SECONDS_PER_MINUTE}`],
    ],
    drawValues(random) {
      const plateauPressureCmH2O = drawNumber(random, 14, 28);
      return {
        plateauPressureCmH2O,
        peakPressureCmH2O: plateauPressureCmH2O + drawNumber(random, 5, 20),
        flowLPerMin: drawItem(random, [30, 45, 60, 75]),
      };
    },
  }),
  defineFormula({
    id: 'time-constant',
    title: 'Time constant',
    keywords: 'tau RC',
    equation: 'Resistance × compliance in L/cm H₂O',
    unit: 's',
    decimalPlaces: 2,
    normalRange: 'About 0.5 s in an intubated adult',
    note: 'Passive exhalation is 63% complete after one time constant, 86% after two and 95% after three.',
    inputNames: ['resistanceCmH2OPerLPerSecond', 'complianceMlPerCmH2O'],
    calculateResult: calculateTimeConstant,
    listSteps: ({ resistanceCmH2OPerLPerSecond: resistance, complianceMlPerCmH2O: compliance }) => [
      ['Compliance in L/cm H₂O', formatMath`${compliance} ÷ 1,000 = ${compliance / ML_PER_L}`],
      ['Multiply by resistance', formatMath`${resistance} × ${compliance / ML_PER_L}`],
    ],
    describeResult: (seconds) => `Exhalation is 95% complete in ${formatDecimal(3 * seconds, 2)} s`,
    drawValues: (random) => ({
      resistanceCmH2OPerLPerSecond: drawNumber(random, 6, 24),
      complianceMlPerCmH2O: drawNumber(random, 20, 80, 10),
    }),
  }),
];
