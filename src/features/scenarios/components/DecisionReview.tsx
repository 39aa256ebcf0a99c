import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { splitStem } from '@/features/questions/utils/stem';
import { defineStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { OptionFeedback } from './OptionFeedback';
import type { Decision } from '../utils/decisions';

/** A step with the student's choice and, if it differs, the best one. */
export function DecisionReview({ decision }: { decision: Decision }) {
  const styles = useThemedStyles();
  const { step, chosenOption, bestOption } = decision;
  const { caseParagraphs, prompt } = splitStem(step.prompt);
  const isBestChosen = chosenOption === bestOption;

  return (
    <ListGroup hasIcons={false}>
      <View style={styles.step}>
        {caseParagraphs.map((paragraph, index) => (
          <Text key={index} variant="footnote" color="textMuted">
            {paragraph}
          </Text>
        ))}
        <Text weight="semibold">{prompt}</Text>
      </View>
      {!isBestChosen && <OptionFeedback caption="Your choice" option={chosenOption} />}
      <View style={styles.best}>
        <OptionFeedback
          caption={isBestChosen ? 'Your choice was the best' : 'Best choice'}
          option={bestOption}
        />
      </View>
    </ListGroup>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  step: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  best: { backgroundColor: colors.successSoft },
}));
