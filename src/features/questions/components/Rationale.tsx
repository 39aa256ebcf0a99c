import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { ReferenceLink } from './ReferenceLink';
import { ReportButton } from './ReportButton';
import type { Question } from '../db/question-queries';
import { splitParagraphs } from '../utils/stem';

interface RationaleProps {
  question: Question;
  /** Undefined if the question was not answered. */
  isCorrect?: boolean;
}

export function Rationale({ question, isCorrect }: RationaleProps) {
  // The links start below the visible area, so the rationale's first frame does not wait for them.
  const areLinksMounted = useDeferredValue(true, false);

  return (
    <Animated.View entering={FadeInDown.duration(200)} style={styles.stack}>
      <Card style={styles.stack}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading">
            Rationale
          </Text>
          {isCorrect === true && <Badge tone="success" icon={Check} label="Correct" />}
          {isCorrect === false && <Badge tone="danger" icon={X} label="Incorrect" />}
          {isCorrect === undefined && <Badge label="Not answered" />}
        </View>
        {splitParagraphs(question.rationale).map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </Card>
      {areLinksMounted && (
        <>
          {question.referenceCardId !== null && <ReferenceLink cardId={question.referenceCardId} />}
          <ReportButton question={question} />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
