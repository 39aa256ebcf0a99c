import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

const MAX_SINGLE_ROW_OPTIONS = 3;

interface ChoiceGridProps {
  title: string;
  optionLabels: Record<string, string>;
  selectedKey: string | undefined;
  onSelect: (optionKey: string) => void;
}

export function ChoiceGrid({ title, optionLabels, selectedKey, onSelect }: ChoiceGridProps) {
  const isSingleColumn = useIsCompact(260);
  const options = Object.entries(optionLabels);

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(([optionKey, label]) => {
          const isSelected = optionKey === selectedKey;
          return (
            <TouchableCard
              key={optionKey}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onSelect(optionKey)}
              style={[
                styles.option,
                options.length > MAX_SINGLE_ROW_OPTIONS && styles.halfWidthOption,
                isSingleColumn && styles.fullWidthOption,
              ]}
            >
              <Text
                variant="footnote"
                weight="medium"
                align="center"
                color={isSelected ? 'primaryText' : 'text'}
              >
                {label}
              </Text>
            </TouchableCard>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  halfWidthOption: { flexBasis: '45%' },
  fullWidthOption: { flexBasis: '100%' },
});
