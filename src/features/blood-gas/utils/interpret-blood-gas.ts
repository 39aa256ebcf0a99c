import { describeCompensation, describeComponent, describePh } from './acid-base-findings';
import type { BloodGas, Finding } from './blood-gas';
import { type AcidBaseClassification, classifyAcidBase } from './classify-acid-base';
import { calculateHendersonHasselbalchPh } from './equations';
import { checkCompensation } from './expected-compensation';
import { describeOxygenation } from './oxygenation';

const PH_CONSISTENCY_TOLERANCE = 0.05;

interface Interpretation extends AcidBaseClassification {
  findings: [ph: Finding, paco2: Finding, hco3: Finding, compensation: Finding, oxygen: Finding];
  mixedDisorderReason?: string;
  consistencyWarning?: string;
}

function checkConsistency(gas: BloodGas): string | undefined {
  const expectedPh = calculateHendersonHasselbalchPh(gas);
  if (Math.abs(gas.ph - expectedPh) <= PH_CONSISTENCY_TOLERANCE) return undefined;
  return `These three values do not fit together: this PaCO₂ and HCO₃⁻ give a pH of ${expectedPh.toFixed(2)}.`;
}

export function interpretBloodGas(gas: BloodGas): Interpretation {
  const classification = classifyAcidBase(gas);
  const { note, mixedDisorderReason } = checkCompensation(gas, classification);

  return {
    ...classification,
    findings: [
      describePh(gas, classification),
      describeComponent('respiratory', gas, classification),
      describeComponent('metabolic', gas, classification),
      { ...describeCompensation(classification), note },
      describeOxygenation(gas),
    ],
    mixedDisorderReason,
    consistencyWarning: checkConsistency(gas),
  };
}
