import { randomUUID } from 'expo-crypto';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type RefObject, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { Answer } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { savePracticeAnswer } from '@/features/practice/db/practice-sessions';
import { QuestionView } from '@/features/questions/components/QuestionView';
import type { Question } from '@/features/questions/db/question-queries';
import { formatShortDate } from '@/lib/dates';
import { useLocalMutation } from '@/store/local-data-hooks';

import { NoteSection } from './NoteSection';

interface QuestionAttemptProps {
  question: Question;
  lastAnswer: Answer | null;
  scrollViewRef: RefObject<ScrollView | null>;
}

/** A question on its own. The student answers it, or reviews their last answer. */
export function QuestionAttempt({ question, lastAnswer, scrollViewRef }: QuestionAttemptProps) {
  const saveChoice = useLocalMutation(savePracticeAnswer);
  // Each visit is a session of its own, so it records at most one answer.
  const [sessionId] = useState(() => randomUUID());
  const [isReviewing, setIsReviewing] = useState(false);
  const revealedAnswer =
    lastAnswer && (isReviewing || lastAnswer.sessionId === sessionId) ? lastAnswer : undefined;

  return (
    <>
      {lastAnswer && !question.isInActiveExam && (
        <Banner
          tone={lastAnswer.correct ? 'success' : 'danger'}
          icon={lastAnswer.correct ? CircleCheck : CircleX}
          message={`${lastAnswer.correct ? 'Correct' : 'Missed'} on ${formatShortDate(lastAnswer.localDate)}`}
          action={
            revealedAnswer
              ? undefined
              : { label: 'Show answer', onPress: () => setIsReviewing(true) }
          }
        />
      )}
      <QuestionView
        question={question}
        answer={revealedAnswer}
        scrollViewRef={scrollViewRef}
        onChoose={(chosenIndex) =>
          saveChoice.mutate({ question, chosenIndex, sessionId, source: 'practice' })
        }
      />
      <NoteSection questionId={question.id} />
    </>
  );
}
