import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const PAYWALL_HEADING = 'Everything you need for exam day';

describe('a free account', () => {
  it('sees a lock on all seven tools', async () => {
    await renderApp({ url: '/tools' });

    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(7);
  });

  it('gets the paywall from a tool', async () => {
    await renderApp({ url: '/tools' });

    await pressButton(/^Calculator/);

    expect(screen.getByRole('heading', { name: PAYWALL_HEADING })).toBeVisible();
  });

  it.each(['/blood-gas', '/formulas', '/formulas/pf-ratio', '/formula-drill'])(
    'gets the paywall from a deep link to %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByRole('heading', { name: PAYWALL_HEADING })).toBeVisible();
    },
  );
});

describe('a paid account', () => {
  beforeEach(() => renderApp({ url: '/tools', isPaid: true }));

  it('sees no lock', () => {
    expect(screen.getByRole('button', { name: /^Calculator/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /, locked$/ })).toBeNull();
  });

  it.each([
    [/^Five steps/, 'What does the pH show?'],
    [/^Calculator/, 'Enter a blood gas'],
    [/^Practice/, 'Disorder'],
    [/^Formulas/, 'Lung mechanics'],
    [/^Formula drills/, 'Check answer'],
  ])('opens %s', async (name, expectedText) => {
    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
