import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

/** Stands in for the results and the review while they would reveal the keys of a running exam. */
export function UnfinishedExam({ examId, header }: { examId: string; header: ReactNode }) {
  return (
    <Screen header={header}>
      <StatusMessage
        illustration={<IconIllustration icon={Timer} />}
        title="This exam is still in progress"
        message="Your score and the rationales appear once you submit it."
        action={{ label: 'Resume exam', onPress: () => router.replace(`/exams/${examId}`) }}
      />
    </Screen>
  );
}
