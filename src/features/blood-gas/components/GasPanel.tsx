import { ReadingPanel } from '@/components/ui/ReadingPanel';
import type { ColorName } from '@/theme/colors';

import {
  formatGasValue,
  GAS_INPUTS,
  GAS_VALUE_NAMES,
  type GasValueName,
} from '../utils/blood-gas-inputs';
import type { GasCase } from '../utils/generate-case';

/** No value is red or green, which would hint at whether it is normal. */
const VALUE_COLORS: Record<GasValueName, ColorName> = {
  ph: 'traceYellow',
  paco2MmHg: 'traceOrange',
  hco3MeqPerL: 'traceOrange',
  pao2MmHg: 'traceBlue',
  fio2: 'traceBlue',
};

interface GasPanelProps {
  gas: GasCase;
  highlightedNames?: readonly GasValueName[];
}

export function GasPanel({ gas, highlightedNames = GAS_VALUE_NAMES }: GasPanelProps) {
  const readings = GAS_VALUE_NAMES.map((name) => {
    const { label, unit } = GAS_INPUTS[name];
    const value = formatGasValue(name, gas[name]);
    return {
      label,
      value,
      unit,
      color: VALUE_COLORS[name],
      isMuted: !highlightedNames.includes(name),
      accessibilityLabel: [label, value, unit].join(' ').trim(),
    };
  });

  return <ReadingPanel readings={readings} />;
}
