import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { RunningScore } from '@/components/ui/RunningScore';
import { Text } from '@/components/ui/Text';
import { ClinicalDataTable } from '@/features/questions/components/ClinicalDataTable';

import { DrillAnswerField } from '../components/DrillAnswerField';
import { DrillOutcomeBanner } from '../components/DrillOutcomeBanner';
import { FormulaNotes } from '../components/FormulaNotes';
import { ResultCard } from '../components/ResultCard';
import { WorkingSteps } from '../components/WorkingSteps';
import { useDrill } from '../hooks/use-drill';
import { listDrillData } from '../utils/drills';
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
      <Text role="heading" variant="title">
        {formula.title}
      </Text>
      <ClinicalDataTable data={listDrillData(drill)} />
      {outcome ? (
        <>
          <DrillOutcomeBanner outcome={outcome} answer={answerText.trim()} />
          <ResultCard formula={formula} solution={solution} />
          <WorkingSteps steps={solution.steps} />
          <FormulaNotes formula={formula} />
        </>
      ) : (
        <DrillAnswerField
          formula={formula}
          value={answerText}
          isValid={isAnswerValid}
          onChangeText={session.setAnswerText}
          onSubmitEditing={session.checkAnswer}
        />
      )}
    </Screen>
  );
}
