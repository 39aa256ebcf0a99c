import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { Platform, StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/theme/theme';

import type { DateTimePickerProps } from './app-services';

/** Android's picker is a dialog that a row opens. On iOS it is drawn inline. */
export function NativeDateTimePicker({ label, onChange, ...pickerProps }: DateTimePickerProps) {
  const { colors } = useTheme();
  const isDate = pickerProps.mode === 'date';
  const handleValueChange = (_event: unknown, value: Date) => onChange(value);

  if (Platform.OS === 'android') {
    return (
      <ListGroup>
        <ListRow
          icon={isDate ? CalendarDays : Clock}
          title={label}
          subtitle={dayjs(pickerProps.value).format(isDate ? 'dddd, MMMM D, YYYY' : 'h:mm A')}
          onPress={() =>
            DateTimePickerAndroid.open({ ...pickerProps, onValueChange: handleValueChange })
          }
        />
      </ListGroup>
    );
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={isDate ? 'inline' : 'spinner'}
      accentColor={colors.primaryText}
      onValueChange={handleValueChange}
      style={styles.inlinePicker}
    />
  );
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
