import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMemoryNotifications } from '@test/memory-notifications';
import { openDeepLink } from '@test/open-deep-link';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

describe('before Onboarding has ended', () => {
  const profile = { onboardedAt: null };

  it.each(['/about', '/review', '/paywall', '/formulas', '/unknown'])(
    'launches on Onboarding from a link to %s',
    async (url) => {
      await renderApp({ url, profile });

      expect(screen.getByRole('heading', { name: 'Step 1 of 3' })).toBeOnTheScreen();
    },
  );

  it('stays on the current step when a link arrives', async () => {
    await renderApp({ profile });
    await pressButton('Continue');

    await openDeepLink('/review');

    expect(screen.getByRole('heading', { name: 'Step 2 of 3' })).toBeOnTheScreen();
  });

  it('has no other signed-in route outside the guarded group', () => {
    expect(readdirSync('app/(account)').sort()).toEqual([
      '(onboarded)',
      '_layout.tsx',
      'onboarding.tsx',
    ]);
  });
});

describe('an unknown link', () => {
  it('leads to Welcome while signed out', async () => {
    await renderApp({ url: '/unknown', isSignedIn: false });

    expect(screen.getByRole('button', { name: 'Create a free account' })).toBeOnTheScreen();
  });

  it('leaves no screen under Home', async () => {
    await renderApp();
    await openDeepLink('/about');
    await openDeepLink('/unknown/path');

    await pressButton('Go to Home');

    expect(router.canGoBack()).toBe(false);
  });
});

it('keeps a magic link on screen when a reminder is tapped', async () => {
  const notifications = createMemoryNotifications();
  await renderApp({ services: { notifications } });
  await openDeepLink('/magic-link?code=code-1');

  act(notifications.tapNotification);
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'We couldn’t open your link' })).toBeOnTheScreen();
});
