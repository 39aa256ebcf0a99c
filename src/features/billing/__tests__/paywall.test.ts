import { screen } from '@testing-library/react-native';

import type { BillingResult, Plan } from '@/services/billing';
import { createServerBilling } from '@/services/server-billing';
import { buildContentUpdate, buildQuestion } from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton, pressButtonTwice } from '@test/user-actions';

const PLANS: Plan[] = [
  { id: 'monthly', price: 14.99, currencyCode: 'USD' },
  { id: 'quarterly', price: 34.99, currencyCode: 'USD' },
];
const ACTIVE_RESULT: BillingResult = { active: true, plan: 'quarterly', expiresAt: null };
const LOCKED_MODULE = {
  url: '/modules/ventilation',
  content: { questions: [buildQuestion({ moduleId: 'ventilation', isFree: false })] },
};

async function renderPaywall(result: BillingResult) {
  const purchase = jest.fn(async () => result);
  await renderApp({
    url: '/paywall',
    services: {
      createBilling: (api) => ({
        ...createServerBilling(api),
        getPlans: async () => PLANS,
        purchase,
      }),
    },
  });
  return purchase;
}

it('shows a plan’s monthly price and saving', async () => {
  await renderPaywall(ACTIVE_RESULT);

  expect(screen.getByText('$11.66 a month · save 22%')).toBeOnTheScreen();
});

it('says that purchases are unavailable when there is no store', async () => {
  await renderApp({ url: '/paywall' });

  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
});

it('shows no error after a cancelled purchase', async () => {
  await renderPaywall({ error: 'cancelled' });

  await pressButton('Unlock full access');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('offers a retry after a failed purchase', async () => {
  await renderPaywall({ error: 'failed' });

  await pressButton('Unlock full access');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('buys once on a double tap', async () => {
  const purchase = await renderPaywall(ACTIVE_RESULT);

  await pressButtonTwice('Unlock full access');

  expect(purchase.mock.calls).toEqual([['quarterly']]);
});

it('says so when the download after a purchase fails', async () => {
  await renderPaywall(ACTIVE_RESULT);

  await pressButton('Unlock full access');

  expect(screen.getByText(/^The download didn’t finish/)).toBeOnTheScreen();
});

it('opens for a deep link to a locked module', async () => {
  await renderApp(LOCKED_MODULE);

  expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
});

it('keeps paid access when the check fails', async () => {
  await renderApp({ ...LOCKED_MODULE, isPaid: true });

  expect(screen.getByRole('button', { name: 'Start 1 question' })).toBeEnabled();
});

it('asks a paid student to connect, not to pay, after 7 days offline', async () => {
  await renderApp({ ...LOCKED_MODULE, isPaid: true, now: '2027-03-01T09:00' });

  jest.setSystemTime(new Date('2027-03-08T09:00'));
  await advanceTime(15_000);

  expect(screen.getByText('Connect to confirm your plan')).toBeOnTheScreen();
});

it('renews the cached status by itself when the server can be reached', async () => {
  const api = {
    'GET /entitlement': () => ACTIVE_RESULT,
    'GET /content': () => buildContentUpdate({ hasFullAccess: true, questions: [] }),
  };
  await renderApp({ ...LOCKED_MODULE, isPaid: true, now: '2027-03-01T09:00', api });

  jest.setSystemTime(new Date('2027-03-09T09:00'));
  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Start 1 question' })).toBeEnabled();
});

it('locks downloaded content when the plan has lapsed', async () => {
  await renderApp({
    ...LOCKED_MODULE,
    isPaid: true,
    api: { 'GET /entitlement': () => ({ ...ACTIVE_RESULT, active: false }) },
  });

  expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
});
