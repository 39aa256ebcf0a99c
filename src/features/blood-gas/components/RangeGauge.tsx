import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { describeValue } from '../utils/acid-base-findings';
import { getLevel, NORMAL_RANGES } from '../utils/blood-gas';
import { GAS_INPUTS } from '../utils/blood-gas-inputs';
import { calculateGaugePosition, NORMAL_BAND_FRACTION } from '../utils/gauge-position';

const LEVEL_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };
const MARKER_SIZE = 16;
const LABEL_WIDTH = 52;
const MAX_FONT_SCALE = 1.5;

export function RangeGauge({ name, value }: { name: keyof typeof NORMAL_RANGES; value: number }) {
  const styles = useThemedStyles();
  const { fontScale } = useWindowDimensions();
  const level = getLevel(value, NORMAL_RANGES[name]);
  const color = level === 'normal' ? 'success' : 'danger';
  const position = calculateGaugePosition(value, NORMAL_RANGES[name]);
  const labelProps = {
    variant: 'footnote',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: { minWidth: LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
  } as const;

  return (
    <View accessible role="img" aria-label={describeValue(name, value)} style={styles.row}>
      <Text {...labelProps} color="textMuted">
        {GAS_INPUTS[name].label}
      </Text>
      <View style={styles.track}>
        <View style={styles.normalBand} />
        <View style={[styles.marker, styles[color], { left: `${100 * position}%` }]} />
      </View>
      <Text {...labelProps} weight="semibold" align="right" color={color}>
        {LEVEL_LABELS[level]}
      </Text>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    height: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  normalBand: {
    width: `${100 * NORMAL_BAND_FRACTION}%`,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    opacity: 0.6,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
}));
