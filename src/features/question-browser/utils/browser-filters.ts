import type { QuestionFilters } from '@/db/question-conditions';
import type { StatusFilter } from '@/features/questions/db/status-conditions';

/** A question matches any value of each tag's list, and every one of `statuses`. */
export interface BrowserFilters extends Required<Omit<QuestionFilters, 'blueprints'>> {
  statuses: StatusFilter[];
}

export const EMPTY_FILTERS: BrowserFilters = {
  moduleIds: [],
  difficulties: [],
  settings: [],
  cognitiveLevels: [],
  statuses: [],
};

export function countTagFilters(filters: BrowserFilters): number {
  const { moduleIds, difficulties, settings, cognitiveLevels } = filters;
  return [moduleIds, difficulties, settings, cognitiveLevels].flat().length;
}
