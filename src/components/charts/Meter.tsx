import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { ProgressBar, type ProgressBarProps } from './ProgressBar';

/** A progress bar under its label and its value. */
export function Meter({ valueText, ...barProps }: ProgressBarProps & { valueText: string }) {
  const isLargeText = useIsLargeText();

  return (
    <ProgressBar {...barProps} valueText={valueText}>
      <View style={[styles.labels, isLargeText && styles.wrappedLabels]}>
        <Text variant="callout" style={styles.label}>
          {barProps.label}
        </Text>
        <Text variant="callout" weight="semibold">
          {valueText}
        </Text>
      </View>
    </ProgressBar>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', columnGap: spacing.md },
  wrappedLabels: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1 },
});
