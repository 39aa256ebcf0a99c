import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ModuleFilter } from '@/features/practice/components/ModuleFilter';
import { useModuleProgress } from '@/features/progress/hooks/use-module-progress';
import { TagFilters } from '@/features/questions/components/TagFilters';
import { formatCount } from '@/lib/format';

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
      <TagFilters filters={filters} onChange={onChange} />
      <ModuleFilter
        modules={modules}
        selectedIds={filters.moduleIds}
        onChange={(moduleIds) => onChange({ ...filters, moduleIds })}
      />
    </Sheet>
  );
}
