import { useState } from 'react';

import { announceOutcome } from '@/lib/answer-feedback';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';

import { DecisionStep } from './DecisionStep';
import { ScenarioSummary } from './ScenarioSummary';
import { saveScenarioChoices, type Scenario } from '../db/scenario-queries';
import { resolveDecisions, type ScenarioOption } from '../utils/decisions';
import { describePoints } from '../utils/scores';

function announceFeedback({ points, feedback }: ScenarioOption): void {
  announceOutcome(points > 0 ? 'Success' : 'Warning', `${describePoints(points)}. ${feedback}`);
}

export function ScenarioPlayer({ latestScenario }: { latestScenario: Scenario }) {
  // An attempt keeps its own copy of the scenario, so a download cannot change what `choices` mean.
  const [attempt, setAttempt] = useState({
    scenario: latestScenario,
    choices: latestScenario.draftChoices,
  });
  const saveChoices = useExclusiveMutate(useLocalMutation(saveScenarioChoices));

  const { scenario, choices } = attempt;
  const decisions = resolveDecisions(scenario.steps, choices);
  const step = scenario.steps[choices.length];

  function chooseOption(option: ScenarioOption, optionIndex: number) {
    const nextAttempt = { scenario, choices: [...choices, optionIndex] };
    saveChoices(nextAttempt, {
      onSuccess() {
        setAttempt(nextAttempt);
        announceFeedback(option);
      },
    });
  }

  if (!step) {
    return (
      <ScenarioSummary
        scenario={scenario}
        decisions={decisions}
        onRetry={() => setAttempt({ scenario: latestScenario, choices: [] })}
      />
    );
  }
  return (
    <DecisionStep
      key={choices.length}
      scenario={scenario}
      step={step}
      decisions={decisions}
      onChoose={chooseOption}
    />
  );
}
