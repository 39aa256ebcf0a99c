import { screen } from '@testing-library/react-native';

import { buildContentUpdate } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

it('does not offer to continue yesterday’s challenge after Home opened its results', async () => {
  const { relaunchApp } = await renderApp({
    now: '2027-03-10T09:00:00',
    api: {
      'GET /entitlement': () => ({ active: false, plan: null, expiresAt: null }),
      'GET /content': () => buildContentUpdate(),
      'GET /daily': ({ query }) => ({
        date: query.replace('date=', ''),
        hasFullAccess: false,
        questionIds: ['question-1'],
      }),
    },
  });
  await pressButton(/^Daily Challenge/);
  await pressButton('B. 2 L/min');
  await relaunchApp();
  await pressButton(/^Daily Challenge/);

  jest.setSystemTime(new Date('2027-03-11T09:00:00'));
  await relaunchApp();

  expect(screen.queryByText('Continue Daily Challenge')).not.toBeOnTheScreen();
});
