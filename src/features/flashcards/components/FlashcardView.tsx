import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { splitParagraphs } from '@/features/questions/utils/stem';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { FlipCard } from './FlipCard';
import type { Flashcard } from '../db/decks';
import type { CardFlip } from '../hooks/use-card-flip';

/** The horizontal inset of each card edge drawn under the current card. */
const EDGE_INSETS = [20, 36];
const MAX_MAIN_FONT_SCALE = 1.5;

interface FlashcardViewProps {
  card: Flashcard;
  flip: CardFlip;
  isBackVisible: boolean;
}

export function FlashcardView({ card, flip, isBackVisible }: FlashcardViewProps) {
  const styles = useThemedStyles();
  const [answer, ...details] = splitParagraphs(card.back);
  const label = isBackVisible ? [`Answer: ${answer}`, ...details].join('. ') : card.front;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View style={styles.stack}>
      <FlipCard
        flip={flip}
        label={label}
        front={
          <Text
            weight="medium"
            align="center"
            maxFontSizeMultiplier={MAX_MAIN_FONT_SCALE}
            style={styles.mainText}
          >
            {card.front}
          </Text>
        }
        back={
          <>
            <Text color="textMuted" align="center">
              {card.front}
            </Text>
            <View style={styles.divider} />
            <Text
              weight="semibold"
              align="center"
              maxFontSizeMultiplier={MAX_MAIN_FONT_SCALE}
              style={styles.mainText}
            >
              {answer}
            </Text>
            {details.map((detail, index) => (
              <Text key={index} align="center">
                {detail}
              </Text>
            ))}
          </>
        }
      />
      {EDGE_INSETS.map((inset) => (
        <View key={inset} style={[styles.edge, { marginHorizontal: inset }]} />
      ))}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  stack: { flexGrow: 1 },
  mainText: { fontSize: 22, lineHeight: 30 },
  divider: { width: 40, height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
  edge: {
    height: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
