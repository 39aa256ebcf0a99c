import { screen } from '@testing-library/react-native';

import { practiceSessions } from '@/db/schema/device-state';
import { buildModule, buildQuestion } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

const content = {
  modules: ['Ethics', 'Equipment', 'Pharmacology'].map((name) => buildModule({ id: name, name })),
  questions: [
    buildQuestion({ id: 'consent', moduleId: 'Ethics', blueprint: 'III' }),
    buildQuestion({ id: 'cylinder', moduleId: 'Equipment', blueprint: 'II' }),
    buildQuestion({ id: 'nebulizer', moduleId: 'Pharmacology', blueprint: 'II' }),
  ],
};

it('draws from the chosen modules', async () => {
  const { db } = await renderApp({ url: '/mixed', content });
  await pressControl('checkbox', 'Ethics');
  await pressControl('checkbox', 'Equipment');

  await pressButton('Start 2 questions');

  const [session] = await db.select().from(practiceSessions);
  expect(session?.questionIds.sort()).toEqual(['consent', 'cylinder']);
});

it('draws from one blueprint section, whichever modules were chosen before', async () => {
  const { db } = await renderApp({ url: '/mixed', content });
  await pressControl('checkbox', 'Ethics');
  await pressControl('radio', 'By exam section');
  await pressControl('radio', /^Devices/);

  await pressButton('Start 2 questions');

  const [session] = await db.select().from(practiceSessions);
  expect(session?.questionIds.sort()).toEqual(['cylinder', 'nebulizer']);
});

it('omits a section that the student’s exam lacks', async () => {
  await renderApp({ url: '/mixed', content, profile: { track: 'usMultipleChoice' } });

  await pressControl('radio', 'By exam section');

  expect(screen.getByText('Devices')).toBeOnTheScreen();
  expect(screen.queryByText('Clinical judgment')).toBeNull();
});
