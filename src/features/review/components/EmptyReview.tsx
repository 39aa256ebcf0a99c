import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';

import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { QUICK_10_REQUEST, useStartPractice } from '@/features/practice/hooks/use-start-practice';

import type { ReviewListName } from '../db/review-queries';

export function EmptyReview({ listName }: { listName: ReviewListName }) {
  const startPractice = useStartPractice();

  if (listName === 'missed') {
    return (
      <StatusMessage
        illustration={<ChecklistIllustration />}
        title="Nothing to catch up on"
        message="Questions you get wrong wait here until you get them right."
        action={{ label: 'Start a Quick 10', onPress: () => startPractice(QUICK_10_REQUEST) }}
      />
    );
  }
  return (
    <StatusMessage
      illustration={<IconIllustration icon={Bookmark} />}
      title="No bookmarks yet"
      message="Tap the bookmark on any question to keep it here."
      action={{ label: 'Browse questions', onPress: () => router.navigate('/questions') }}
    />
  );
}
