import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatLongDate } from '@/lib/dates';
import { defineStyles } from '@/theme/theme';
import { radii } from '@/theme/tokens';

const SIZE = 32;

interface CalendarDayProps {
  date: string;
  dayOfMonth: number;
  isStudied: boolean;
  isToday: boolean;
}

export function CalendarDay({ date, dayOfMonth, isStudied, isToday }: CalendarDayProps) {
  const styles = useThemedStyles();
  const label = [formatLongDate(date), isToday && 'today', isStudied && 'studied'];

  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.day, isStudied && styles.studied, isToday && styles.today]}
    >
      <Text
        variant="footnote"
        color={isStudied ? 'onPrimary' : 'textMuted'}
        weight={isStudied || isToday ? 'semibold' : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {dayOfMonth}
      </Text>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  day: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  studied: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.text },
}));
