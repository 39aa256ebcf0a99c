import { formatDecimal } from '@/lib/decimals';
import { drawItem, drawNumber } from '@/lib/random-draws';
import { ML_PER_L, SECONDS_PER_MINUTE } from '@/lib/units';

import { formatMath } from '../format-math';
import { createGreaterThanConstraint, defineFormula } from '../formula';
import {
  calculateAlveolarVentilation,
  calculateDeadSpaceFraction,
  calculateIeRatio,
  calculateMinuteVentilation,
  calculateRapidShallowBreathingIndex,
  calculateRateForTargetPaco2,
} from '../ventilation';

export const VENTILATION_FORMULAS = [
  defineFormula({
    id: 'minute-ventilation',
    title: 'Minute ventilation',
    keywords: 'VE minute volume',
    equation: 'VT × rate',
    unit: 'L/min',
    decimalPlaces: 1,
    normalRange: 'About 5–10 L/min in a resting adult',
    note: 'It includes dead space, so rapid, shallow breaths can give a normal value and still retain CO₂.',
    inputNames: ['tidalVolumeMl', 'respiratoryRatePerMin'],
    calculateResult: calculateMinuteVentilation,
    listSteps: ({ tidalVolumeMl, respiratoryRatePerMin }) => [
      ['VT in liters', formatMath`${tidalVolumeMl} ÷ 1,000 = ${tidalVolumeMl / ML_PER_L}`],
      ['Multiply by the rate', formatMath`${tidalVolumeMl / ML_PER_L} × ${respiratoryRatePerMin}`],
    ],
    drawValues: (random) => ({
      tidalVolumeMl: drawNumber(random, 350, 600, 10),
      respiratoryRatePerMin: drawNumber(random, 12, 24),
    }),
  }),
  defineFormula({
    id: 'alveolar-ventilation',
    title: 'Alveolar ventilation',
    keywords: 'VA',
    equation: '(VT − dead space) × rate',
    unit: 'L/min',
    decimalPlaces: 1,
    normalRange: 'About 4–6 L/min in a resting adult',
    note: 'Anatomic dead space is about 1 mL for each pound of predicted body weight, or 2.2 mL/kg.',
    inputNames: ['tidalVolumeMl', 'deadSpaceMl', 'respiratoryRatePerMin'],
    constraints: [createGreaterThanConstraint('tidalVolumeMl', 'deadSpaceMl')],
    calculateResult: calculateAlveolarVentilation,
    listSteps({ tidalVolumeMl, deadSpaceMl, respiratoryRatePerMin }) {
      const volumeMl = tidalVolumeMl - deadSpaceMl;
      return [
        ['Alveolar volume', formatMath`${tidalVolumeMl} − ${deadSpaceMl} = ${volumeMl} mL`],
        ['Liters each minute', formatMath`${volumeMl} × ${respiratoryRatePerMin} ÷ 1,000`],
      ];
    },
    drawValues: (random) => ({
      tidalVolumeMl: drawNumber(random, 380, 600, 10),
      deadSpaceMl: drawNumber(random, 120, 180, 10),
      respiratoryRatePerMin: drawNumber(random, 12, 20),
    }),
  }),
  defineFormula({
    id: 'dead-space-fraction',
    title: 'Dead space fraction',
    keywords: 'VD/VT Bohr Enghoff PECO₂ ratio',
    equation: '(PaCO₂ − mixed expired PCO₂) ÷ PaCO₂',
    decimalPlaces: 2,
    isFraction: true,
    normalRange: 'About 0.20–0.40',
    note: 'This is the Enghoff form of the Bohr equation. Use the mixed expired PCO₂, not the end-tidal value.',
    inputNames: ['paco2MmHg', 'mixedExpiredPco2MmHg'],
    constraints: [createGreaterThanConstraint('paco2MmHg', 'mixedExpiredPco2MmHg')],
    calculateResult: calculateDeadSpaceFraction,
    listSteps: ({ paco2MmHg: arterial, mixedExpiredPco2MmHg: expired }) => [
      ['Arterial minus expired', formatMath`${arterial} − ${expired} = ${arterial - expired}`],
      ['Divide by PaCO₂', formatMath`${arterial - expired} ÷ ${arterial}`],
    ],
    drawValues: (random) => ({
      paco2MmHg: drawNumber(random, 40, 56),
      mixedExpiredPco2MmHg: drawNumber(random, 18, 30),
    }),
  }),
  defineFormula({
    id: 'rapid-shallow-breathing-index',
    title: 'Rapid shallow breathing index',
    keywords: 'RSBI f/VT Tobin weaning',
    equation: 'Rate ÷ VT in liters',
    unit: 'breaths/min/L',
    decimalPlaces: 0,
    normalRange: 'Below 105 favors weaning',
    note: 'Measure it during unsupported breathing. It says nothing about cough or airway swelling.',
    inputNames: ['respiratoryRatePerMin', 'tidalVolumeMl'],
    calculateResult: calculateRapidShallowBreathingIndex,
    listSteps: ({ tidalVolumeMl, respiratoryRatePerMin }) => [
      ['VT in liters', formatMath`${tidalVolumeMl} ÷ 1,000 = ${tidalVolumeMl / ML_PER_L}`],
      ['Divide the rate by it', formatMath`${respiratoryRatePerMin} ÷ ${tidalVolumeMl / ML_PER_L}`],
    ],
    drawValues: (random) => ({
      respiratoryRatePerMin: drawNumber(random, 18, 36),
      tidalVolumeMl: drawNumber(random, 200, 450, 25),
    }),
  }),
  defineFormula({
    id: 'rate-for-target-paco2',
    title: 'Rate for a target PaCO₂',
    keywords: 'desired new respiratory frequency',
    equation: 'Rate × PaCO₂ ÷ target PaCO₂',
    unit: 'breaths/min',
    decimalPlaces: 1,
    note: 'An estimate for a passive patient. It assumes that VT, dead space and CO₂ production stay the same.',
    inputNames: ['paco2MmHg', 'targetPaco2MmHg', 'respiratoryRatePerMin'],
    calculateResult: calculateRateForTargetPaco2,
    listSteps: ({ respiratoryRatePerMin, paco2MmHg, targetPaco2MmHg }) => [
      ['Scale the rate', formatMath`${respiratoryRatePerMin} × ${paco2MmHg} ÷ ${targetPaco2MmHg}`],
    ],
    drawValues: (random) => ({
      paco2MmHg: drawNumber(random, 50, 66),
      targetPaco2MmHg: drawItem(random, [40, 45]),
      respiratoryRatePerMin: drawNumber(random, 10, 18, 2),
    }),
  }),
  defineFormula({
    id: 'ie-ratio',
    title: 'I:E ratio',
    keywords: 'IE expiratory total cycle time',
    equation: '1 : (60 ÷ rate − TI) ÷ TI',
    resultPrefix: '1:',
    decimalPlaces: 1,
    normalRange: '1:2 or longer',
    note: 'TI is the inspiratory time, with any pause. Obstructed lungs need a longer exhalation to avoid auto-PEEP.',
    inputNames: ['respiratoryRatePerMin', 'inspiratoryTimeSeconds'],
    constraints: [
      {
        inputName: 'inspiratoryTimeSeconds',
        message: 'At this rate, that leaves no time to exhale.',
        isMet: (values) => calculateIeRatio(values) > 0,
      },
    ],
    calculateResult: calculateIeRatio,
    listSteps({ respiratoryRatePerMin, inspiratoryTimeSeconds: inspiratoryTime }) {
      const cycleTime = SECONDS_PER_MINUTE / respiratoryRatePerMin;
      const expiratoryTime = cycleTime - inspiratoryTime;
      return [
        ['Total cycle time', formatMath`60 ÷ ${respiratoryRatePerMin} = ${cycleTime} s`],
        ['Expiratory time', formatMath`${cycleTime} − ${inspiratoryTime} = ${expiratoryTime} s`],
        ['Divide both by TI', formatMath`${inspiratoryTime} : ${expiratoryTime}`],
      ];
    },
    describeResult: (ratio) =>
      ratio < 1 ? `An inverse ratio of ${formatDecimal(1 / ratio, 1)}:1` : undefined,
    drawValues: (random) => ({
      respiratoryRatePerMin: drawItem(random, [12, 15, 16, 20, 24]),
      inspiratoryTimeSeconds: drawNumber(random, 0.8, 1.2, 0.1),
    }),
  }),
];
