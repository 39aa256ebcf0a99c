import type { RandomSource } from '@/lib/arrays';
import { isInRange, type NumberRange, roundDecimal } from '@/lib/decimals';
import { drawItem, drawNumber } from '@/lib/random-draws';

import { type BloodGas, ROOM_AIR_FIO2 } from './blood-gas';
import { classifyAcidBase, COMPENSATION_LABELS } from './classify-acid-base';
import { calculateHendersonHasselbalchPh } from './equations';
import { checkCompensation } from './expected-compensation';

export type GasCase = Required<BloodGas>;

const PLAUSIBLE_PH = { min: 7.1, max: 7.62 };
const PLAUSIBLE_PACO2_MM_HG = { min: 20, max: 80 };
const PLAUSIBLE_HCO3_MEQ_PER_L = { min: 8, max: 42 };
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

export const CASE_LABELS = [
  'Normal acid-base balance',
  ...['acidosis', 'alkalosis'].flatMap((process) => [
    `Combined respiratory and metabolic ${process}`,
    ...Object.values(COMPENSATION_LABELS).flatMap((compensation) => [
      `${compensation} respiratory ${process}`,
      `${compensation} metabolic ${process}`,
    ]),
  ]),
];

function listIntegers({ min, max }: NumberRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** Some labels fit only a few pairs of values, so drawing until one fits could take long. */
function listUnambiguousGases(label: string): BloodGas[] {
  return listIntegers(PLAUSIBLE_PACO2_MM_HG)
    .flatMap((paco2MmHg) =>
      listIntegers(PLAUSIBLE_HCO3_MEQ_PER_L).map((hco3MeqPerL) => {
        const ph = roundDecimal(calculateHendersonHasselbalchPh({ paco2MmHg, hco3MeqPerL }), 2);
        return { ph, paco2MmHg, hco3MeqPerL };
      }),
    )
    .filter((gas) => isInRange(gas.ph, PLAUSIBLE_PH))
    .filter((gas) => {
      const classification = classifyAcidBase(gas);
      if (classification.label !== label) return false;
      return !checkCompensation(gas, classification).mixedDisorderReason;
    });
}

/** `label` is one of `CASE_LABELS`. By default each is equally likely. */
export function generateCase(random: RandomSource, label = drawItem(random, CASE_LABELS)): GasCase {
  const gas = drawItem(random, listUnambiguousGases(label));
  const { min, max } = drawItem(random, PAO2_RANGES_MM_HG);
  const pao2MmHg = drawNumber(random, min, max);
  const supplementalFio2 = drawItem(random, SUPPLEMENTAL_FIO2_VALUES);
  const isRoomAirPossible = pao2MmHg + gas.paco2MmHg < MAX_ROOM_AIR_SUM_MM_HG;
  const fio2Values = isRoomAirPossible ? [ROOM_AIR_FIO2, supplementalFio2] : [supplementalFio2];
  return { ...gas, pao2MmHg, fio2: drawItem(random, fio2Values) };
}
