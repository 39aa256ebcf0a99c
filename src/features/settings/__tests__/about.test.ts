import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderApp } from '@test/render-app';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_PRIVACY_URL;
});

it('states the origin and the limits of the content', async () => {
  await renderApp({ url: '/profile' });

  await pressButton('About Eupnea');

  expect(screen.getByText(/^AI models wrote.*No clinician has reviewed/)).toBeOnTheScreen();
  expect(screen.getByText('For study only')).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with or endorsed by/)).toBeOnTheScreen();
});

it('hides the legal section when no link is configured', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByText('For study only')).toBeOnTheScreen();
  expect(screen.queryByText('Legal')).toBeNull();
});

it('offers only the configured link, and opens it', async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://eupnea.test/privacy';
  await renderApp({ url: '/about' });

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://eupnea.test/privacy');
  expect(screen.queryByText('Terms of use')).toBeNull();
});
