import dayjs from 'dayjs';

import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { addDays, formatLongDate, getLocalDate } from '@/lib/dates';
import { useToday } from '@/lib/use-clock';
import { useRuntime } from '@/store/runtime-context';

const SUGGESTED_DAYS_AHEAD = 60;

interface ExamDatePickerProps {
  value: string | null;
  onChange: (examDate: string | null) => void;
}

export function ExamDatePicker({ value, onChange }: ExamDatePickerProps) {
  const { DateTimePicker } = useRuntime().services;
  const today = useToday();

  return (
    <>
      <RadioGroup label="Exam booking">
        <RadioCard
          title="Not booked yet"
          description="You can add the date any time"
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        <RadioCard
          title="I have a date"
          description={value ? formatLongDate(value) : 'Get a countdown and a daily pace'}
          isSelected={value !== null}
          onPress={() => onChange(value ?? addDays(today, SUGGESTED_DAYS_AHEAD))}
        />
      </RadioGroup>
      {value !== null && (
        <DateTimePicker
          label="Exam date"
          mode="date"
          value={dayjs(value).toDate()}
          minimumDate={dayjs(today).toDate()}
          onChange={(date) => onChange(getLocalDate(date))}
        />
      )}
    </>
  );
}
