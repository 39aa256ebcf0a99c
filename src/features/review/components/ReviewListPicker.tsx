import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatInteger } from '@/lib/format';

import type { ReviewListName } from '../db/review-queries';
import { useReviewCounts } from '../hooks/use-review-counts';

function formatLabel(name: string, count = 0): string {
  return count > 0 ? `${name} ${formatInteger(count)}` : name;
}

interface ReviewListPickerProps {
  value: ReviewListName;
  onChange: (listName: ReviewListName) => void;
}

export function ReviewListPicker({ value, onChange }: ReviewListPickerProps) {
  const { data: counts } = useReviewCounts();

  return (
    <SegmentedControl
      label="List"
      segments={[
        { value: 'missed', label: formatLabel('Missed', counts?.missedCount) },
        { value: 'bookmarked', label: formatLabel('Bookmarked', counts?.bookmarkedCount) },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
