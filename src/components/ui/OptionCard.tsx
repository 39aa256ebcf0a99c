import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { TouchableCard } from './Card';
import { getOptionLetter, OptionMarker, type OptionState } from './OptionMarker';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

const STATE_LABELS: Partial<Record<OptionState, string>> = {
  correct: 'Correct answer',
  incorrect: 'Your answer, incorrect',
};

interface OptionCardProps extends TouchableProps {
  index: number;
  text: string;
  state?: OptionState;
  isCrossedOut?: boolean;
  explanation?: string;
  trailing?: ReactNode;
}

/** One lettered option of a multiple-choice question. */
export function OptionCard({
  index,
  text,
  state = 'idle',
  isCrossedOut,
  explanation,
  trailing,
  ...touchableProps
}: OptionCardProps) {
  const styles = useThemedStyles();
  const isLargeText = useIsLargeText();
  const trailingView = trailing && <View style={styles.trailing}>{trailing}</View>;
  const labelParts = [
    getOptionLetter(index),
    text,
    STATE_LABELS[state],
    isCrossedOut && 'Crossed out',
    explanation,
  ];

  return (
    <TouchableCard
      aria-label={labelParts.filter(Boolean).join('. ')}
      disabled={!touchableProps.onPress}
      {...touchableProps}
      isSelected={state === 'selected'}
      style={[
        styles.card,
        isLargeText && styles.stackedCard,
        state === 'correct' && styles.correct,
        state === 'incorrect' && styles.incorrect,
        isCrossedOut && styles.crossedOutCard,
      ]}
    >
      <OptionMarker index={index} state={state} />
      {isLargeText && trailingView}
      <View style={[styles.text, isLargeText ? styles.stackedText : styles.inlineText]}>
        <Text
          color={isCrossedOut ? 'textMuted' : 'text'}
          style={isCrossedOut && styles.crossedOutText}
        >
          {text}
        </Text>
        {explanation ? (
          <Text variant="footnote" color="textMuted">
            {explanation}
          </Text>
        ) : null}
      </View>
      {!isLargeText && trailingView}
    </TouchableCard>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  stackedCard: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  correct: { borderColor: colors.success, backgroundColor: colors.successSoft },
  incorrect: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  crossedOutCard: { backgroundColor: colors.background },
  crossedOutText: { textDecorationLine: 'line-through' },
  text: { gap: spacing.xs, paddingTop: 1 },
  inlineText: { flex: 1 },
  stackedText: { width: '100%' },
  trailing: { paddingTop: 3 },
}));
