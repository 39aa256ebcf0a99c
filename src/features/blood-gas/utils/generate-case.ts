import { isInRange, roundDecimal } from '@/lib/decimals';
import { drawItem, drawNumber, type RandomSource } from '@/lib/random-draws';

import { type BloodGas, ROOM_AIR_FIO2 } from './blood-gas';
import { classifyAcidBase } from './classify-acid-base';
import { calculateHendersonHasselbalchPh } from './equations';
import { checkCompensation } from './expected-compensation';

export type GasCase = Required<BloodGas>;

const PLAUSIBLE_PH = { min: 7.1, max: 7.62 };
/** Analyzers report HCO₃⁻ in tenths. With integers, some labels have as few as two gases. */
const HCO3_STEPS_PER_MEQ = 10;
/** One range for each grade of oxygenation. */
const PAO2_RANGES_MM_HG = [
  { min: 80, max: 100 },
  { min: 60, max: 79 },
  { min: 40, max: 59 },
  { min: 33, max: 39 },
];
const SUPPLEMENTAL_FIO2_VALUES = [0.3, 0.35, 0.4, 0.5];
/** A bedside rule: a higher sum of PaO₂ and PaCO₂ implies supplemental oxygen. */
const MAX_ROOM_AIR_SUM_MM_HG = 130;

/**
 * Each PaCO₂ in a row has at least one unambiguous gas. No HCO₃⁻ range includes an abnormal value
 * less than 1 mEq/L from the normal range.
 */
const CASE_RANGES: Record<string, Record<'paco2' | 'hco3', [min: number, max: number]>> = {
  'Normal acid-base balance': { paco2: [35, 45], hco3: [22, 26] },
  'Combined respiratory and metabolic acidosis': { paco2: [46, 70], hco3: [14, 21] },
  'Uncompensated respiratory acidosis': { paco2: [48, 80], hco3: [22, 26] },
  'Uncompensated metabolic acidosis': { paco2: [35, 41], hco3: [16, 21] },
  'Partially compensated respiratory acidosis': { paco2: [56, 80], hco3: [28, 42] },
  'Partially compensated metabolic acidosis': { paco2: [20, 34], hco3: [8, 18] },
  'Fully compensated respiratory acidosis': { paco2: [47, 75], hco3: [27, 41] },
  'Fully compensated metabolic acidosis': { paco2: [30, 34], hco3: [15, 19] },
  'Combined respiratory and metabolic alkalosis': { paco2: [27, 34], hco3: [27, 34] },
  'Uncompensated respiratory alkalosis': { paco2: [22, 33], hco3: [22, 25] },
  'Uncompensated metabolic alkalosis': { paco2: [41, 45], hco3: [27, 34] },
  'Partially compensated respiratory alkalosis': { paco2: [20, 29], hco3: [13, 21] },
  'Partially compensated metabolic alkalosis': { paco2: [46, 54], hco3: [31, 42] },
  'Fully compensated respiratory alkalosis': { paco2: [22, 33], hco3: [13, 21] },
  'Fully compensated metabolic alkalosis': { paco2: [46, 48], hco3: [29, 33] },
};

export const CASE_LABELS = Object.keys(CASE_RANGES);

function isUnambiguousCase(gas: BloodGas, label: string): boolean {
  const classification = classifyAcidBase(gas);
  if (classification.label !== label || !isInRange(gas.ph, PLAUSIBLE_PH)) return false;
  const { mixedDisorderReason, isBufferingOnly } = checkCompensation(gas, classification);
  return !mixedDisorderReason && !isBufferingOnly;
}

function drawAcidBaseValues(random: RandomSource, label: string): BloodGas {
  const ranges = CASE_RANGES[label];
  if (!ranges) throw new RangeError(`label must be one of CASE_LABELS, but is "${label}".`);

  const paco2MmHg = drawNumber(random, ...ranges.paco2);
  const [minHco3, maxHco3] = ranges.hco3;
  const gases = Array.from({ length: (maxHco3 - minHco3) * HCO3_STEPS_PER_MEQ + 1 }, (_, index) => {
    const hco3MeqPerL = (minHco3 * HCO3_STEPS_PER_MEQ + index) / HCO3_STEPS_PER_MEQ;
    const ph = roundDecimal(calculateHendersonHasselbalchPh({ paco2MmHg, hco3MeqPerL }), 2);
    return { ph, paco2MmHg, hco3MeqPerL };
  });
  return drawItem(
    random,
    gases.filter((gas) => isUnambiguousCase(gas, label)),
  );
}

/** `label` is one of `CASE_LABELS`. By default each is equally likely. */
export function generateCase(random: RandomSource, label = drawItem(random, CASE_LABELS)): GasCase {
  const gas = drawAcidBaseValues(random, label);
  const { min, max } = drawItem(random, PAO2_RANGES_MM_HG);
  const pao2MmHg = drawNumber(random, min, max);
  const supplementalFio2 = drawItem(random, SUPPLEMENTAL_FIO2_VALUES);
  const isRoomAirPossible = pao2MmHg + gas.paco2MmHg < MAX_ROOM_AIR_SUM_MM_HG;
  const fio2Values = isRoomAirPossible ? [ROOM_AIR_FIO2, supplementalFio2] : [supplementalFio2];
  return { ...gas, pao2MmHg, fio2: drawItem(random, fio2Values) };
}
