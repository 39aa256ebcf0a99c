import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { announceOutcome } from '@/lib/answer-feedback';
import { useLocalMutation } from '@/store/local-data-hooks';

import { GoalList } from '../components/GoalList';
import { MonitorLayout } from '../components/MonitorLayout';
import { SliderGroup } from '../components/SliderGroup';
import { HintSheet, SolvedSheet } from '../components/VerdictSheets';
import { saveSolvedChallenge } from '../db/solved-challenges';
import { useLabSettings } from '../hooks/use-lab-settings';
import { type Challenge, CHALLENGES } from '../utils/challenges';
import { describeFixedSettings } from '../utils/describe-breath';
import { BODY_WEIGHT_KG, evaluateChallenge } from '../utils/evaluate-challenge';
import { MODE_LABELS } from '../utils/settings';

export function ChallengeScreen() {
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  const challenge = CHALLENGES.find(({ id }) => id === challengeId);

  if (!challenge) return <NotFoundScreen />;
  return <ChallengePlayer key={challenge.id} challenge={challenge} />;
}

function ChallengePlayer({ challenge }: { challenge: Challenge }) {
  const { settings, setSettings, changeSetting } = useLabSettings(challenge.initialSettings);
  const { mutate: saveSolved } = useLocalMutation(saveSolvedChallenge);
  const [isVerdictOpen, setIsVerdictOpen] = useState(false);

  const index = CHALLENGES.indexOf(challenge);
  const { results, unmetResults, isSolved } = evaluateChallenge(challenge.goals, settings);
  const closeVerdict = () => setIsVerdictOpen(false);

  function checkSettings() {
    if (isSolved) saveSolved(challenge.id);
    announceOutcome(isSolved ? 'Success' : 'Warning', isSolved ? 'Solved' : 'Not there yet');
    setIsVerdictOpen(true);
  }

  return (
    <MonitorLayout
      title={`Challenge ${index + 1}`}
      settings={settings}
      reference={{ label: 'At the start', settings: challenge.initialSettings }}
      onReset={() => setSettings(challenge.initialSettings)}
      progress={1 - unmetResults.length / results.length}
      footer={<Button label="Check settings" onPress={checkSettings} />}
    >
      <Text role="heading" variant="heading">
        {challenge.title}
      </Text>
      <Text variant="callout">
        {`${challenge.caseText} Predicted body weight is ${BODY_WEIGHT_KG} kg.`}
      </Text>
      <GoalList results={results} />
      <Section title={MODE_LABELS[settings.mode]}>
        <SliderGroup names={challenge.controls} settings={settings} onChange={changeSetting} />
      </Section>
      <Text variant="footnote" color="textMuted">
        {describeFixedSettings(settings, challenge.controls)}
      </Text>
      {isVerdictOpen && isSolved && (
        <SolvedSheet
          explanation={challenge.explanation}
          nextChallengeId={CHALLENGES[index + 1]?.id}
          onClose={closeVerdict}
        />
      )}
      {isVerdictOpen && !isSolved && (
        <HintSheet hint={challenge.hint} unmetResults={unmetResults} onClose={closeVerdict} />
      )}
    </MonitorLayout>
  );
}
