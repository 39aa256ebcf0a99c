import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { updateProfile } from '@/features/profile/db/profile-queries';
import { useProfile } from '@/features/profile/hooks/use-profile';
import type { ProfileChanges } from '@/features/profile/utils/profile-changes';
import { formatLongDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { TRACK_LABELS } from '@/lib/labels';
import { useLocalMutation } from '@/store/local-data-hooks';

import { DailyGoalSheet, ExamDateSheet, TrackSheet } from './StudyPlanSheets';

export function StudyPlanSection() {
  const profile = useProfile();
  const saveProfile = useLocalMutation(updateProfile);
  const [editedField, setEditedField] = useState<'track' | 'examDate' | 'dailyGoal' | null>(null);

  const closeSheet = () => setEditedField(null);
  const sheetProps = {
    profile,
    onSave: (changes: ProfileChanges) => saveProfile.mutate(changes, { onSuccess: closeSheet }),
    onClose: closeSheet,
  };

  return (
    <>
      <Section title="Study plan">
        <ListGroup>
          <ListRow
            icon={GraduationCap}
            title="Exam track"
            subtitle={TRACK_LABELS[profile.track]}
            onPress={() => setEditedField('track')}
          />
          <ListRow
            icon={CalendarDays}
            title="Exam date"
            subtitle={profile.examDate ? formatLongDate(profile.examDate) : 'Not set'}
            onPress={() => setEditedField('examDate')}
          />
          <ListRow
            icon={Target}
            title="Daily goal"
            subtitle={formatCount(profile.dailyGoal, 'question')}
            onPress={() => setEditedField('dailyGoal')}
          />
        </ListGroup>
      </Section>
      {editedField === 'track' && <TrackSheet {...sheetProps} />}
      {editedField === 'examDate' && <ExamDateSheet {...sheetProps} />}
      {editedField === 'dailyGoal' && <DailyGoalSheet {...sheetProps} />}
    </>
  );
}
