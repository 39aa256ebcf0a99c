import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { ListRow } from '@/components/ui/ListRow';
import { useReviewCounts } from '@/features/review/hooks/use-review-counts';
import { formatInteger } from '@/lib/format';

export function ReviewRow() {
  const { missedCount = 0, bookmarkedCount = 0 } = useReviewCounts().data ?? {};
  const counts = [
    missedCount > 0 && `${formatInteger(missedCount)} missed`,
    bookmarkedCount > 0 && `${formatInteger(bookmarkedCount)}\u00a0bookmarked`,
  ];

  return (
    <ListRow
      icon={RotateCcw}
      title="Review"
      subtitle={counts.filter(Boolean).join(' · ') || 'Nothing to review yet'}
      onPress={() => router.navigate('/review')}
    />
  );
}
