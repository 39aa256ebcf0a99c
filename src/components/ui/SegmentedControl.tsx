import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: NoInfer<Value>; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles();
  // Segments are about equal while their labels fit, and wrap at large text sizes.
  const minWidth = `${80 / segments.length}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <Text
              variant="footnote"
              weight="semibold"
              align="center"
              color={isSelected ? 'primaryText' : 'textMuted'}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control + 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: isDark ? colors.background : colors.surface },
}));
