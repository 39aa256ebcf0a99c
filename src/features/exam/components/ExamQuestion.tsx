import { selectionAsync } from 'expo-haptics';

import { Banner } from '@/components/ui/Banner';
import { OptionCard } from '@/components/ui/OptionCard';
import { RadioGroup } from '@/components/ui/RadioCard';
import { Text } from '@/components/ui/Text';
import { QuestionStem } from '@/features/questions/components/QuestionStem';
import { hasQuestionChanged } from '@/features/questions/utils/question-changes';
import { useLocalWrite } from '@/store/local-data-hooks';

import { saveCrossOut } from '../db/exam-edits';
import type { Exam, QuestionItem } from '../db/exam-queries';
import { useSaveChoice } from '../hooks/use-player-writes';
import { getCrossedOutIndexes } from '../utils/cross-outs';

/** A question whose answer can be changed, and whose key stays hidden. */
export function ExamQuestion({ exam, item }: { exam: Exam; item: QuestionItem }) {
  const saveChoice = useSaveChoice(exam.id);
  const writeCrossOut = useLocalWrite(saveCrossOut);

  const { question, answer } = item;
  const hasChanged = answer !== undefined && hasQuestionChanged(question, answer);
  const crossedOutIndexes = getCrossedOutIndexes(exam, question);

  function chooseOption(chosenIndex: number) {
    void selectionAsync();
    saveChoice({ examId: exam.id, question, chosenIndex });
  }

  function getCrossOutProps(optionIndex: number) {
    const isCrossedOut = crossedOutIndexes.includes(optionIndex);
    function toggleCrossOut() {
      void selectionAsync();
      writeCrossOut({ examId: exam.id, question, optionIndex, isCrossedOut: !isCrossedOut });
    }
    return {
      isCrossedOut,
      onLongPress: toggleCrossOut,
      accessibilityActions: [
        { name: 'toggleCrossOut', label: isCrossedOut ? 'Restore option' : 'Cross out' },
      ],
      onAccessibilityAction: toggleCrossOut,
    };
  }

  return (
    <>
      {hasChanged && (
        <Banner message="This question changed after you answered it. Your answer stands unless you choose again." />
      )}
      <QuestionStem question={question} />
      <RadioGroup label="Options">
        {question.options.map((text, index) => {
          const isChosen = !hasChanged && index === answer?.chosenIndex;
          return (
            <OptionCard
              key={index}
              role="radio"
              aria-checked={isChosen}
              index={index}
              text={text}
              state={isChosen ? 'selected' : 'idle'}
              onPress={() => chooseOption(index)}
              {...(!isChosen && getCrossOutProps(index))}
            />
          );
        })}
      </RadioGroup>
      <Text variant="footnote" color="textMuted" align="center">
        Press and hold an option to cross it out.
      </Text>
    </>
  );
}
