import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { DIFFICULTY_LABELS, SETTING_LABELS } from '@/lib/labels';
import { spacing } from '@/theme/tokens';

import type { Question } from '../db/question-queries';

export const QuestionTags = memo(function QuestionTags({ question }: { question: Question }) {
  return (
    <View style={styles.tags}>
      <Badge tone="primary" label={question.moduleName} />
      {question.setting !== 'other' && <Badge label={SETTING_LABELS[question.setting]} />}
      <Badge label={DIFFICULTY_LABELS[question.difficulty]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
