import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { CalendarDay } from './CalendarDay';
import { buildCalendarMonth } from '../utils/calendar-month';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

export function StudyCalendar({ activeDates, today }: { activeDates: string[]; today: string }) {
  const [monthOffset, setMonthOffset] = useState(0);

  const { title, dates, weeks } = buildCalendarMonth(today, monthOffset);
  const [firstDate = today] = dates;
  const studiedDates = dates.filter((date) => activeDates.includes(date));

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="footnote" color="textMuted">
            {formatCount(studiedDates.length, 'study day')}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={!activeDates.some((date) => date < firstDate)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <Text
              key={index}
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.cell}
            >
              {initial}
            </Text>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date !== null && (
                  <CalendarDay
                    date={date}
                    dayOfMonth={dates.indexOf(date) + 1}
                    isStudied={studiedDates.includes(date)}
                    isToday={date === today}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1 },
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
