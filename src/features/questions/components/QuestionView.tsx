import { type RefObject, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Answer } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { announceAnswerResult } from '@/lib/answer-feedback';
import { spacing } from '@/theme/tokens';

import { ActiveExamMessage } from './ActiveExamMessage';
import { QuestionStem } from './QuestionStem';
import { QuestionTags } from './QuestionTags';
import { Rationale } from './Rationale';
import { RevealableOption } from './RevealableOption';
import type { Question } from '../db/question-queries';
import { hasQuestionChanged } from '../utils/question-changes';

/** Keeps the prompt in view above the options after scrolling to them. */
const PROMPT_ALLOWANCE = 80;

interface QuestionViewProps {
  question: Question;
  answer?: Pick<Answer, 'chosenIndex' | 'correct' | 'questionVersion'>;
  /** Omit it to show the key and the rationale even without an answer. */
  onChoose?: (chosenIndex: number) => void;
  /** The enclosing `Screen`'s scroll view, which moves to the result when it is revealed. */
  scrollViewRef?: RefObject<ScrollView | null>;
}

/** A question that reveals its key once it is answered. Give it the question's id as its `key`. */
export function QuestionView({ question, answer, onChoose, scrollViewRef }: QuestionViewProps) {
  const isMotionReduced = useReducedMotion();
  const isRevealed = answer !== undefined || !onChoose;
  const isScrollPendingRef = useRef(!isRevealed);
  const hasChanged = answer !== undefined && hasQuestionChanged(question, answer);

  useEffect(() => {
    scrollViewRef?.current?.scrollTo({ y: 0, animated: false });
  }, [scrollViewRef]);

  function chooseOption(index: number) {
    announceAnswerResult(
      index === question.correctIndex,
      question.options[question.correctIndex] ?? '',
    );
    onChoose?.(index);
  }

  function scrollToResult({ nativeEvent }: LayoutChangeEvent) {
    if (!isRevealed || !isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollViewRef?.current?.scrollTo({
      y: nativeEvent.layout.y - PROMPT_ALLOWANCE,
      animated: !isMotionReduced,
    });
  }

  if (question.isInActiveExam) return <ActiveExamMessage />;

  return (
    <>
      {hasChanged && (
        <Banner message="This question changed after you answered it, so your choice isn’t marked. Your score stands." />
      )}
      <QuestionTags question={question} />
      <QuestionStem question={question} />
      <View onLayout={scrollToResult} style={styles.options}>
        {question.options.map((text, index) => (
          <RevealableOption
            key={index}
            index={index}
            text={text}
            explanation={question.optionExplanations[index]}
            isRevealed={isRevealed}
            isCorrect={index === question.correctIndex}
            isChosen={!hasChanged && index === answer?.chosenIndex}
            onChoose={() => chooseOption(index)}
          />
        ))}
        {isRevealed && <Rationale question={question} isCorrect={answer?.correct} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
