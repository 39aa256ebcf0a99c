import { calculateWintersPaco2 } from '@/features/blood-gas/utils/equations';
import { PACO2_TOLERANCE_MM_HG } from '@/features/blood-gas/utils/expected-compensation';
import { drawItem, drawNumber } from '@/lib/random-draws';

import { calculateAnionGap, calculatePackYears } from '../assessment';
import { formatMath } from '../format-math';
import { defineFormula, type WorkingStep } from '../formula';
import { CHOICE_INPUTS, type FormulaValues } from '../formula-inputs';
import {
  BASE_HEIGHT_INCHES,
  BASE_WEIGHTS_KG,
  calculatePredictedBodyWeight,
  CM_PER_INCH,
} from '../ventilation';

function getHeightInches({ height, heightUnit }: Pick<FormulaValues, 'height' | 'heightUnit'>) {
  return heightUnit === 'cm' ? height / CM_PER_INCH : height;
}

export const ASSESSMENT_FORMULAS = [
  defineFormula({
    id: 'predicted-body-weight',
    title: 'Predicted body weight',
    keywords: 'PBW IBW ideal ARDSNet',
    equation: 'Base + 2.3 × (inches − 60)',
    unit: 'kg',
    decimalPlaces: 1,
    note: 'The ARDS Network base is 50 kg for males and 45.5 kg for females. Set VT from the result, because lung size follows height. It is for adults, and runs low under 60 inches.',
    choiceNames: ['sex', 'heightUnit'],
    inputNames: ['height'],
    calculateResult: (values) =>
      calculatePredictedBodyWeight({ sex: values.sex, heightInches: getHeightInches(values) }),
    listSteps(values) {
      const inches = getHeightInches(values);
      const extraInches = inches - BASE_HEIGHT_INCHES;
      const steps: WorkingStep[] = [
        ['Inches over 60', formatMath`${inches} − 60 = ${extraInches}`],
        ['Add 2.3 kg for each', formatMath`${BASE_WEIGHTS_KG[values.sex]} + 2.3 × ${extraInches}`],
      ];
      if (values.heightUnit === 'in') return steps;
      return [['Height in inches', formatMath`${values.height} ÷ 2.54 = ${inches}`], ...steps];
    },
    describeResult: (weightKg) =>
      `6–8 mL/kg is a VT of ${Math.round(6 * weightKg)}–${Math.round(8 * weightKg)} mL`,
    drawValues: (random) => ({
      sex: drawItem(random, CHOICE_INPUTS.sex.options).value,
      heightUnit: 'in',
      height: drawNumber(random, 61, 74),
    }),
  }),
  defineFormula({
    id: 'anion-gap',
    title: 'Anion gap',
    keywords: 'AG sodium chloride bicarbonate electrolytes metabolic acidosis',
    equation: 'Na⁺ − (Cl⁻ + HCO₃⁻)',
    unit: 'mEq/L',
    decimalPlaces: 0,
    normalRange: 'About 8–12 mEq/L',
    note: 'This form leaves out potassium. The gap widens with lactate, ketones, kidney failure, salicylate and toxic alcohols.',
    inputNames: ['sodiumMeqPerL', 'chlorideMeqPerL', 'hco3MeqPerL'],
    calculateResult: calculateAnionGap,
    listSteps: ({ sodiumMeqPerL: sodium, chlorideMeqPerL: chloride, hco3MeqPerL: hco3 }) => [
      ['Measured anions', formatMath`${chloride} + ${hco3} = ${chloride + hco3}`],
      ['Subtract from sodium', formatMath`${sodium} − ${chloride + hco3}`],
    ],
    drawValues(random) {
      const sodiumMeqPerL = drawNumber(random, 134, 145);
      const hco3MeqPerL = drawNumber(random, 10, 22);
      const chlorideMeqPerL = sodiumMeqPerL - hco3MeqPerL - drawNumber(random, 10, 26);
      return { sodiumMeqPerL, chlorideMeqPerL, hco3MeqPerL };
    },
  }),
  defineFormula({
    id: 'winters-formula',
    title: 'Winter’s expected PaCO₂',
    keywords: 'Winters formula compensation metabolic acidosis bicarbonate',
    equation: '1.5 × HCO₃⁻ + 8',
    unit: 'mm Hg',
    decimalPlaces: 1,
    note: 'In a metabolic acidosis, allow 2 mm Hg either way. A higher PaCO₂ points to an added respiratory acidosis, and a lower one to an added respiratory alkalosis.',
    inputNames: ['hco3MeqPerL'],
    calculateResult: calculateWintersPaco2,
    listSteps: ({ hco3MeqPerL }) => [['Expected PaCO₂', formatMath`1.5 × ${hco3MeqPerL} + 8`]],
    describeResult: (paco2) =>
      formatMath`Expect ${paco2 - PACO2_TOLERANCE_MM_HG} to ${paco2 + PACO2_TOLERANCE_MM_HG} mm Hg in a metabolic acidosis`,
    drawValues: (random) => ({ hco3MeqPerL: drawNumber(random, 6, 20) }),
  }),
  defineFormula({
    id: 'pack-years',
    title: 'Pack-years',
    keywords: 'smoking history tobacco cigarettes',
    equation: 'Packs a day × years smoked',
    unit: 'pack-years',
    decimalPlaces: 1,
    note: 'A pack is 20 cigarettes, so 10 a day is half a pack.',
    inputNames: ['packsPerDay', 'yearsSmoked'],
    calculateResult: calculatePackYears,
    listSteps: ({ packsPerDay, yearsSmoked }) => [
      ['Multiply', formatMath`${packsPerDay} × ${yearsSmoked}`],
    ],
    drawValues: (random) => ({
      packsPerDay: drawNumber(random, 0.5, 2.5, 0.5),
      yearsSmoked: drawNumber(random, 10, 45),
    }),
  }),
];
