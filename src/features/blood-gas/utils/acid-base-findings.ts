import { type BloodGas, type Finding, getLevel, NORMAL_RANGES } from './blood-gas';
import { formatGasValue, GAS_INPUTS } from './blood-gas-inputs';
import { type AcidBaseClassification, COMPENSATION_LABELS, PH_LABELS } from './classify-acid-base';

const COMPONENTS = {
  respiratory: { valueName: 'paco2MmHg', adjective: 'Respiratory' },
  metabolic: { valueName: 'hco3MeqPerL', adjective: 'Metabolic' },
} as const;

/** Compares a value with its normal range: "pH 7.28 is below 7.35". */
export function describeValue(name: keyof typeof NORMAL_RANGES, value: number): string {
  const { min, max } = NORMAL_RANGES[name];
  const comparisons = { low: `below ${min}`, normal: `within ${min}–${max}`, high: `above ${max}` };
  const comparison = comparisons[getLevel(value, { min, max })];
  return `${GAS_INPUTS[name].label} ${formatGasValue(name, value)} is ${comparison}`;
}

function describePhDirection({ levels, primaryProcess }: AcidBaseClassification): string {
  if (levels.ph !== 'normal') return `a ${levels.ph} pH`;
  return `a pH ${primaryProcess === 'acidosis' ? 'below' : 'above'} 7.40`;
}

export function describePh(gas: BloodGas, classification: AcidBaseClassification): Finding {
  const { levels, primaryProcess } = classification;
  const finding = { title: PH_LABELS[levels.ph], detail: describeValue('ph', gas.ph) };
  if (levels.ph !== 'normal' || !primaryProcess) return finding;

  const note = `With both other values abnormal, ${describePhDirection(classification)} points to a primary ${primaryProcess}. Check that against the history.`;
  return { ...finding, note };
}

export function describeComponent(
  component: keyof typeof COMPONENTS,
  gas: BloodGas,
  classification: AcidBaseClassification,
): Finding {
  const { valueName, adjective } = COMPONENTS[component];
  const { label } = GAS_INPUTS[valueName];
  const value = gas[valueName];
  const statement = `${label} ${value} is ${classification.levels[valueName]}`;
  const phDirection = describePhDirection(classification);

  switch (classification[`${component}Role`]) {
    case 'cause':
      return { title: `${adjective} cause`, detail: `${statement} with ${phDirection}` };
    case 'opposing': {
      const isCompensating = classification.compensation !== 'none';
      const title = isCompensating ? `${adjective} compensation` : `No ${component} cause`;
      return { title, detail: `${statement}, against ${phDirection}` };
    }
    case 'normal':
      return { title: `No ${component} cause`, detail: describeValue(valueName, value) };
    case 'undetermined':
      return { title: `Abnormal ${label}`, detail: describeValue(valueName, value) };
  }
}

function describeSimpleCompensation(classification: AcidBaseClassification): Finding {
  const { levels, respiratoryRole, compensation } = classification;
  const isRespiratory = respiratoryRole === 'cause';
  const label = isRespiratory ? 'HCO₃⁻' : 'PaCO₂';
  const causeLevel = isRespiratory ? levels.paco2MmHg : levels.hco3MeqPerL;
  const change = causeLevel === 'high' ? 'risen' : 'fallen';
  const details = {
    none: `${label} has not ${change} out of its range`,
    partial: `${label} has ${change}, but the pH is still ${levels.ph}`,
    full: `${label} has ${change}, and the pH is back in range`,
  };
  return { title: COMPENSATION_LABELS[compensation], detail: details[compensation] };
}

export function describeCompensation(classification: AcidBaseClassification): Finding {
  switch (classification.disorder) {
    case 'normal':
      return { title: 'Nothing to compensate', detail: 'All three values are in range' };
    case 'combined acidosis':
    case 'combined alkalosis':
      return { title: 'No compensation', detail: 'Both values push the pH the same way' };
    case 'ambiguous': {
      const candidates =
        classification.levels.paco2MmHg === 'high'
          ? 'respiratory acidosis, metabolic alkalosis'
          : 'respiratory alkalosis, metabolic acidosis';
      return { title: 'The history decides', detail: `A pH of 7.40 fits ${candidates} or both` };
    }
    case 'unexplained':
      return { title: 'No clear pattern', detail: 'Check the values and the history' };
    default:
      return describeSimpleCompensation(classification);
  }
}
