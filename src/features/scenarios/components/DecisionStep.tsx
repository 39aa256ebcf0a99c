import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { ScenarioStep } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';
import { splitStem } from '@/features/questions/utils/stem';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { CaseProgress } from './CaseProgress';
import { VitalSignStrip } from './VitalSignStrip';
import type { Scenario } from '../db/scenario-queries';
import type { Decision, ScenarioOption } from '../utils/decisions';

/** In a narrower window, the full step badge would truncate a long title. */
const MIN_FULL_BADGE_WIDTH = 360;

interface DecisionStepProps {
  scenario: Scenario;
  step: ScenarioStep;
  /** The decisions made before `step`. */
  decisions: Decision[];
  onChoose: (option: ScenarioOption, optionIndex: number) => void;
}

export function DecisionStep({ scenario, step, decisions, onChoose }: DecisionStepProps) {
  const stepNumber = decisions.length + 1;
  const stepCount = scenario.steps.length;
  const position = `${stepNumber} of ${stepCount}`;
  const isHeaderCompact = useIsCompact(MIN_FULL_BADGE_WIDTH);

  return (
    <Screen
      header={
        <Header
          variant="close"
          title={scenario.title}
          accessory={<Badge label={isHeaderCompact ? position : `Step ${position}`} />}
          progress={stepNumber / stepCount}
        />
      }
    >
      <Animated.View entering={FadeIn.duration(200)} style={styles.content}>
        {scenario.hasOutdatedDraft && stepNumber === 1 && (
          <Banner message="This case was updated after you started it, so it begins again." />
        )}
        {step.vitalSigns && <VitalSignStrip vitalSigns={step.vitalSigns} />}
        <CaseProgress scenario={scenario} decisions={decisions} />
        <Text role="heading" variant="stem" weight="semibold">
          {splitStem(step.prompt).prompt}
        </Text>
        <DoubleTapGuard style={styles.options}>
          {step.options.map((option, index) => (
            <OptionCard
              key={index}
              index={index}
              text={option.text}
              onPress={() => onChoose(option, index)}
            />
          ))}
        </DoubleTapGuard>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  options: { gap: spacing.sm },
});
