import { useState } from 'react';

import type { Profile } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { DailyGoalField } from '@/features/profile/components/DailyGoalField';
import { ExamDatePicker } from '@/features/profile/components/ExamDatePicker';
import { TrackPicker } from '@/features/profile/components/TrackPicker';
import { parseDailyGoal } from '@/features/profile/utils/daily-goal';
import type { ProfileChanges } from '@/features/profile/utils/profile-changes';

interface StudyPlanSheetProps {
  profile: Profile;
  onSave: (changes: ProfileChanges) => void;
  onClose: () => void;
}

export function TrackSheet({ profile, onSave, onClose }: StudyPlanSheetProps) {
  return (
    <Sheet title="Your exam" onClose={onClose}>
      <TrackPicker value={profile.track} onChange={(track) => onSave({ track })} />
    </Sheet>
  );
}

export function ExamDateSheet({ profile, onSave, onClose }: StudyPlanSheetProps) {
  const [examDate, setExamDate] = useState(profile.examDate);

  return (
    <Sheet title="When is your exam?" onClose={onClose}>
      <ExamDatePicker value={examDate} onChange={setExamDate} />
      <Button label="Save" onPress={() => onSave({ examDate })} />
    </Sheet>
  );
}

export function DailyGoalSheet(props: StudyPlanSheetProps) {
  return (
    <Sheet title="Daily goal" height={360} onClose={props.onClose}>
      <DailyGoalForm {...props} />
    </Sheet>
  );
}

/** Its state is inside the sheet, whose portal would deliver each keystroke a render late. */
function DailyGoalForm({ profile, onSave }: StudyPlanSheetProps) {
  const [goalText, setGoalText] = useState(String(profile.dailyGoal));
  const dailyGoal = parseDailyGoal(goalText);

  function saveGoal() {
    if (dailyGoal !== null) onSave({ dailyGoal });
  }

  return (
    <>
      <DailyGoalField isInSheet value={goalText} onChangeText={setGoalText} />
      <Button label="Save" isDisabled={dailyGoal === null} onPress={saveGoal} />
    </>
  );
}
