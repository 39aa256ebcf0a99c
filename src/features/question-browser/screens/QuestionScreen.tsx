import { router, useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { AccessGate } from '@/features/billing/components/AccessGate';
import { MissingContent } from '@/features/content/components/MissingContent';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { useLocalQuery } from '@/store/local-data-hooks';

import { QuestionAttempt } from '../components/QuestionAttempt';
import { type QuestionDetails, readQuestionDetails } from '../db/question-details';

export function QuestionScreen() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const query = useLocalQuery(['questionDetails', questionId], (db) =>
    readQuestionDetails(db, questionId),
  );

  if (!query.isSuccess) {
    return (
      <Screen header={<Header title="Question" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (!query.data) return <NotFoundScreen />;

  return (
    <AccessGate key={questionId} isFree={query.data.isFree}>
      <UnlockedQuestion details={query.data} />
    </AccessGate>
  );
}

function UnlockedQuestion({ details }: { details: QuestionDetails }) {
  const { question, lastAnswer, isInActiveExam } = details;
  const scrollViewRef = useRef<ScrollView>(null);

  if (!question || isInActiveExam) {
    return (
      <Screen header={<Header title="Question" />}>
        {isInActiveExam ? <ActiveExamMessage /> : <MissingContent itemName="questions" />}
      </Screen>
    );
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<Header title="Question" actions={<QuestionActions questionId={question.id} />} />}
    >
      <QuestionAttempt question={question} lastAnswer={lastAnswer} scrollViewRef={scrollViewRef} />
    </Screen>
  );
}

function ActiveExamMessage() {
  return (
    <StatusMessage
      illustration={<IconIllustration icon={Timer} />}
      title="This one is in your exam"
      message="It opens here again when you finish, so your score stays true."
      action={{ label: 'Go to your exam', onPress: () => router.dismissTo('/exam') }}
    />
  );
}
