import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { splitParagraphs } from '../utils/stem';

const STATUS_ICONS = {
  correct: { icon: CircleCheck, color: 'success' },
  missed: { icon: CircleX, color: 'danger' },
  unanswered: { icon: CircleDashed },
  flagged: { icon: Flag, color: 'warning', fill: 'accent' },
  bookmarked: { icon: Bookmark, color: 'primaryText' },
  noted: { icon: StickyNote, color: 'primaryText' },
  locked: { icon: Lock },
} as const;

export type QuestionStatus = keyof typeof STATUS_ICONS;

export function getAnswerStatus(answer: { correct: boolean } | undefined): QuestionStatus {
  if (!answer) return 'unanswered';
  return answer.correct ? 'correct' : 'missed';
}

export interface QuestionRowProps {
  stem: string;
  /** Replaces the start of the stem, for example with a highlighted match. */
  excerpt?: ReactNode;
  /** Text set off below the stem, such as a matching option. */
  detail?: { text: string; excerpt?: ReactNode };
  caption: string;
  statuses: QuestionStatus[];
  onPress: () => void;
}

export function QuestionRow({
  stem,
  excerpt,
  detail,
  caption,
  statuses,
  onPress,
}: QuestionRowProps) {
  const styles = useThemedStyles();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 4 : 2;
  const stemText = splitParagraphs(stem).join(' ');

  return (
    <Touchable
      aria-label={[caption, ...statuses, stemText, detail?.text].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, isLargeText && styles.wideRow]}
    >
      <View style={styles.text}>
        <Text
          variant="callout"
          color={statuses.includes('locked') ? 'textMuted' : 'text'}
          numberOfLines={lineCount}
        >
          {excerpt ?? stemText}
        </Text>
        {detail && (
          <View style={styles.detail}>
            <Text variant="footnote" numberOfLines={lineCount}>
              {detail.excerpt ?? detail.text}
            </Text>
          </View>
        )}
        <Text variant="footnote" color="textMuted">
          {caption}
        </Text>
      </View>
      <View style={styles.icons}>
        {statuses.map((status) => (
          <Icon key={status} {...STATUS_ICONS[status]} />
        ))}
      </View>
    </Touchable>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wideRow: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm },
  text: { flex: 1, gap: 2 },
  detail: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
  icons: { gap: spacing.xs },
}));
