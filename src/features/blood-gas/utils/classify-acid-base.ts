import { BASELINE_GAS, type BloodGas, getLevel, type Level, NORMAL_RANGES } from './blood-gas';

type Process = 'acidosis' | 'alkalosis';
export type Disorder = 'normal' | `${'respiratory' | 'metabolic' | 'combined'} ${Process}`;
export type Compensation = 'none' | 'partial' | 'full';
/** What PaCO₂ or HCO₃⁻ does to the pH. It is `undetermined` if the pH points to no process. */
type Role = 'cause' | 'opposing' | 'normal' | 'undetermined';

interface Analysis {
  levels: Record<'ph' | 'paco2MmHg' | 'hco3MeqPerL', Level>;
  primaryProcess: Process | null;
  respiratoryRole: Role;
  metabolicRole: Role;
}

interface Diagnosis {
  label: string;
  /** `ambiguous` fits two disorders equally, and `unexplained` fits none. */
  disorder: Disorder | 'ambiguous' | 'unexplained';
  compensation: Compensation;
}

export type AcidBaseClassification = Analysis & Diagnosis;

const ACID_PROCESSES = { low: 'alkalosis', normal: null, high: 'acidosis' } as const;
const BASE_PROCESSES = { low: 'acidosis', normal: null, high: 'alkalosis' } as const;

export const PH_LABELS = { low: 'Acidemia', normal: 'pH in range', high: 'Alkalemia' };
export const COMPENSATION_LABELS = {
  none: 'Uncompensated',
  partial: 'Partially compensated',
  full: 'Fully compensated',
};

function hasOpposingValues(levels: Analysis['levels']): boolean {
  return levels.paco2MmHg !== 'normal' && levels.paco2MmHg === levels.hco3MeqPerL;
}

function findPrimaryProcess(ph: number, levels: Analysis['levels']): Process | null {
  if (levels.ph !== 'normal') return BASE_PROCESSES[levels.ph];
  if (!hasOpposingValues(levels) || ph === BASELINE_GAS.ph) return null;
  return ph < BASELINE_GAS.ph ? 'acidosis' : 'alkalosis';
}

function getRole(process: Process | null, primaryProcess: Process | null): Role {
  if (!process) return 'normal';
  if (!primaryProcess) return 'undetermined';
  return process === primaryProcess ? 'cause' : 'opposing';
}

function diagnoseWithoutProcess({ levels }: Analysis): Diagnosis {
  if (hasOpposingValues(levels)) {
    const label = 'Fully compensated or mixed disorder';
    return { label, disorder: 'ambiguous', compensation: 'full' };
  }

  const abnormalValues = [
    levels.paco2MmHg !== 'normal' && `${levels.paco2MmHg} PaCO₂`,
    levels.hco3MeqPerL !== 'normal' && `${levels.hco3MeqPerL} HCO₃⁻`,
  ].filter(Boolean);
  if (abnormalValues.length === 0)
    return { label: 'Normal acid-base balance', disorder: 'normal', compensation: 'none' };

  const label = `Normal pH with ${abnormalValues.join(' and ')}`;
  return { label, disorder: 'unexplained', compensation: 'none' };
}

function getCompensation(levels: Analysis['levels']): Compensation {
  if (!hasOpposingValues(levels)) return 'none';
  return levels.ph === 'normal' ? 'full' : 'partial';
}

function diagnoseDisorder(analysis: Analysis): Diagnosis {
  const { levels, primaryProcess, respiratoryRole, metabolicRole } = analysis;
  if (!primaryProcess) return diagnoseWithoutProcess(analysis);

  const roles = [respiratoryRole, metabolicRole];
  if (!roles.includes('cause')) {
    const reason = roles.includes('opposing')
      ? 'not explained by these values'
      : 'with PaCO₂ and HCO₃⁻ in range';
    const label = `${PH_LABELS[levels.ph]} ${reason}`;
    return { label, disorder: 'unexplained', compensation: 'none' };
  }
  if (respiratoryRole === metabolicRole) {
    const label = `Combined respiratory and metabolic ${primaryProcess}`;
    return { label, disorder: `combined ${primaryProcess}`, compensation: 'none' };
  }

  const origin = respiratoryRole === 'cause' ? 'respiratory' : 'metabolic';
  const disorder: Disorder = `${origin} ${primaryProcess}`;
  const compensation = getCompensation(levels);
  return { label: `${COMPENSATION_LABELS[compensation]} ${disorder}`, disorder, compensation };
}

/** Classifies `gas` by the normal ranges alone, which is the method that the board exams use. */
export function classifyAcidBase(gas: BloodGas): AcidBaseClassification {
  const levels = {
    ph: getLevel(gas.ph, NORMAL_RANGES.ph),
    paco2MmHg: getLevel(gas.paco2MmHg, NORMAL_RANGES.paco2MmHg),
    hco3MeqPerL: getLevel(gas.hco3MeqPerL, NORMAL_RANGES.hco3MeqPerL),
  };
  const primaryProcess = findPrimaryProcess(gas.ph, levels);
  const analysis = {
    levels,
    primaryProcess,
    respiratoryRole: getRole(ACID_PROCESSES[levels.paco2MmHg], primaryProcess),
    metabolicRole: getRole(BASE_PROCESSES[levels.hco3MeqPerL], primaryProcess),
  };
  return { ...analysis, ...diagnoseDisorder(analysis) };
}
