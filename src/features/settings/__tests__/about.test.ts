import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_PRIVACY_URL;
});

it.each([
  ['who wrote the content', /^AI models wrote.*No clinician has reviewed/],
  ['that it is for study only', 'For study only'],
  ['that no exam board endorses it', /not affiliated with or endorsed by/],
])('states %s', async (_name, expectedText) => {
  await renderApp({ url: '/profile' });

  await pressButton('About Eupnea');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('hides the legal section when no link is configured', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByText('For study only')).toBeOnTheScreen();
  expect(screen.queryByText('Legal')).toBeNull();
});

describe('with only the privacy link configured', () => {
  beforeEach(async () => {
    process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://eupnea.test/privacy';
    await renderApp({ url: '/about' });
  });

  it('opens the privacy policy', async () => {
    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenCalledWith('https://eupnea.test/privacy');
  });

  it('does not offer the terms of use', () => {
    expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
    expect(screen.queryByText('Terms of use')).toBeNull();
  });
});
