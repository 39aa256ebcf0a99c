import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FlagButton } from '@/features/questions/components/FlagButton';
import { QuestionActions } from '@/features/questions/components/QuestionActions';
import { QuestionView } from '@/features/questions/components/QuestionView';
import { goBack } from '@/lib/navigation';
import { useLocalMutation, useLocalWrite } from '@/store/local-data-hooks';

import { LockedNextButton } from '../components/LockedNextButton';
import { PracticeSessionLoader } from '../components/PracticeSessionLoader';
import {
  finishPracticeSession,
  type PracticeSession,
  togglePracticeFlag,
} from '../db/practice-sessions';
import { usePracticeWrites } from '../hooks/use-practice-session';

export function PracticePlayerScreen() {
  return (
    <PracticeSessionLoader>
      {(session) => <PracticePlayer session={session} />}
    </PracticeSessionLoader>
  );
}

function PracticePlayer({ session }: { session: PracticeSession }) {
  const { id: sessionId, source, moduleId, items, currentIndex } = session;
  const scrollViewRef = useRef<ScrollView>(null);
  const { saveChoice, moveToIndex } = usePracticeWrites(sessionId);
  const toggleFlag = useLocalWrite(togglePracticeFlag);
  const finishSession = useLocalMutation(finishPracticeSession);
  const [isLeaving, setIsLeaving] = useState(false);

  const item = items[currentIndex];
  if (!item) return <NotFoundScreen />;

  const { question, answer, isFlagged } = item;
  const isLast = currentIndex === items.length - 1;
  const answeredCount = items.filter((other) => other.answer).length;
  const canContinue = answer !== undefined || question.isInActiveExam;

  function openResults() {
    finishSession.mutate(sessionId, {
      onSuccess: () => router.replace(`/practice/${sessionId}/results`),
    });
  }

  function leavePlayer() {
    if (answeredCount === 0) goBack();
    else if (answeredCount === items.length) openResults();
    else setIsLeaving(true);
  }

  // The footer is present before the answer too. Otherwise its button and an option would occupy the
  // same position in turn, and a double tap would press both.
  const footer = isLast ? (
    <>
      {moduleId !== null && <LockedNextButton moduleId={moduleId} item={item} />}
      <Button label="See results" isDisabled={!canContinue} onPress={openResults} />
    </>
  ) : (
    <Button
      label="Next question"
      isDisabled={!canContinue}
      onPress={() => moveToIndex({ sessionId, currentIndex: currentIndex + 1 })}
    />
  );

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={
        <Header
          variant="close"
          title={`${currentIndex + 1} of ${items.length}`}
          progress={(currentIndex + 1) / items.length}
          onLeave={leavePlayer}
          actions={
            <>
              <FlagButton
                isFlagged={isFlagged}
                onPress={() => toggleFlag({ sessionId, questionId: question.id })}
              />
              <QuestionActions questionId={question.id} />
            </>
          }
        />
      }
      footer={footer}
    >
      <QuestionView
        key={question.id}
        question={question}
        answer={answer}
        scrollViewRef={scrollViewRef}
        onChoose={(chosenIndex) => saveChoice({ question, chosenIndex, sessionId, source })}
      />
      {isLeaving && (
        <Sheet title="Take a break?" onClose={() => setIsLeaving(false)}>
          <Text color="textMuted">
            You’ve answered {answeredCount} of {items.length}, and every answer is saved.
          </Text>
          <Button label="Continue later" onPress={goBack} />
          <Button label="See results so far" variant="secondary" onPress={openResults} />
        </Sheet>
      )}
    </Screen>
  );
}
