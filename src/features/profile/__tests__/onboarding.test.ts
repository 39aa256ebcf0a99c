import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';
import { createTestDatabase } from '@test/test-database';

import { readProfile, updateProfile } from '../db/profile-queries';
import { parseDailyGoal } from '../utils/daily-goal';

it('saves the track, the local calendar date and the goal', async () => {
  const { db } = await renderApp({ profile: { onboardedAt: null } });

  await pressControl('radio', /^Canadian/);
  await pressButton('Continue');
  await pressControl('radio', /^I have a date/);
  await fillField('Exam date', '2027-06-15T23:59');
  await pressButton('Continue');
  await fillField('Questions a day', ' 35 ');
  await pressButton('Start studying');

  expect(await readProfile(db)).toMatchObject({
    track: 'canadian',
    examDate: '2027-06-15',
    dailyGoal: 35,
  });
});

it('leads to Home', async () => {
  await renderApp({ profile: { onboardedAt: null } });

  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start studying');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it.each([
  ['4', null],
  ['5', 5],
  ['200', 200],
  ['201', null],
  ['20,5', null],
  ['', null],
])('parses the goal %j as %p', (text, expected) => {
  expect(parseDailyGoal(text)).toBe(expected);
});

it('dates an edit after the version that it replaces, even if the clock is behind', async () => {
  const db = await createTestDatabase({ profile: { updatedAt: '2099-01-01T00:00:00.000Z' } });

  await updateProfile(db, { dailyGoal: 30 });

  expect((await readProfile(db))?.updatedAt).toBe('2099-01-01T00:00:00.001Z');
});
