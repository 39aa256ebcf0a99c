import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl } from '@test/user-actions';

it('shows a changed track', async () => {
  await renderApp({ url: '/profile' });

  await pressButton(/^Exam track/);
  await pressControl('radio', /^US multiple-choice/);

  expect(screen.getByRole('button', { name: /^Exam track/ })).toHaveTextContent(
    /US multiple-choice/,
  );
});

it('names the limits of the daily goal', async () => {
  await renderApp({ url: '/profile' });
  await pressButton(/^Daily goal/);

  await fillField('Questions a day', '500');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 5 to 200.');
});

it('counts an offline edit as unsynced', async () => {
  await renderApp({ url: '/profile' });
  await pressButton(/^Daily goal/);

  await pressControl('radio', '40');
  await pressButton('Save');

  expect(screen.getByText('1 change saved on this phone only')).toBeOnTheScreen();
});
