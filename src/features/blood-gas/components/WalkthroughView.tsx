import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';
import { RevealableOption } from '@/features/questions/components/RevealableOption';
import { spacing } from '@/theme/tokens';

import { GasInterpretation } from './GasInterpretation';
import { GasPanel } from './GasPanel';
import type { Walkthrough } from '../hooks/use-walkthrough';

export function WalkthroughView({ walkthrough }: { walkthrough: Walkthrough }) {
  const { gas, step, stepCount, chosenIndex, correctCount, chooseOption } = walkthrough;
  const isAnswered = chosenIndex !== undefined;

  if (!step)
    return (
      <>
        <GasPanel gas={gas} />
        <Banner
          tone="primary"
          icon={correctCount === stepCount ? Check : Lightbulb}
          message={`You got ${correctCount} of ${stepCount} steps right.`}
        />
        <GasInterpretation gas={gas} />
      </>
    );

  return (
    <>
      <GasPanel gas={gas} highlightedNames={step.valueNames} />
      <View style={styles.prompt}>
        <Text role="heading" variant="heading">
          {step.prompt}
        </Text>
        <Text variant="callout" color="textMuted">
          {step.rule}
        </Text>
      </View>
      <View style={styles.options}>
        {step.options.map((text, index) => (
          <RevealableOption
            key={text}
            index={index}
            text={text}
            explanation={index === step.correctIndex ? step.finding.detail : undefined}
            isRevealed={isAnswered}
            isCorrect={index === step.correctIndex}
            isChosen={index === chosenIndex}
            onChoose={() => chooseOption(index)}
          />
        ))}
      </View>
      {isAnswered && step.finding.note ? (
        <Banner tone="primary" icon={Lightbulb} message={step.finding.note} />
      ) : null}
    </>
  );
}

export function WalkthroughButton({ walkthrough }: { walkthrough: Walkthrough }) {
  const { step, stepIndex, stepCount, chosenIndex, advanceStep, startNextCase } = walkthrough;
  if (!step)
    return (
      <DoubleTapGuard>
        <Button label="Try another case" onPress={startNextCase} />
      </DoubleTapGuard>
    );

  return (
    <Button
      label={stepIndex === stepCount - 1 ? 'See the result' : 'Next step'}
      isDisabled={chosenIndex === undefined}
      onPress={advanceStep}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, marginTop: spacing.xs },
  options: { gap: spacing.sm },
});
