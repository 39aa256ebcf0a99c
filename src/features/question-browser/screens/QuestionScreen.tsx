import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { AccessGate } from '@/features/billing/components/AccessGate';
import { useAccess } from '@/features/billing/hooks/use-access';
import { MissingContent } from '@/features/content/components/MissingContent';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { useLocalQuery } from '@/store/local-data-hooks';

import { QuestionAttempt } from '../components/QuestionAttempt';
import { UnavailableQuestion } from '../components/UnavailableQuestion';
import { type QuestionDetails, readQuestionDetails } from '../db/question-details';

export function QuestionScreen() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const { hasFullAccess } = useAccess();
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

  const { isFree, isRetired, hasNote } = query.data;
  if (isRetired || (hasNote && !isFree && !hasFullAccess)) {
    return <UnavailableQuestion questionId={questionId} isRetired={isRetired} />;
  }

  return (
    <AccessGate key={questionId} isFree={isFree}>
      <UnlockedQuestion details={query.data} />
    </AccessGate>
  );
}

function UnlockedQuestion({ details }: { details: QuestionDetails }) {
  const { question, lastAnswer } = details;
  const scrollViewRef = useRef<ScrollView>(null);

  if (!question) {
    return (
      <Screen header={<Header title="Question" />}>
        <MissingContent itemName="questions" />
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
