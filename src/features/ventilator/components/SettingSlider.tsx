import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import {
  type ControlName,
  CONTROLS,
  formatSetting,
  getStepIndex,
  getStepValue,
} from '../utils/settings';

/** The library requires `upperLimit` to exceed `lowerLimit`, even when one value is allowed. */
const UPPER_LIMIT_MARGIN = 0.01;

export interface SettingSliderProps {
  name: ControlName;
  value: number;
  minAllowed: number;
  maxAllowed: number;
  onChange: (name: ControlName, value: number) => void;
}

export const SettingSlider = memo(function SettingSlider({
  name,
  value,
  minAllowed,
  maxAllowed,
  onChange,
}: SettingSliderProps) {
  const { colors } = useTheme();
  const { label, unit, max } = CONTROLS[name];
  // The native sliders use 32-bit floats, in which a step of 0.1 is inexact and an index is exact.
  const stepIndex = getStepIndex(name, value);

  function stepValue(direction: 1 | -1) {
    const nextValue = getStepValue(name, stepIndex + direction);
    onChange(name, nextValue);
    AccessibilityInfo.announceForAccessibility(`${formatSetting(name, nextValue)} ${unit}`);
  }

  return (
    <View style={styles.setting}>
      <View accessible style={styles.labels}>
        <Text variant="callout" weight="medium">
          {label}
        </Text>
        <Text variant="footnote" color="textMuted">
          <Text variant="callout" weight="bold" style={styles.value}>
            {formatSetting(name, value)}
          </Text>{' '}
          {unit}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          color="primaryText"
          isDisabled={value <= minAllowed}
          onPress={() => stepValue(-1)}
        />
        {/* A screen reader would speak the slider as a percentage, so it gets the buttons only. */}
        <View aria-hidden style={styles.track}>
          <Slider
            testID={`${name}-slider`}
            value={stepIndex}
            step={1}
            maximumValue={getStepIndex(name, max)}
            lowerLimit={getStepIndex(name, minAllowed)}
            upperLimit={getStepIndex(name, maxAllowed) + UPPER_LIMIT_MARGIN}
            onValueChange={(index) => onChange(name, getStepValue(name, Math.round(index)))}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.primaryText}
            tapToSeek
            style={styles.slider}
          />
        </View>
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          color="primaryText"
          isDisabled={value >= maxAllowed}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  setting: { paddingTop: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  value: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  track: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
