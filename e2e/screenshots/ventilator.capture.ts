import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';

/** Clicks the slider of the control `name` at `fraction` of its width. */
async function moveSlider(page: Page, name: string, fraction: number): Promise<void> {
  const slider = page.getByTestId(`${name}-slider`);
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: fraction * width, y: 22 } });
}

test('ventilator lab', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Tools');
  await getButton(page, /^Ventilator lab/).click();
  await captureScreen(page, 'ventilator-lab');
  await moveSlider(page, 'resistance', 0.78);
  await captureScreen(page, 'ventilator-resistance');
  await page.getByRole('checkbox', { name: 'Loops' }).click();
  await captureScreen(page, 'ventilator-loops');
  await page.getByRole('checkbox', { name: 'Loops' }).click();

  await page.getByRole('radio', { name: 'Pressure control' }).click();
  await page.getByRole('radio', { name: 'ARDS' }).click();
  await moveSlider(page, 'rate', 0.6);
  await moveSlider(page, 'inspiratoryTime', 0.99);
  await getText(page, /to leave time to exhale/).waitFor();
  await captureScreen(page, 'ventilator-limit');

  await page.setViewportSize({ width: 320, height: 640 });
  await getText(page, /not for patient care/).scrollIntoViewIfNeeded();
  await expect(page.getByRole('img', { name: /^Pressure waveform/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: /^I:E/ })).toBeInViewport({ ratio: 1 });
});

test('ventilator challenges', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Tools');
  await getButton(page, /^Challenges/).click();
  await getButton(page, /^Let the COPD lung empty/).click();
  await captureScreen(page, 'ventilator-challenge');
  await getButton(page, 'Check settings').click();
  await captureScreen(page, 'ventilator-hint');
  await getButton(page, 'Keep adjusting').click();

  await moveSlider(page, 'rate', 0.36);
  await moveSlider(page, 'inspiratoryFlow', 0.5);
  await moveSlider(page, 'pauseTime', 0.01);
  await captureScreen(page, 'ventilator-goals');
  await getButton(page, 'Check settings').click();
  await captureScreen(page, 'ventilator-solved');
  await getButton(page, 'Next challenge').click();
  await getHeading(page, 'Challenge 5').waitFor();
  await captureScreen(page, 'ventilator-alarms');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'ventilator-challenges');
});
