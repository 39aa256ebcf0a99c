import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { RunningScore } from '@/components/ui/RunningScore';

import { DrillAnswerField } from '../components/DrillAnswerField';
import { DrillHelp } from '../components/DrillHelp';
import { DrillOutcomeBanner } from '../components/DrillOutcomeBanner';
import { DrillPrompt } from '../components/DrillPrompt';
import { FormulaNotes } from '../components/FormulaNotes';
import { ResultCard } from '../components/ResultCard';
import { WorkingSteps } from '../components/WorkingSteps';
import { useDrill } from '../hooks/use-drill';
import { findFormula } from '../utils/formula-catalog';

export function FormulaDrillScreen() {
  const { formulaId } = useLocalSearchParams<{ formulaId?: string }>();
  const session = useDrill(findFormula(formulaId));
  const { drill, solution, answerText, isAnswerValid, outcome, results } = session;
  const { formula } = drill;

  const footer = outcome ? (
    <Button label="Next problem" onPress={session.startNextDrill} />
  ) : (
    <ButtonRow>
      <Button variant="secondary" label="Show answer" onPress={session.revealAnswer} />
      <Button label="Check answer" isDisabled={!isAnswerValid} onPress={session.checkAnswer} />
    </ButtonRow>
  );

  return (
    <Screen
      layout={outcome ? 'scroll' : 'numberForm'}
      header={<Header title="Formula drills" accessory={<RunningScore results={results} />} />}
      footer={<DoubleTapGuard key={outcome}>{footer}</DoubleTapGuard>}
    >
      <DrillPrompt drill={drill} problemNumber={outcome ? results.length : results.length + 1} />
      {outcome ? (
        <>
          <DrillOutcomeBanner outcome={outcome} answer={answerText.trim()} />
          <ResultCard formula={formula} solution={solution} />
          <WorkingSteps steps={solution.steps} />
          <FormulaNotes formula={formula} />
        </>
      ) : (
        <>
          <DrillAnswerField
            formula={formula}
            value={answerText}
            isValid={isAnswerValid}
            onChangeText={session.setAnswerText}
            onSubmitEditing={session.checkAnswer}
          />
          <DrillHelp equation={formula.equation} />
        </>
      )}
    </Screen>
  );
}
