import type { Profile } from '@/api/types';
import { addDays, getLocalDate, listDates } from '@/lib/dates';
import type { DatedNotification } from '@/services/notifications';

import { getStreakMessage, getStudyMessage } from './reminder-messages';
import { parseTimeOfDay } from './time-of-day';

export const DEFAULT_REMINDER_TIME = '18:00';
export const STREAK_ALERT_TIME = '20:00';
/** At two a day this gives 56 notifications. iOS keeps only 64. */
const SCHEDULED_DAY_COUNT = 28;

export interface ScheduleInputs extends Pick<
  Profile,
  'reminderTime' | 'streakAlerts' | 'examDate'
> {
  /** The calendar dates that have an answer, from yesterday on. */
  activeDates: string[];
}

function buildDaySchedule(calendarDate: string, inputs: ScheduleInputs): DatedNotification[] {
  const { reminderTime, streakAlerts, examDate, activeDates } = inputs;
  const hasStreakAlert = streakAlerts && !activeDates.includes(calendarDate);
  const isReminderRedundant = hasStreakAlert && reminderTime === STREAK_ALERT_TIME;
  const schedule: DatedNotification[] = [];

  if (reminderTime !== null && !isReminderRedundant) {
    schedule.push({
      ...getStudyMessage(calendarDate, examDate),
      date: parseTimeOfDay(reminderTime, calendarDate),
    });
  }
  if (hasStreakAlert) {
    schedule.push({
      ...getStreakMessage(activeDates.includes(addDays(calendarDate, -1))),
      date: parseTimeOfDay(STREAK_ALERT_TIME, calendarDate),
    });
  }
  return schedule;
}

/**
 * Returns the notifications that are due if the app stays closed after `now`. Each is dated,
 * because a repeating notification cannot skip one day.
 */
export function buildReminderSchedule(inputs: ScheduleInputs, now: Date): DatedNotification[] {
  return listDates(getLocalDate(now), SCHEDULED_DAY_COUNT)
    .flatMap((calendarDate) => buildDaySchedule(calendarDate, inputs))
    .filter(({ date }) => date > now);
}
