import { Section } from '@/components/layout/Section';
import { toggleItem } from '@/lib/arrays';

import { Chip, ChipGroup } from './Chip';

interface ChipFilterProps<Value extends string> {
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  /** Empty when "All" is selected. */
  selectedValues: Value[];
  onChange: (selectedValues: Value[]) => void;
}

export function ChipFilter<Value extends string>({
  title,
  values,
  labels,
  selectedValues,
  onChange,
}: ChipFilterProps<Value>) {
  return (
    <Section title={title}>
      <ChipGroup label={title}>
        <Chip label="All" isSelected={selectedValues.length === 0} onPress={() => onChange([])} />
        {values.map((value) => (
          <Chip
            key={value}
            label={labels[value]}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(toggleItem(selectedValues, value))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
