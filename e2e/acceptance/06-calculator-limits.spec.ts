import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { getHeading, getText } from '../support/locators';
import { fillNumberFields, openPaidTool } from '../support/tool-actions';

test('an FiO₂ of 1.4 is refused with a range message', async ({ page }) => {
  await openPaidTool(page, 'Calculator');
  await fillNumberFields(page, { pH: '7.28', 'PaCO₂': '55', 'HCO₃⁻': '25', 'PaO₂': '68' });

  await fillNumberFields(page, { 'FiO₂': '1.4' });

  await expect(getText(page, 'FiO₂ must be from 0.21 to 1.0.')).toBeVisible();
  await expect(getHeading(page, 'Uncompensated respiratory acidosis')).toBeHidden();
});
