import { formatDecimal } from '@/lib/decimals';

import { describeValue } from './acid-base-findings';
import { type BloodGas, type Finding, NORMAL_RANGES } from './blood-gas';
import { calculatePfRatio } from './equations';

const MIN_MILD_PAO2_MM_HG = 60;
const MIN_MODERATE_PAO2_MM_HG = 40;
const MAX_IMPAIRED_PF_RATIO = 300;
const SEA_LEVEL_DRY_GAS_PRESSURE_MM_HG = 713;
/** PaO₂ plus PaCO₂ can exceed the inspired PO₂ only by measurement error. */
const MEASUREMENT_TOLERANCE_MM_HG = 5;
const IMPLAUSIBLE_PAO2_NOTE =
  'This PaO₂ is too high for this FiO₂ and PaCO₂. Check the FiO₂ and the sample.';
const PF_RATIO_NOTE = 'A normal ratio is about 400 or more. A ratio alone does not diagnose ARDS.';

export const OXYGENATION_LABELS = {
  normal: 'No hypoxemia',
  mild: 'Mild hypoxemia',
  moderate: 'Moderate hypoxemia',
  severe: 'Severe hypoxemia',
};

type Oxygenation = keyof typeof OXYGENATION_LABELS;

export function gradeOxygenation(pao2MmHg: number): Oxygenation {
  if (pao2MmHg >= NORMAL_RANGES.pao2MmHg.min) return 'normal';
  if (pao2MmHg >= MIN_MILD_PAO2_MM_HG) return 'mild';
  return pao2MmHg >= MIN_MODERATE_PAO2_MM_HG ? 'moderate' : 'severe';
}

function describePao2(pao2MmHg: number, grade: Oxygenation): string {
  if (grade === 'normal' || grade === 'mild') return describeValue('pao2MmHg', pao2MmHg);
  const thresholdMmHg = grade === 'moderate' ? MIN_MILD_PAO2_MM_HG : MIN_MODERATE_PAO2_MM_HG;
  return `PaO₂ ${formatDecimal(pao2MmHg)} is below ${thresholdMmHg}`;
}

export function describeOxygenation({ pao2MmHg, paco2MmHg, fio2 }: BloodGas): Finding {
  if (pao2MmHg === undefined)
    return { title: 'Oxygenation not assessed', detail: 'Add a PaO₂ to grade it' };

  const grade = gradeOxygenation(pao2MmHg);
  const title = OXYGENATION_LABELS[grade];
  const detail = describePao2(pao2MmHg, grade);
  if (fio2 === undefined) return { title, detail };

  const ratio = calculatePfRatio({ pao2MmHg, fio2 });
  const finding = { title, detail: `${detail} · P/F ratio ${formatDecimal(ratio, 0)}` };
  const inspiredPo2MmHg = fio2 * SEA_LEVEL_DRY_GAS_PRESSURE_MM_HG;
  if (pao2MmHg + paco2MmHg > inspiredPo2MmHg + MEASUREMENT_TOLERANCE_MM_HG)
    return { ...finding, note: IMPLAUSIBLE_PAO2_NOTE };

  const isCorrectedByOxygen = grade === 'normal' && ratio <= MAX_IMPAIRED_PF_RATIO;
  return {
    ...finding,
    note: isCorrectedByOxygen
      ? `Added oxygen is masking impaired gas exchange. ${PF_RATIO_NOTE}`
      : PF_RATIO_NOTE,
  };
}
