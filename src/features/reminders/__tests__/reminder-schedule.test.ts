import dayjs from 'dayjs';

import { setTimeZone } from '@test/time-zone';

import { buildReminderSchedule, type ScheduleInputs } from '../utils/reminder-schedule';

/** Lists each notification as its local date, its local time and its title. */
function listSchedule(overrides: Partial<ScheduleInputs>, now = '2027-03-10T09:00'): string[] {
  const inputs = { reminderTime: null, streakAlerts: false, examDate: null, activeDates: [] };
  return buildReminderSchedule({ ...inputs, ...overrides }, new Date(now)).map(
    ({ date, title }) => `${dayjs(date).format('MM-DD HH:mm')} ${title}`,
  );
}

it('schedules nothing while both reminders are off', () => {
  expect(listSchedule({})).toEqual([]);
});

it('schedules at most 56 notifications', () => {
  expect(listSchedule({ reminderTime: '18:00', streakAlerts: true })).toHaveLength(56);
});

it('sends one notification when both fall at 20:00', () => {
  const schedule = listSchedule({
    reminderTime: '20:00',
    streakAlerts: true,
    activeDates: ['2027-03-10'],
  });

  expect(schedule.slice(0, 3)).toEqual([
    '03-10 20:00 Time to study',
    '03-11 20:00 Keep your streak going',
    '03-12 20:00 Start a streak tonight',
  ]);
});

describe('study reminder', () => {
  it('covers four weeks', () => {
    expect(listSchedule({ reminderTime: '18:00' }).at(-1)).toBe('04-06 18:00 Time to study');
  });

  it.each([
    ['09:01', '03-10 09:01 Time to study'],
    ['09:00', '03-11 09:00 Time to study'],
    ['00:00', '03-11 00:00 Time to study'],
  ])('starts at the next %s', (reminderTime, expectedNotification) => {
    expect(listSchedule({ reminderTime })[0]).toBe(expectedNotification);
  });

  it.each([
    ['2027-03-13T09:00', '03-14 18:00 Time to study'],
    ['2027-11-06T09:00', '11-07 18:00 Time to study'],
  ])('keeps its local time over the clock change after %s', (now, expectedNotification) => {
    setTimeZone('America/Chicago');

    expect(listSchedule({ reminderTime: '18:00' }, now)[1]).toBe(expectedNotification);
  });

  it('moves an hour later on the day that skips its time', () => {
    setTimeZone('America/Chicago');

    expect(listSchedule({ reminderTime: '02:30' }, '2027-03-13T09:00').slice(0, 2)).toEqual([
      '03-14 03:30 Time to study',
      '03-15 02:30 Time to study',
    ]);
  });

  it('counts down to the exam date', () => {
    expect(listSchedule({ reminderTime: '18:00', examDate: '2027-03-12' }).slice(0, 4)).toEqual([
      '03-10 18:00 2 days to your exam',
      '03-11 18:00 1 day to your exam',
      '03-12 18:00 Exam day',
      '03-13 18:00 Time to study',
    ]);
  });
});

describe('streak alert', () => {
  it('mentions a streak only on the day after an answer', () => {
    expect(listSchedule({ streakAlerts: true, activeDates: ['2027-03-09'] }).slice(0, 2)).toEqual([
      '03-10 20:00 Keep your streak going',
      '03-11 20:00 Start a streak tonight',
    ]);
  });

  it('skips a later date that was answered before a flight west', () => {
    expect(listSchedule({ streakAlerts: true, activeDates: ['2027-03-11'] }).slice(0, 2)).toEqual([
      '03-10 20:00 Start a streak tonight',
      '03-12 20:00 Keep your streak going',
    ]);
  });
});
