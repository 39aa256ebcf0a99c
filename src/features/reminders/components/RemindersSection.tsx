import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { updateProfile } from '@/features/profile/db/profile-queries';
import { useProfile } from '@/features/profile/hooks/use-profile';
import type { ProfileChanges } from '@/features/profile/utils/profile-changes';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';

import { PermissionPrompt } from './PermissionPrompt';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { SwitchRow } from './SwitchRow';
import { useNotificationPermission } from '../hooks/use-notification-permission';
import { DEFAULT_REMINDER_TIME, STREAK_ALERT_TIME } from '../utils/reminder-schedule';
import { formatTimeOfDay } from '../utils/time-of-day';

export function RemindersSection() {
  const { reminderTime, streakAlerts } = useProfile();
  const saveProfile = useExclusiveMutate(useLocalMutation(updateProfile));
  const { permission, requestPermission } = useNotificationPermission();
  const [isEditingTime, setIsEditingTime] = useState(false);

  const closeSheet = () => setIsEditingTime(false);
  const deniedSubtitle = permission === 'denied' ? 'Enable in system settings' : undefined;

  function saveSwitch(isOn: boolean, changes: ProfileChanges) {
    const shouldPrompt = isOn && permission === 'requestable';
    saveProfile(changes, { onSuccess: shouldPrompt ? requestPermission : undefined });
  }

  return (
    <>
      <Section title="Reminders">
        <ListGroup>
          <SwitchRow
            icon={Bell}
            title="Study reminder"
            subtitle={deniedSubtitle ?? 'A nudge once a day'}
            isOn={reminderTime !== null}
            onChange={(isOn) =>
              saveSwitch(isOn, { reminderTime: isOn ? DEFAULT_REMINDER_TIME : null })
            }
          />
          {reminderTime !== null && (
            <ListRow
              icon={Clock}
              title="Reminder time"
              subtitle={formatTimeOfDay(reminderTime)}
              onPress={() => setIsEditingTime(true)}
            />
          )}
          <SwitchRow
            icon={Flame}
            tone="warning"
            title="Streak alert"
            subtitle={
              deniedSubtitle ?? `${formatTimeOfDay(STREAK_ALERT_TIME)} if you haven’t practiced`
            }
            isOn={streakAlerts}
            onChange={(isOn) => saveSwitch(isOn, { streakAlerts: isOn })}
          />
        </ListGroup>
        <PermissionPrompt hasReminders={reminderTime !== null || streakAlerts} />
      </Section>
      {isEditingTime && (
        <ReminderTimeSheet
          initialTime={reminderTime ?? DEFAULT_REMINDER_TIME}
          onSave={(time) => saveProfile({ reminderTime: time }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
