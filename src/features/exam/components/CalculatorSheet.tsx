import Delete from 'lucide-react-native/icons/delete';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TONES } from '@/theme/colors';
import { defineStyles, useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import {
  type CalculatorKey,
  type CalculatorState,
  formatDisplay,
  isOperator,
} from '../utils/calculator';

const KEY_ROWS: CalculatorKey[][] = [
  ['clear', 'delete', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['0', '.', '='],
];
const WIDE_KEYS: CalculatorKey[] = ['clear', '0'];
const KEY_LABELS: Partial<Record<CalculatorKey, string>> = {
  clear: 'Clear',
  delete: 'Delete',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Subtract',
  '+': 'Add',
  '.': 'Decimal point',
  '=': 'Equals',
};

interface CalculatorSheetProps {
  state: CalculatorState;
  onKeyPress: (key: CalculatorKey) => void;
  onClose: () => void;
}

export function CalculatorSheet({ state, onKeyPress, onClose }: CalculatorSheetProps) {
  const styles = useThemedStyles();
  const { expression, value } = formatDisplay(state);
  const hasResult = state.result !== null;

  useEffect(() => {
    if (hasResult) AccessibilityInfo.announceForAccessibility(value);
  }, [hasResult, value]);

  return (
    <Sheet title="Calculator" onClose={onClose}>
      <View accessible style={styles.display}>
        <Text
          variant="footnote"
          color="onMonitorMuted"
          align="right"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {/* A no-break space keeps the line's height, so that the keys do not move. */}
          {expression || '\u00a0'}
        </Text>
        <Text
          variant="metric"
          color="onMonitor"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </View>
      <View style={styles.keypad}>
        {KEY_ROWS.map((keys, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {keys.map((key) => (
              <KeyButton key={key} value={key} onPress={() => onKeyPress(key)} />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function getKeyColors(key: CalculatorKey) {
  if (key === '=') return { foreground: 'onPrimary', background: 'primary' } as const;
  if (isOperator(key)) return TONES.primary;
  return { foreground: 'text', background: 'surfaceMuted' } as const;
}

function KeyButton({ value, onPress }: { value: CalculatorKey; onPress: () => void }) {
  const styles = useThemedStyles();
  const { colors } = useTheme();
  const { foreground, background } = getKeyColors(value);

  return (
    <View style={[styles.cell, WIDE_KEYS.includes(value) && styles.wideCell]}>
      <Touchable
        aria-label={KEY_LABELS[value]}
        onPress={() => onPress()}
        style={[styles.key, { backgroundColor: colors[background] }]}
      >
        {value === 'clear' && <Text weight="semibold">Clear</Text>}
        {value === 'delete' && <Icon icon={Delete} size={22} color={foreground} />}
        {value.length === 1 && (
          <Text variant="metric" weight="medium" color={foreground} style={styles.symbol}>
            {value}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  display: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.monitorGrid,
    backgroundColor: colors.monitor,
  },
  keypad: { margin: -spacing.xs },
  row: { flexDirection: 'row' },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '50%' },
  key: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  symbol: { fontSize: 22 },
}));
