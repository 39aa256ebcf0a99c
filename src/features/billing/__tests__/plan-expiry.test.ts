import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/dates';
import { buildContentUpdate } from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { fillField, getTab, pressButton } from '@test/user-actions';

/** Types into a formula until the plan expires. The server then reports `isRenewed`. */
async function expirePlanInCalculator(isRenewed: boolean): Promise<void> {
  const expiresAt = new Date('2027-03-10T09:01:00');
  await renderApp({
    url: '/tools',
    now: '2027-03-10T09:00:00',
    isPaid: true,
    api: {
      'GET /content': () => buildContentUpdate({ hasFullAccess: true }),
      async 'GET /entitlement'() {
        if (new Date() < expiresAt) return { active: true, plan: 'monthly', expiresAt };
        await new Promise((resolve) => setTimeout(resolve, MS_PER_SECOND));
        return { active: isRenewed, plan: 'monthly', expiresAt: '2027-04-10T09:00:00.000Z' };
      },
    },
  });
  await pressButton(/^Formulas/);
  await pressButton(/^Pack-years/);
  await fillField('Years smoked', '30');
  await advanceTime(2 * MS_PER_MINUTE);
  await advanceTime(MS_PER_SECOND);
}

it('keeps the open tool and its values through a renewal', async () => {
  await expirePlanInCalculator(true);

  expect(screen.getByLabelText('Years smoked')).toHaveDisplayValue('30');
});

it('hides the open tool when the plan lapses', async () => {
  await expirePlanInCalculator(false);

  expect(screen.queryByLabelText('Years smoked')).not.toBeOnTheScreen();
});

it('leaves every paid screen when the paywall is closed after a lapse', async () => {
  await expirePlanInCalculator(false);

  await pressButton('Close');

  expect(getTab('Tools')).toBeSelected();
});
