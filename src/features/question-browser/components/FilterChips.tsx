import X from 'lucide-react-native/icons/x';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import type { StatusFilter } from '@/features/questions/db/status-conditions';
import { toggleItem } from '@/lib/arrays';
import { COGNITIVE_LEVEL_LABELS, DIFFICULTY_LABELS, SETTING_LABELS } from '@/lib/labels';

import type { BrowserFilters } from '../utils/browser-filters';

const STATUS_CHIPS: { status: StatusFilter; label: string }[] = [
  { status: 'missed', label: 'Missed' },
  { status: 'bookmarked', label: 'Bookmarked' },
  { status: 'noted', label: 'With note' },
];

interface FilterChipsProps {
  filters: BrowserFilters;
  onChange: (filters: BrowserFilters) => void;
}

/** The status filters, then a removable chip for each choice made in the filter sheet. */
export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { data: modules = [] } = useModuleProgress();
  const moduleNames = Object.fromEntries(modules.map(({ id, name }) => [id, name]));

  function toggleValue(field: keyof BrowserFilters, value: string) {
    onChange({ ...filters, [field]: toggleItem(filters[field], value) });
  }

  function renderTagChips(field: keyof BrowserFilters, labels: Record<string, string>) {
    return filters[field].map((value) => (
      <Chip
        key={value}
        label={labels[value] ?? value}
        isSelected
        trailingIcon={X}
        onPress={() => toggleValue(field, value)}
      />
    ));
  }

  return (
    <ChipGroup label="Show only">
      {STATUS_CHIPS.map(({ status, label }) => (
        <Chip
          key={status}
          label={label}
          isSelected={filters.statuses.includes(status)}
          onPress={() => toggleValue('statuses', status)}
        />
      ))}
      {renderTagChips('moduleIds', moduleNames)}
      {renderTagChips('difficulties', DIFFICULTY_LABELS)}
      {renderTagChips('cognitiveLevels', COGNITIVE_LEVEL_LABELS)}
      {renderTagChips('settings', SETTING_LABELS)}
    </ChipGroup>
  );
}
