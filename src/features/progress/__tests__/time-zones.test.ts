import type { Database } from '@/db/connection';
import { streaks } from '@/db/schema/records';
import { saveAnswer } from '@/features/questions/db/answer-queries';
import { formatLongDate, listDates } from '@/lib/dates';
import { buildQuestion } from '@test/factories';
import { createTestDatabase } from '@test/test-database';
import { setTimeZone } from '@test/time-zone';

import { readActiveDates, updateStreakRecord } from '../db/streaks';
import { calculateDailyTarget } from '../utils/daily-target';

let db: Database;

beforeEach(async () => {
  db = await createTestDatabase();
});

/** Answers once at each of `instants` in `timeZone`, and returns the resulting streak. */
async function saveAnswersAndReadStreak(timeZone: string, instants: string[]) {
  setTimeZone(timeZone);
  for (const instant of instants) {
    jest.useFakeTimers({ now: new Date(instant) });
    await saveAnswer(db, {
      question: buildQuestion(),
      chosenIndex: 1,
      sessionId: null,
      source: 'practice',
    });
    await updateStreakRecord(db, new Date());
  }
  const [streak] = await db.select().from(streaks);
  return streak?.current;
}

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['America/St_Johns', '-03:30'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s (UTC%s)', (timeZone, offset) => {
  it('counts 23:59 and the following 00:01 as two days', async () => {
    await saveAnswersAndReadStreak(timeZone, [
      `2027-02-01T23:59${offset}`,
      `2027-02-02T00:01${offset}`,
    ]);

    expect(await readActiveDates(db)).toEqual(['2027-02-01', '2027-02-02']);
  });

  it('counts 00:01 and 23:59 of one date as one day', async () => {
    await saveAnswersAndReadStreak(timeZone, [
      `2027-02-01T00:01${offset}`,
      `2027-02-01T23:59${offset}`,
    ]);

    expect(await readActiveDates(db)).toEqual(['2027-02-01']);
  });

  it('shows the exam date unchanged', () => {
    setTimeZone(timeZone);

    expect(formatLongDate('2027-06-15')).toBe('June 15, 2027');
  });
});

describe('on a clock change', () => {
  it('breaks the streak when the 23-hour day is missed, though under 24 hours passed', async () => {
    const instants = ['2027-03-13T23:59-06:00', '2027-03-15T00:01-05:00'];

    expect(await saveAnswersAndReadStreak('America/Chicago', instants)).toBe(1);
  });

  it('keeps the streak through the 23-hour day', async () => {
    const instants = ['2027-03-13T23:59-06:00', '2027-03-14T12:00-05:00', '2027-03-15T00:01-05:00'];

    expect(await saveAnswersAndReadStreak('America/Chicago', instants)).toBe(3);
  });

  it('counts both ends of the 25-hour day as one day', async () => {
    const instants = ['2027-11-07T00:01-05:00', '2027-11-07T23:59-06:00'];

    expect(await saveAnswersAndReadStreak('America/Chicago', instants)).toBe(1);
  });

  it('keeps the streak through the 25-hour day, though over 48 hours passed', async () => {
    const instants = ['2027-11-06T00:01-05:00', '2027-11-07T23:59-06:00'];

    expect(await saveAnswersAndReadStreak('America/Chicago', instants)).toBe(2);
  });

  it('lists each date once', () => {
    setTimeZone('America/Chicago');

    expect(listDates('2027-11-06', 3)).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
  });

  it('divides the target by whole days', () => {
    setTimeZone('America/Chicago');

    expect(calculateDailyTarget({ dailyGoal: 20, examDate: '2027-03-20' }, 300, '2027-03-10')).toBe(
      30,
    );
  });
});

describe('on a flight west that returns to the previous date', () => {
  beforeEach(() =>
    saveAnswersAndReadStreak('America/St_Johns', [
      '2027-02-01T12:00-03:30',
      '2027-02-02T00:10-03:30',
    ]),
  );

  it('neither breaks nor extends the streak', async () => {
    expect(await saveAnswersAndReadStreak('Pacific/Honolulu', ['2027-02-01T23:30-10:00'])).toBe(2);
  });

  it('continues the streak on the next new date', async () => {
    const instants = ['2027-02-01T23:30-10:00', '2027-02-03T09:00-10:00'];

    expect(await saveAnswersAndReadStreak('Pacific/Honolulu', instants)).toBe(3);
  });
});
