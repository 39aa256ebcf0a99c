import { drawItem, drawNumber } from '@/lib/random-draws';

import { formatMath } from '../format-math';
import { createGreaterThanConstraint, defineFormula } from '../formula';
import {
  calculateArterialOxygenContent,
  calculateShuntFraction,
  OXYGEN_SOLUBILITY_ML_PER_DL_MM_HG,
} from '../oxygenation';

const DISSOCIATION_CURVE_POINTS = [
  { pao2MmHg: 50, sao2Percent: 85 },
  { pao2MmHg: 55, sao2Percent: 88 },
  { pao2MmHg: 60, sao2Percent: 90 },
  { pao2MmHg: 70, sao2Percent: 94 },
  { pao2MmHg: 80, sao2Percent: 95 },
  { pao2MmHg: 90, sao2Percent: 97 },
  { pao2MmHg: 100, sao2Percent: 98 },
];

export const OXYGEN_CONTENT_FORMULAS = [
  defineFormula({
    id: 'arterial-oxygen-content',
    title: 'Arterial oxygen content',
    keywords: 'CaO₂',
    equation: '1.34 × Hb × SaO₂ + 0.003 × PaO₂',
    unit: 'mL/dL',
    decimalPlaces: 1,
    normalRange: 'About 16–20 mL/dL',
    note: 'Each gram of hemoglobin carries 1.34 mL. Anemia and carbon monoxide lower the content and leave the PaO₂ normal.',
    inputNames: ['hemoglobinGPerDl', 'sao2Percent', 'pao2MmHg'],
    calculateResult: calculateArterialOxygenContent,
    listSteps(values) {
      const { hemoglobinGPerDl, sao2Percent, pao2MmHg } = values;
      const dissolved = OXYGEN_SOLUBILITY_ML_PER_DL_MM_HG * pao2MmHg;
      const bound = calculateArterialOxygenContent(values) - dissolved;
      return [
        ['Bound oxygen', formatMath`1.34 × ${hemoglobinGPerDl} × ${sao2Percent / 100} = ${bound}`],
        ['Dissolved oxygen', formatMath`0.003 × ${pao2MmHg} = ${dissolved}`],
        ['Add', formatMath`${bound} + ${dissolved}`],
      ];
    },
    drawValues: (random) => ({
      hemoglobinGPerDl: drawNumber(random, 7, 17, 0.5),
      ...drawItem(random, DISSOCIATION_CURVE_POINTS),
    }),
  }),
  defineFormula({
    id: 'shunt-fraction',
    title: 'Shunt fraction',
    keywords: 'Qs/Qt venous admixture',
    equation: '(CcO₂ − CaO₂) ÷ (CcO₂ − CvO₂)',
    decimalPlaces: 2,
    isFraction: true,
    normalRange: 'About 0.02–0.05',
    note: 'CcO₂, CaO₂ and CvO₂ are the oxygen contents of end-capillary, arterial and mixed venous blood.',
    inputNames: [
      'capillaryOxygenContentMlPerDl',
      'arterialOxygenContentMlPerDl',
      'venousOxygenContentMlPerDl',
    ],
    constraints: [
      createGreaterThanConstraint('capillaryOxygenContentMlPerDl', 'arterialOxygenContentMlPerDl'),
      createGreaterThanConstraint('arterialOxygenContentMlPerDl', 'venousOxygenContentMlPerDl'),
    ],
    calculateResult: calculateShuntFraction,
    listSteps: ({
      capillaryOxygenContentMlPerDl: capillary,
      arterialOxygenContentMlPerDl: arterial,
      venousOxygenContentMlPerDl: venous,
    }) => [
      [
        'Capillary minus arterial',
        formatMath`${capillary} − ${arterial} = ${capillary - arterial}`,
      ],
      ['Capillary minus venous', formatMath`${capillary} − ${venous} = ${capillary - venous}`],
      ['Divide', formatMath`${capillary - arterial} ÷ ${capillary - venous}`],
    ],
    drawValues(random) {
      const arterial = drawNumber(random, 15, 19, 0.1);
      return {
        capillaryOxygenContentMlPerDl: drawNumber(random, arterial + 0.5, arterial + 2, 0.1),
        arterialOxygenContentMlPerDl: arterial,
        venousOxygenContentMlPerDl: drawNumber(random, arterial - 5.5, arterial - 3.5, 0.5),
      };
    },
  }),
];
