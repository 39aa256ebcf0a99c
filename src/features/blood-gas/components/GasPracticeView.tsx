import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { ChoiceGrid } from './ChoiceGrid';
import { GasInterpretation } from './GasInterpretation';
import { GasPanel } from './GasPanel';
import type { GasPractice } from '../hooks/use-gas-practice';
import { PRACTICE_QUESTIONS } from '../utils/practice-questions';

export function GasPracticeView({ practice }: { practice: GasPractice }) {
  const { gas, choices, grades, isChecked, chooseOption } = practice;

  if (isChecked)
    return (
      <>
        <GasPanel gas={gas} />
        <ListGroup>
          {grades.map(({ title, isCorrect, chosenLabel, correctLabel }) => (
            <ListRow
              key={title}
              icon={isCorrect ? Check : X}
              tone={isCorrect ? 'success' : 'danger'}
              title={`${title}: ${chosenLabel}`}
              subtitle={isCorrect ? 'Correct' : `Should be “${correctLabel}”`}
            />
          ))}
        </ListGroup>
        <GasInterpretation gas={gas} />
      </>
    );

  return (
    <>
      <GasPanel gas={gas} />
      {PRACTICE_QUESTIONS.map(({ id, title, optionLabels }) => (
        <ChoiceGrid
          key={id}
          title={title}
          optionLabels={optionLabels}
          selectedKey={choices[id]}
          onSelect={(optionKey) => chooseOption(id, optionKey)}
        />
      ))}
    </>
  );
}

export function GasPracticeButton({ practice }: { practice: GasPractice }) {
  const { isChecked, isComplete, checkAnswer, startNextCase } = practice;
  if (isChecked)
    return (
      <DoubleTapGuard>
        <Button label="Next case" onPress={startNextCase} />
      </DoubleTapGuard>
    );
  return <Button label="Check answer" isDisabled={!isComplete} onPress={checkAnswer} />;
}
