import { ChipFilter } from '@/components/ui/ChipFilter';
import type { QuestionFilters } from '@/db/question-conditions';
import {
  COGNITIVE_LEVEL_LABELS,
  COGNITIVE_LEVELS,
  DIFFICULTIES,
  DIFFICULTY_LABELS,
  SETTING_LABELS,
  SETTINGS,
} from '@/lib/labels';

interface TagFiltersProps<Filters> {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Chips for each of `difficulties`, `cognitiveLevels` and `settings` that `filters` defines. */
export function TagFilters<Filters extends QuestionFilters>({
  filters,
  onChange,
}: TagFiltersProps<Filters>) {
  return (
    <>
      {filters.difficulties && (
        <ChipFilter
          title="Difficulty"
          values={DIFFICULTIES}
          labels={DIFFICULTY_LABELS}
          selectedValues={filters.difficulties}
          onChange={(difficulties) => onChange({ ...filters, difficulties })}
        />
      )}
      {filters.cognitiveLevels && (
        <ChipFilter
          title="Cognitive level"
          values={COGNITIVE_LEVELS}
          labels={COGNITIVE_LEVEL_LABELS}
          selectedValues={filters.cognitiveLevels}
          onChange={(cognitiveLevels) => onChange({ ...filters, cognitiveLevels })}
        />
      )}
      {filters.settings && (
        <ChipFilter
          title="Setting"
          values={SETTINGS}
          labels={SETTING_LABELS}
          selectedValues={filters.settings}
          onChange={(settings) => onChange({ ...filters, settings })}
        />
      )}
    </>
  );
}
