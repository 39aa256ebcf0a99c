import { screen } from '@testing-library/react-native';

import { buildDailyAnswers } from '@test/answer-history';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const RECORDS = {
  answers: [...buildDailyAnswers('2027-02-01', 7), ...buildDailyAnswers('2027-03-08', 2)],
  milestones: [{ code: 'streak-7', earnedAt: new Date('2027-02-07T12:00').toISOString() }],
};

it('leads a student who has not answered today to Study', async () => {
  await renderApp();
  await pressButton(/^Milestones/);

  await pressButton('Study now');

  expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
});

it('shows the current and the longest streak', async () => {
  await renderApp({ url: '/milestones', records: RECORDS });

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Longest streak: 7 days')).toBeOnTheScreen();
});

it('dates an earned milestone', async () => {
  await renderApp({ url: '/milestones', records: RECORDS });

  expect(screen.getByText('February 7, 2027')).toBeOnTheScreen();
});

it('shows progress toward the other milestones', async () => {
  await renderApp({ url: '/milestones', records: RECORDS });

  expect(screen.getByText('9 of 100')).toBeOnTheScreen();
  expect(screen.getByText('2 of 30 days in a row')).toBeOnTheScreen();
});

it('marks the study days and today in the calendar', async () => {
  await renderApp({ url: '/milestones', records: RECORDS });

  expect(screen.getByLabelText('March 9, 2027, studied')).toBeOnTheScreen();
  expect(screen.getByLabelText('March 10, 2027, today')).toBeOnTheScreen();
});

it('pages back as far as the first study day', async () => {
  await renderApp({ url: '/milestones', records: RECORDS });

  await pressButton('Previous month');

  expect(screen.getByText('7 study days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});
