import { countDaysBetween } from '@/lib/dates';
import { formatCount } from '@/lib/format';

const STUDY_PROMPT = 'Got a few minutes? A Quick 10 is ready for you.';

export function getStudyMessage(calendarDate: string, examDate: string | null) {
  if (examDate === null || examDate < calendarDate) {
    return { title: 'Time to study', body: STUDY_PROMPT };
  }
  if (examDate === calendarDate) {
    return { title: 'Exam day', body: 'You’ve put in the work. Breathe easy.' };
  }
  const remainingDayCount = countDaysBetween(calendarDate, examDate);
  return { title: `${formatCount(remainingDayCount, 'day')} to your exam`, body: STUDY_PROMPT };
}

export function getStreakMessage(hasStreak: boolean) {
  return hasStreak
    ? { title: 'Keep your streak going', body: 'One question before midnight is all it takes.' }
    : { title: 'Start a streak tonight', body: 'One question makes today day one.' };
}
