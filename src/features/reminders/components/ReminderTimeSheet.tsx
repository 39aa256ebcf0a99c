import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/store/runtime-context';

import { getTimeOfDay, parseTimeOfDay } from '../utils/time-of-day';

interface ReminderTimeSheetProps {
  initialTime: string;
  onSave: (reminderTime: string) => void;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, onSave, onClose }: ReminderTimeSheetProps) {
  const { DateTimePicker } = useRuntime().services;
  const [reminderTime, setReminderTime] = useState(initialTime);

  return (
    // A downward drag on the iOS picker wheel must not close the sheet.
    <Sheet
      title="When should we remind you?"
      canSwipeToClose={false}
      canPanContent={false}
      onClose={onClose}
    >
      <Text variant="callout" color="textMuted">
        Pick a time when you usually have a few minutes to spare.
      </Text>
      <DateTimePicker
        label="Time of day"
        mode="time"
        value={parseTimeOfDay(reminderTime)}
        onChange={(date) => setReminderTime(getTimeOfDay(date))}
      />
      <Button label="Save" onPress={() => onSave(reminderTime)} />
    </Sheet>
  );
}
