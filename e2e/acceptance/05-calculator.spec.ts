import { expect } from '@playwright/test';

import { setAirplaneMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getHeading } from '../support/locators';
import { fillNumberFields, openPaidTool } from '../support/tool-actions';

test('pH 7.28, PaCO₂ 55 and HCO₃⁻ 25 is an uncompensated respiratory acidosis', async ({
  page,
}) => {
  await openPaidTool(page, 'Calculator');

  await fillNumberFields(page, { pH: '7.28', 'PaCO₂': '55', 'HCO₃⁻': '25' });

  await expect(getHeading(page, 'Uncompensated respiratory acidosis')).toBeVisible();
});

test('the calculator accepts a decimal comma, typed key by key while offline', async ({ page }) => {
  await openPaidTool(page, 'Calculator');
  await setAirplaneMode(page, true);

  await fillNumberFields(page, { 'PaCO₂': '55', 'HCO₃⁻': '25' });
  await page.getByRole('textbox', { name: 'pH' }).pressSequentially('7,28');

  await expect(page.getByRole('img', { name: 'pH 7.28 is below 7.35' })).toBeVisible();
});
