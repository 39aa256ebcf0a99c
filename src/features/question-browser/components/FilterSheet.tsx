import { Button } from '@/components/ui/Button';
import { ChipFilter } from '@/components/ui/ChipFilter';
import { Sheet } from '@/components/ui/Sheet';
import { ModuleFilter } from '@/features/practice/components/ModuleFilter';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import { formatCount } from '@/lib/format';
import {
  COGNITIVE_LEVEL_LABELS,
  COGNITIVE_LEVELS,
  DIFFICULTIES,
  DIFFICULTY_LABELS,
  SETTING_LABELS,
  SETTINGS,
} from '@/lib/labels';

import { type BrowserFilters, countTagFilters, EMPTY_FILTERS } from '../utils/browser-filters';

interface FilterSheetProps {
  filters: BrowserFilters;
  matchCount: number;
  onChange: (filters: BrowserFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, matchCount, onChange, onClose }: FilterSheetProps) {
  const { data: modules = [] } = useModuleProgress();

  return (
    <Sheet
      title="Filters"
      height="90%"
      footer={
        <Button
          label={
            matchCount > 0 ? `Show ${formatCount(matchCount, 'question')}` : 'No questions match'
          }
          isDisabled={matchCount === 0}
          onPress={onClose}
        />
      }
      onClose={onClose}
      titleAccessory={
        countTagFilters(filters) > 0 && (
          <Button
            label="Reset"
            variant="text"
            onPress={() => onChange({ ...EMPTY_FILTERS, statuses: filters.statuses })}
          />
        )
      }
    >
      <ChipFilter
        title="Difficulty"
        values={DIFFICULTIES}
        labels={DIFFICULTY_LABELS}
        selectedValues={filters.difficulties}
        onChange={(difficulties) => onChange({ ...filters, difficulties })}
      />
      <ChipFilter
        title="Cognitive level"
        values={COGNITIVE_LEVELS}
        labels={COGNITIVE_LEVEL_LABELS}
        selectedValues={filters.cognitiveLevels}
        onChange={(cognitiveLevels) => onChange({ ...filters, cognitiveLevels })}
      />
      <ChipFilter
        title="Setting"
        values={SETTINGS}
        labels={SETTING_LABELS}
        selectedValues={filters.settings}
        onChange={(settings) => onChange({ ...filters, settings })}
      />
      <ModuleFilter
        modules={modules}
        selectedIds={filters.moduleIds}
        onChange={(moduleIds) => onChange({ ...filters, moduleIds })}
      />
    </Sheet>
  );
}
