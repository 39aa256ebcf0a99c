import { renderApp } from '@test/render-app';
import { fillField, getTab, pressButton, pressControl } from '@test/user-actions';

import { readProfile } from '../db/profile-queries';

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

  expect(getTab('Home')).toBeSelected();
});
