import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/theme/tokens';

import { type LabSettings, LUNG_PRESETS, type LungPreset } from '../utils/settings';

interface PresetPickerProps {
  settings: LabSettings;
  onSelect: (preset: LungPreset) => void;
}

export function PresetPicker({ settings, onSelect }: PresetPickerProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Lung"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {Object.values(LUNG_PRESETS).map(({ label, lung }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={
            lung.compliance === settings.compliance && lung.resistance === settings.resistance
          }
          onPress={() => onSelect({ label, lung })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
