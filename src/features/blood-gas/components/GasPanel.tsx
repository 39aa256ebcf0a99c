import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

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
  const styles = useThemedStyles();

  return (
    <View style={styles.panel}>
      {GAS_VALUE_NAMES.map((name) => {
        const { label, unit } = GAS_INPUTS[name];
        const valueText = formatGasValue(name, gas[name]);
        const isHighlighted = highlightedNames.includes(name);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={[label, valueText, unit].join(' ').trim()}
            style={styles.cell}
          >
            <Text variant="footnote" color="onMonitorMuted">
              {label}
            </Text>
            <Text
              variant="metric"
              color={isHighlighted ? VALUE_COLORS[name] : 'onMonitorMuted'}
              style={[styles.value, !isHighlighted && styles.mutedValue]}
            >
              {valueText}
            </Text>
            <Text variant="caption" color="onMonitorMuted">
              {unit}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.monitorGrid,
    backgroundColor: colors.monitor,
  },
  cell: { flexGrow: 1, alignItems: 'center' },
  value: { fontSize: 20, lineHeight: 26 },
  mutedValue: { fontWeight: '400' },
}));
