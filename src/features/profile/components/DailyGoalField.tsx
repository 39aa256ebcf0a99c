import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL, parseDailyGoal } from '../utils/daily-goal';

const PRESETS = [10, 20, 40, 60].map((goal) => ({ value: goal, label: String(goal) }));
/** Time to answer a question and read its rationale. */
const MINUTES_PER_QUESTION = 1.5;

interface DailyGoalFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  isInSheet?: boolean;
}

export function DailyGoalField(props: DailyGoalFieldProps) {
  const goal = parseDailyGoal(props.value);

  return (
    <>
      <SegmentedControl
        label="Common goals"
        segments={PRESETS}
        value={goal}
        onChange={(preset) => props.onChangeText(String(preset))}
      />
      <TextField
        {...props}
        label="Questions a day"
        inputMode="numeric"
        selectTextOnFocus
        hint={
          goal
            ? `About ${Math.round(goal * MINUTES_PER_QUESTION)} minutes, with the rationales`
            : undefined
        }
        error={
          goal ? undefined : `Enter a whole number from ${MIN_DAILY_GOAL} to ${MAX_DAILY_GOAL}.`
        }
      />
    </>
  );
}
