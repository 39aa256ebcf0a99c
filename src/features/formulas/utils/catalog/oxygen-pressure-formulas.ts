import { ROOM_AIR_FIO2 } from '@/features/blood-gas/utils/blood-gas';
import { calculatePfRatio } from '@/features/blood-gas/utils/equations';
import { drawItem, drawNumber, type RandomSource } from '@/lib/random-draws';

import { formatMath } from '../format-math';
import { defineFormula, type WorkingStep } from '../formula';
import {
  type AlveolarGasInputs,
  calculateAlveolarArterialGradient,
  calculateAlveolarOxygenPressure,
  calculateFio2ForTargetPao2,
  calculateOxygenationIndex,
  RESPIRATORY_QUOTIENT,
  WATER_VAPOR_PRESSURE_MM_HG,
} from '../oxygenation';

function drawAlveolarGas(random: RandomSource): AlveolarGasInputs {
  return {
    fio2: drawNumber(random, 0.3, 0.7, 0.05),
    barometricPressureMmHg: drawItem(random, [747, 760]),
    // A multiple of 4 divides evenly by the respiratory quotient.
    paco2MmHg: drawNumber(random, 28, 64, 4),
  };
}

function listAlveolarSteps(values: AlveolarGasInputs): WorkingStep[] {
  const { fio2, barometricPressureMmHg, paco2MmHg } = values;
  const inspiredPo2 = fio2 * (barometricPressureMmHg - WATER_VAPOR_PRESSURE_MM_HG);
  const co2Correction = paco2MmHg / RESPIRATORY_QUOTIENT;
  return [
    ['Inspired PO₂', formatMath`${fio2} × (${barometricPressureMmHg} − 47) = ${inspiredPo2}`],
    ['Correction for CO₂', formatMath`${paco2MmHg} ÷ 0.8 = ${co2Correction}`],
    ['Subtract', formatMath`${inspiredPo2} − ${co2Correction}`],
  ];
}

