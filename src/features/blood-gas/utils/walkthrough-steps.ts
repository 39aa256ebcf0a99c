import type { Finding } from './blood-gas';
import { ACID_BASE_VALUE_NAMES, type GasValueName, OXYGEN_VALUE_NAMES } from './blood-gas-inputs';
import { COMPENSATION_LABELS, PH_LABELS } from './classify-acid-base';
import type { GasCase } from './generate-case';
import { interpretBloodGas } from './interpret-blood-gas';
import { gradeOxygenation, OXYGENATION_LABELS } from './oxygenation';

export const WORKED_CASE: GasCase = {
  ph: 7.28,
  paco2MmHg: 55,
  hco3MeqPerL: 25,
  pao2MmHg: 68,
  fio2: 0.4,
};

const ROLE_LABELS = {
  cause: 'It explains the pH',
  normal: 'It is in range',
  opposing: 'It opposes the pH',
};

interface WalkthroughStep {
  prompt: string;
  rule: string;
  valueNames: readonly GasValueName[];
  options: string[];
  correctIndex: number;
  finding: Finding;
}

function buildOptions(labels: Record<string, string>, correctKey: string) {
  return { options: Object.values(labels), correctIndex: Object.keys(labels).indexOf(correctKey) };
}

export function buildWalkthroughSteps(gas: GasCase): WalkthroughStep[] {
  const { levels, respiratoryRole, metabolicRole, compensation, findings } = interpretBloodGas(gas);

  return [
    {
      prompt: 'What does the pH show?',
      rule: 'Normal is 7.35–7.45. When it is in range, note its side of 7.40.',
      valueNames: ['ph'],
      ...buildOptions(PH_LABELS, levels.ph),
      finding: findings[0],
    },
    {
      prompt: 'What is the PaCO₂ doing?',
      rule: 'Normal is 35–45 mm Hg. CO₂ acts as an acid: more lowers the pH, and less raises it.',
      valueNames: ['ph', 'paco2MmHg'],
      ...buildOptions(ROLE_LABELS, respiratoryRole),
      finding: findings[1],
    },
    {
      prompt: 'What is the bicarbonate doing?',
      rule: 'Normal is 22–26 mEq/L. HCO₃⁻ is a base: more raises the pH, and less lowers it.',
      valueNames: ['ph', 'hco3MeqPerL'],
      ...buildOptions(ROLE_LABELS, metabolicRole),
      finding: findings[2],
    },
    {
      prompt: 'Is there compensation?',
      rule: 'Look for an abnormal value that opposes the cause. Compensation is full once the pH is back in range.',
      valueNames: ACID_BASE_VALUE_NAMES,
      ...buildOptions({ ...COMPENSATION_LABELS, none: 'No compensation' }, compensation),
      finding: findings[3],
    },
    {
      prompt: 'How is the oxygenation?',
      rule: 'Hypoxemia is mild below a PaO₂ of 80 mm Hg, moderate below 60 and severe below 40.',
      valueNames: OXYGEN_VALUE_NAMES,
      ...buildOptions(OXYGENATION_LABELS, gradeOxygenation(gas.pao2MmHg)),
      finding: findings[4],
    },
  ];
}
