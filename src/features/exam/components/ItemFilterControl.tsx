import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { ItemFilter } from '../utils/exam-items';

const FILTER_LABELS: Record<ItemFilter, string> = {
  all: 'All',
  missed: 'Missed',
  unanswered: 'Unanswered',
  flagged: 'Flagged',
};

interface ItemFilterControlProps {
  filters: ItemFilter[];
  value: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function ItemFilterControl({ filters, value, onChange }: ItemFilterControlProps) {
  const segments = filters.map((filter) => ({ value: filter, label: FILTER_LABELS[filter] }));
  return <SegmentedControl label="Show" segments={segments} value={value} onChange={onChange} />;
}