export const OXYGEN_PRESSURE_FORMULAS = [
  defineFormula({
    id: 'alveolar-oxygen-pressure',
    title: 'Alveolar oxygen pressure',
    keywords: 'PAO₂ alveolar air gas equation',
    equation: 'FiO₂ × (PB − 47) − PaCO₂ ÷ 0.8',
    unit: 'mm Hg',
    decimalPlaces: 0,
    normalRange: 'About 100 mm Hg on room air at sea level',
    note: 'Water vapor takes 47 mm Hg, and the respiratory quotient is 0.8. PB is 760 mm Hg at sea level.',
    inputNames: ['fio2', 'barometricPressureMmHg', 'paco2MmHg'],
    constraints: [
      {
        inputName: 'paco2MmHg',
        message: 'This PaCO₂ leaves no oxygen in the alveoli.',
        isMet: (values) => calculateAlveolarOxygenPressure(values) > 0,
      },
    ],
    calculateResult: calculateAlveolarOxygenPressure,
    listSteps: listAlveolarSteps,
    drawValues: drawAlveolarGas,
  }),
  defineFormula({
    id: 'alveolar-arterial-gradient',
    title: 'A–a gradient',
    keywords: 'alveolar-arterial difference P(A-a)O₂ Aa',
    equation: 'PAO₂ − PaO₂',
    unit: 'mm Hg',
    decimalPlaces: 0,
    normalRange: 'About 5–15 mm Hg in a young adult on room air',
    note: 'It widens with age and with FiO₂. Hypoxemia with a normal gradient points to hypoventilation or altitude.',
    inputNames: ['fio2', 'barometricPressureMmHg', 'paco2MmHg', 'pao2MmHg'],
    constraints: [
      {
        inputName: 'pao2MmHg',
        message: 'PaO₂ can’t be above the alveolar PO₂. Check the FiO₂.',
        isMet: (values) => calculateAlveolarArterialGradient(values) >= 0,
      },
    ],
    calculateResult: calculateAlveolarArterialGradient,
    listSteps(values) {
      const { fio2, barometricPressureMmHg, paco2MmHg, pao2MmHg } = values;
      const alveolarPo2 = calculateAlveolarOxygenPressure(values);
      return [
        [
          'Alveolar PO₂',
          formatMath`${fio2} × (${barometricPressureMmHg} − 47) − ${paco2MmHg} ÷ 0.8 = ${alveolarPo2}`,
        ],
        ['Subtract PaO₂', formatMath`${alveolarPo2} − ${pao2MmHg}`],
      ];
    },
    drawValues: (random) => ({ ...drawAlveolarGas(random), pao2MmHg: drawNumber(random, 50, 100) }),
  }),
  defineFormula({
    id: 'pf-ratio',
    title: 'P/F ratio',
    keywords: 'PF PaO₂/FiO₂ ARDS',
    equation: 'PaO₂ ÷ FiO₂',
    decimalPlaces: 0,
    normalRange: 'About 400 or more',
    note: 'In ARDS, 300 or less is mild, 200 or less moderate and 100 or less severe. The ratio alone does not diagnose ARDS.',
    inputNames: ['pao2MmHg', 'fio2'],
    calculateResult: calculatePfRatio,
    listSteps: ({ pao2MmHg, fio2 }) => [['Divide by FiO₂', formatMath`${pao2MmHg} ÷ ${fio2}`]],
    drawValues: (random) => ({
      pao2MmHg: drawNumber(random, 55, 120),
      fio2: drawNumber(random, 0.3, 1, 0.1),
    }),
  }),
  defineFormula({
    id: 'oxygenation-index',
    title: 'Oxygenation index',
    keywords: 'OI Paw neonatal',
    equation: 'FiO₂ × mean airway pressure × 100 ÷ PaO₂',
    decimalPlaces: 1,
    normalRange: 'Below about 4',
    note: 'Higher is worse. Unlike the P/F ratio, it counts the pressure needed to reach the PaO₂.',
    inputNames: ['fio2', 'pao2MmHg', 'meanAirwayPressureCmH2O'],
    calculateResult: calculateOxygenationIndex,
    listSteps({ fio2, meanAirwayPressureCmH2O, pao2MmHg }) {
      const product = fio2 * meanAirwayPressureCmH2O * 100;
      return [
        ['Support given', formatMath`${fio2} × ${meanAirwayPressureCmH2O} × 100 = ${product}`],
        ['Divide by PaO₂', formatMath`${product} ÷ ${pao2MmHg}`],
      ];
    },
    drawValues: (random) => ({
      fio2: drawNumber(random, 0.4, 1, 0.1),
      pao2MmHg: drawNumber(random, 50, 95),
      meanAirwayPressureCmH2O: drawNumber(random, 10, 24),
    }),
  }),
  defineFormula({
    id: 'fio2-for-target-pao2',
    title: 'FiO₂ for a target PaO₂',
    keywords: 'desired required oxygen',
    equation: 'FiO₂ × target PaO₂ ÷ PaO₂',
    decimalPlaces: 2,
    isFraction: true,
    note: 'An estimate that assumes the lungs and the PEEP stay the same. A large shunt responds less than this.',
    inputNames: ['fio2', 'pao2MmHg', 'targetPao2MmHg'],
    calculateResult: calculateFio2ForTargetPao2,
    listSteps: ({ fio2, pao2MmHg, targetPao2MmHg }) => [
      ['Scale the FiO₂', formatMath`${fio2} × ${targetPao2MmHg} ÷ ${pao2MmHg}`],
    ],
    describeResult(fio2) {
      if (fio2 > 1) return 'FiO₂ stops at 1.0, so oxygen alone won’t reach this target.';
      return fio2 < ROOM_AIR_FIO2 ? 'Room air, at 0.21, should be enough.' : undefined;
    },
    drawValues: (random) => ({
      fio2: drawNumber(random, 0.3, 0.45, 0.05),
      pao2MmHg: drawNumber(random, 52, 64),
      targetPao2MmHg: drawNumber(random, 70, 80, 5),
    }),
  }),
];
