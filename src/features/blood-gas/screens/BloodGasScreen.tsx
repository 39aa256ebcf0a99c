import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RunningScore } from '@/components/ui/RunningScore';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { GasCalculator } from '../components/GasCalculator';
import { GasPracticeButton, GasPracticeView } from '../components/GasPracticeView';
import { WalkthroughButton, WalkthroughView } from '../components/WalkthroughView';
import { useGasPractice } from '../hooks/use-gas-practice';
import { useWalkthrough } from '../hooks/use-walkthrough';
import type { GasTexts } from '../utils/blood-gas-inputs';

const TITLE = 'Blood gases';
const MODES = [
  { value: 'steps', label: 'Five steps' },
  { value: 'calculator', label: 'Calculator' },
  { value: 'practice', label: 'Practice' },
] as const;

/** Holds the state of all three modes, so that switching between them loses nothing. */
export function BloodGasScreen() {
  const params = useLocalSearchParams<{ mode?: string }>();
  const walkthrough = useWalkthrough();
  const practice = useGasPractice();
  const [texts, setTexts] = useState<GasTexts>({});

  const mode = MODES.find(({ value }) => value === params.mode)?.value ?? 'steps';
  const modeControl = (
    <SegmentedControl
      label="Blood gas tool"
      segments={MODES}
      value={mode}
      onChange={(value) => router.setParams({ mode: value })}
    />
  );

  if (mode === 'calculator') {
    const clearButton = Object.values(texts).some(Boolean) && (
      <Button variant="text" label="Clear" onPress={() => setTexts({})} />
    );
    return (
      <Screen layout="numberForm" header={<Header title={TITLE} actions={clearButton} />}>
        {modeControl}
        <GasCalculator texts={texts} onChange={setTexts} />
      </Screen>
    );
  }

  if (mode === 'practice')
    return (
      <Screen
        contentKey={practice.isChecked ? 'result' : 'case'}
        header={<Header title={TITLE} accessory={<RunningScore results={practice.results} />} />}
        footer={<GasPracticeButton practice={practice} />}
      >
        {modeControl}
        <GasPracticeView practice={practice} />
      </Screen>
    );

  const { step, stepIndex, stepCount } = walkthrough;
  return (
    <Screen
      contentKey={`step-${stepIndex}`}
      header={
        <Header
          title={TITLE}
          accessory={step && <Badge label={`Step ${stepIndex + 1} of ${stepCount}`} />}
          progress={step && (stepIndex + 1) / stepCount}
        />
      }
      footer={<WalkthroughButton walkthrough={walkthrough} />}
    >
      {modeControl}
      <WalkthroughView walkthrough={walkthrough} />
    </Screen>
  );
}
