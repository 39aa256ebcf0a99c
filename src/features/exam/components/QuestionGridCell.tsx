import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/theme/theme';
import { radii } from '@/theme/tokens';

import type { ExamItem } from '../utils/exam-items';

interface QuestionGridCellProps {
  item: ExamItem;
  isCurrent: boolean;
  onPress: () => void;
}

export function QuestionGridCell({ item, isCurrent, onPress }: QuestionGridCellProps) {
  const styles = useThemedStyles();
  const labelParts = [
    `Question ${item.index + 1}`,
    item.answer ? 'answered' : 'unanswered',
    item.isFlagged && 'flagged',
    isCurrent && 'current',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.cell, item.answer && styles.answered, isCurrent && styles.current]}
    >
      <Text
        variant="callout"
        weight={item.answer ? 'bold' : 'medium'}
        color={item.answer ? 'primaryText' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {item.index + 1}
      </Text>
      {item.isFlagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} size={12} color="warning" fill="accent" />
        </View>
      )}
    </Touchable>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  answered: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  current: { borderWidth: 2, borderColor: colors.primaryText },
  flag: { position: 'absolute', top: 2, right: 3 },
}));
