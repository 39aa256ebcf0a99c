import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { goBack } from '@/lib/navigation';

import { NoteSection } from './NoteSection';

/** Stands in for a retired or locked question, whose note the student can still read and edit. */
export function UnavailableQuestion({
  questionId,
  isRetired,
}: {
  questionId: string;
  isRetired: boolean;
}) {
  return (
    <Screen
      header={<Header title="Question" actions={<QuestionActions questionId={questionId} />} />}
    >
      <NoteSection questionId={questionId} />
      {isRetired ? (
        <StatusMessage
          illustration={<IconIllustration icon={Archive} />}
          title="This question was retired"
          message="It has left the bank. Your scores and notes stay."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <StatusMessage
          illustration={<IconIllustration icon={Lock} />}
          title="This question needs full access"
          message="Your note is yours to keep either way."
          action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
        />
      )}
    </Screen>
  );
}
