import type { BloodGas } from './blood-gas';

const CARBONIC_ACID_PK = 6.1;
const CO2_SOLUBILITY_MMOL_PER_L_MM_HG = 0.03;

export function calculateHendersonHasselbalchPh({
  paco2MmHg,
  hco3MeqPerL,
}: Pick<BloodGas, 'paco2MmHg' | 'hco3MeqPerL'>): number {
  return CARBONIC_ACID_PK + Math.log10(hco3MeqPerL / (CO2_SOLUBILITY_MMOL_PER_L_MM_HG * paco2MmHg));
}

/** Winter's formula: the midpoint of the PaCO₂ expected in a metabolic acidosis, in mm Hg. */
export function calculateWintersPaco2({ hco3MeqPerL }: { hco3MeqPerL: number }): number {
  return 1.5 * hco3MeqPerL + 8;
}

/** The midpoint of the PaCO₂ expected in a metabolic alkalosis, in mm Hg. */
export function calculateAlkalosisPaco2({ hco3MeqPerL }: { hco3MeqPerL: number }): number {
  return 40 + 0.7 * (hco3MeqPerL - 24);
}

export function calculatePfRatio({ pao2MmHg, fio2 }: { pao2MmHg: number; fio2: number }): number {
  return pao2MmHg / fio2;
}
